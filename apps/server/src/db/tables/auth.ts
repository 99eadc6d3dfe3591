import type { ExportRules } from "../exportRule";

export type AuthTables = {
  emailCode: { emailHash: string; codeHash: string; attemptCount: number; expiresAtMs: number };
  session: {
    id: string;
    userId: string;
    refreshTokenHash: string;
    createdAtMs: number;
    usedAtMs: number;
  };
};

export const authExports: ExportRules<AuthTables> = {
  emailCode: { notExported: "It holds only hashes, for ten minutes." },
  session: { ownedBy: ["userId"], omit: ["refreshTokenHash"] },
};
