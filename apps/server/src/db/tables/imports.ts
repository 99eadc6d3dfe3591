import type { ArchiveImport, Provider, SkippedFile } from "@stomp/contract/imports/schemas";
import type { Generated } from "kysely";
import type { ExportRules } from "../exportRule";

export type ImportsTables = {
  archiveImport: {
    id: string;
    userId: string;
    filename: string;
    sizeBytes: number;
    state: ArchiveImport["state"];
    /** A refusal as JSON. */
    failure: string | null;
    fileCount: number | null;
    /** How many of its files are dealt with, which is where a restart goes on. */
    doneCount: Generated<number>;
    importedCount: Generated<number>;
    skippedCount: Generated<number>;
    leasedUntilMs: Generated<number>;
    createdAtMs: number;
  };
  archiveSkip: SkippedFile & { importId: string; position: number };
  integration: {
    userId: string;
    provider: Provider;
    /** How a provider that pushes activities names the athlete. */
    accountId: string | null;
    /** Null once the provider has stopped accepting them. */
    sealedTokens: string | null;
    /** As JSON, the workouts of the last listing that need no second download. */
    seenIds: string | null;
    syncedAtMs: number | null;
    dueAtMs: number;
  };
};

export const importsExports: ExportRules<ImportsTables> = {
  archiveImport: { ownedBy: ["userId"], omit: ["leasedUntilMs"] },
  archiveSkip: { through: { column: "importId", table: "archiveImport" } },
  integration: { ownedBy: ["userId"], omit: ["sealedTokens"] },
};
