import type { ExportRules } from "../exportRule";

export type RankingsTables = Record<never, never>;

export const rankingsExports: ExportRules<RankingsTables> = {};
