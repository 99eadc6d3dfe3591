import type { PathPoint } from "../recording/path";
import type { Sport } from "./sport";

export const MILE_M = 1609;
export const HALF_MARATHON_M = 21_097;
export const MARATHON_M = 42_195;
const FOOT_DISTANCES_M = [1000, MILE_M, 5000, 10_000, HALF_MARATHON_M, MARATHON_M];
const RIDE_DISTANCES_M = [5000, 10_000, 20_000, 40_000, 100_000];
/** An activity that rounds to the distance has covered it. */
const ROUNDING_M = 0.5;

const RECORD_DISTANCES_M: Partial<Record<Sport, number[]>> = {
  run: FOOT_DISTANCES_M,
  walk: FOOT_DISTANCES_M,
  hike: FOOT_DISTANCES_M,
  treadmill: FOOT_DISTANCES_M,
  cycle: RIDE_DISTANCES_M,
};

export type BestEffort = { distanceM: number; timeS: number };

/** The fastest stretch of each record distance. As in a race, the clock runs through pauses. */
export function bestEffortsOf(path: readonly PathPoint[], sport: Sport): BestEffort[] {
  // Two points are a typed total, which says nothing about any stretch inside it.
  if (path.length <= 2) return [];
  const totalM = path.at(-1)!.distanceM - path[0]!.distanceM;
  return (RECORD_DISTANCES_M[sport] ?? [])
    .filter((distanceM) => distanceM <= totalM + ROUNDING_M)
    .map((distanceM) => ({
      distanceM,
      timeS: Math.round(fastestStretchMs(path, Math.min(distanceM, totalM)) / 1000),
    }));
}

function fastestStretchMs(path: readonly PathPoint[], lengthM: number): number {
  let fastestMs = Infinity;
  let startIndex = 0;
  for (const end of path) {
    if (end.distanceM - path[0]!.distanceM < lengthM) continue;
    const startM = end.distanceM - lengthM;
    while (path[startIndex + 1]!.distanceM <= startM) startIndex++;
    const before = path[startIndex]!;
    const after = path[startIndex + 1]!;
    const fraction = (startM - before.distanceM) / (after.distanceM - before.distanceM);
    const startAtMs = before.fix.atMs + (after.fix.atMs - before.fix.atMs) * fraction;
    fastestMs = Math.min(fastestMs, end.fix.atMs - startAtMs);
  }
  return fastestMs;
}
