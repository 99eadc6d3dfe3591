import { METRES_PER_XP } from "../progress/xp";

/**
 * The farthest first, with ties sharing a place. Totals include the metres inside private zones,
 * so they are told no more exactly than XP tells them.
 */
export function rankByDistance<Total extends { distanceM: number }>(
  totals: readonly Total[],
): (Total & { place: number })[] {
  const sorted = totals
    .map((total) => ({
      ...total,
      distanceM: Math.round(total.distanceM / METRES_PER_XP) * METRES_PER_XP,
    }))
    .sort((a, b) => b.distanceM - a.distanceM);
  let place = 0;
  return sorted.map((total, index) => {
    if (total.distanceM !== sorted[index - 1]?.distanceM) place = index + 1;
    return { ...total, place };
  });
}
