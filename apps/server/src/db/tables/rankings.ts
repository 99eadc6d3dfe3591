import type { RankingPeriod } from "@stomp/rules/rankings/periods";
import type { ExportRules } from "../exportRule";

export type RankingsTables = {
  /** The athlete's present tier and region are copied here, so that a ranking is one index range. */
  score: {
    userId: string;
    period: RankingPeriod;
    firstDay: string;
    tier: number;
    region: string | null;
    xp: number;
  };
  /** How many athletes of a long ranking had this much XP or more when it was last counted. */
  rankMark: { board: string; xp: number; athleteCount: number };
};

export const rankingsExports: ExportRules<RankingsTables> = {
  score: { ownedBy: ["userId"] },
  rankMark: { notExported: "It holds only counts." },
};
