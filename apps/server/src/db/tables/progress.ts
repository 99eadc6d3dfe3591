import type { ExportRules } from "../exportRule";

export type ProgressTables = {
  progress: { userId: string; xp: number };
};

export const progressExports: ExportRules<ProgressTables> = {
  progress: { ownedBy: ["userId"] },
};
