import type { Provider } from "@stomp/contract/auth/schemas";
import type { ExportRules } from "../exportRule";

export type AuthTables = {
  emailCode: { emailHash: string; codeHash: string; attemptCount: number; expiresAtMs: number };
  session: {
    id: string;
    userId: string;
    refreshTokenHash: string;
    deviceName: string | null;
    createdAtMs: number;
    usedAtMs: number;
  };
  identity: {
    id: string;
    userId: string;
    provider: Provider;
    subject: string;
    revocableToken: string | null;
  };
  passkey: {
    id: string;
    userId: string;
    credentialId: string;
    publicKey: Uint8Array;
    counter: number;
    deviceName: string | null;
    createdAtMs: number;
  };
  /** Handed out and not yet used. A passkey's challenge is one too. */
  nonce: { hash: string; expiresAtMs: number };
  /** Tokens that carry no nonce and have signed someone in. */
  spentToken: { hash: string; expiresAtMs: number };
  /** Tokens of removed identities that their provider has yet to be told about. */
  revocation: { id: string; provider: Provider; token: string };
};

export const authExports: ExportRules<AuthTables> = {
  emailCode: { notExported: "It holds only hashes, for ten minutes." },
  session: { ownedBy: ["userId"], omit: ["refreshTokenHash"] },
  identity: { ownedBy: ["userId"], omit: ["revocableToken"] },
  passkey: { ownedBy: ["userId"], omit: ["publicKey"] },
  nonce: { notExported: "It holds nothing of any athlete." },
  spentToken: { notExported: "It holds only hashes, which expire." },
  revocation: { notExported: "Its rows no longer belong to an account." },
};
