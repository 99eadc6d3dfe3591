import type { ExportRules } from "../exportRule";

export type BaseTables = {
  job: { name: string; dueAtMs: number; leaseId: string | null; leasedUntilMs: number };
  rateLimitHit: { keyHash: string; expiresAtMs: number };
  /** A null body marks a deletion. `version` is the user's counter when the row last changed. */
  record: {
    userId: string;
    kind: string;
    id: string;
    day: string | null;
    body: string | null;
    version: number;
    updatedAtMs: number;
    writerId: string | null;
    sequence: number;
  };
  recordCounter: { userId: string; version: number };
};

export const baseExports: ExportRules<BaseTables> = {
  job: { notExported: "It holds nothing of any athlete." },
  rateLimitHit: { notExported: "It holds only hashes, which expire." },
  record: { ownedBy: ["userId"] },
  recordCounter: { ownedBy: ["userId"] },
};
