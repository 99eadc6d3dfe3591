import type { Analysis } from "../recording/analyser";
import type { PathPoint } from "../recording/path";
import { isOnFoot, type Sport } from "./sport";

const MAX_FOOT_KILOMETRE_MPS = 7;

export const ACTIVITY_FLAGS = ["mockedLocation", "vehicleSpeed"] as const;
export type ActivityFlag = (typeof ACTIVITY_FLAGS)[number];

/** Why an activity scores nothing; empty for an honest one. */
export function flagsOf(analysis: Analysis, sport: Sport): ActivityFlag[] {
  const flags: ActivityFlag[] = [];
  if (analysis.hasMockedFixes) flags.push("mockedLocation");
  if (isOnFoot(sport) && fastestKilometreMps(analysis.path) > MAX_FOOT_KILOMETRE_MPS) {
    flags.push("vehicleSpeed");
  }
  return flags;
}

/** Zero for a path shorter than a kilometre. */
export function fastestKilometreMps(path: readonly PathPoint[]): number {
  let fastestMps = 0;
  let startIndex = 0;
  for (const end of path) {
    while (end.distanceM - (path[startIndex + 1]?.distanceM ?? Infinity) >= 1000) startIndex++;
    const start = path[startIndex]!;
    const coveredM = end.distanceM - start.distanceM;
    if (coveredM < 1000) continue;
    fastestMps = Math.max(fastestMps, (coveredM * 1000) / (end.fix.atMs - start.fix.atMs));
  }
  return fastestMps;
}
