import type { Role } from "@stomp/contract/account/schemas";
import type { Generated } from "kysely";
import type { Flag } from "../columns";
import type { ExportRules } from "../exportRule";

export type AccountTables = {
  user: {
    id: string;
    email: string | null;
    handle: string;
    displayName: string | null;
    avatarId: string | null;
    region: string | null;
    publicProfile: Generated<Flag>;
    social: Generated<Flag>;
    rankingVisible: Generated<Flag>;
    healthSync: Generated<Flag>;
    consentVersion: Generated<number>;
    suspensionReason: string | null;
    createdAtMs: number;
  };
  /** For search. Words are UTF-8 bytes, which sort alike whatever the database's collation. */
  nameWord: { word: Buffer; userId: string };
  userRole: { userId: string; role: Role };
  /** Accounts that are closed and not yet erased. */
  accountDeletion: { userId: string; askedAtMs: number };
  /** The random ids under which deleted accounts' cell shares are fading. */
  formerHolder: { id: string; leftAtMs: number };
};

export const accountExports: ExportRules<AccountTables> = {
  user: { ownedBy: ["id"] },
  nameWord: { notExported: "It repeats the words of the handle and the display name." },
  userRole: { ownedBy: ["userId"] },
  accountDeletion: { ownedBy: ["userId"] },
  formerHolder: { notExported: "Its rows no longer belong to an account." },
};
