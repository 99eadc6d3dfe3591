import type { ExportRules } from "../exportRule";

export type ChampionshipsTables = Record<never, never>;

export const championshipsExports: ExportRules<ChampionshipsTables> = {};
