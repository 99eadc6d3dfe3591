import { firstOfMonth } from "../calendar";
import { mondayOf, utcDay, type Day } from "../time";

export const RANKING_PERIODS = ["week", "month", "all"] as const;
export type RankingPeriod = (typeof RANKING_PERIODS)[number];

/** Periods run in UTC, so that everyone's week ends at the same moment. */
export function firstDayOfPeriod(period: RankingPeriod, atMs: number): Day {
  const day = utcDay(atMs);
  return { week: mondayOf(day), month: firstOfMonth(day), all: utcDay(0) }[period];
}
