import { distanceScoreM } from "../progress/xp";

/** The farthest first, with ties sharing a place. */
export function rankByDistance<Total extends { distanceM: number }>(
  totals: readonly Total[],
): (Total & { place: number })[] {
  const sorted = totals
    .map((total) => ({
      ...total,
      distanceM: distanceScoreM(total.distanceM),
    }))
    .sort((a, b) => b.distanceM - a.distanceM);
  let place = 0;
  return sorted.map((total, index) => {
    if (total.distanceM !== sorted[index - 1]?.distanceM) place = index + 1;
    return { ...total, place };
  });
}
