import { placed } from "../championships/scores";
import { distanceScoreM } from "../progress/xp";

/** The farthest first, with ties sharing a place. */
export function rankByDistance<Total extends { distanceM: number }>(
  totals: readonly Total[],
): (Total & { place: number })[] {
  const scored = totals.map((total) => ({ total, score: distanceScoreM(total.distanceM) }));
  return placed(scored).map(({ total, score, place }) => ({ ...total, distanceM: score, place }));
}
