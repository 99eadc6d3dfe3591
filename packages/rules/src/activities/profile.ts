import { sumOf } from "../lists";
import type { PathPoint } from "../recording/path";
import { averageBpmOf, heartRateSamplesOf } from "./heartRate";

const MAX_SLICES = 120;
/** Over less time than this, GPS noise drowns the pace. */
const MIN_SLICE_MS = 20_000;
/** More than this is a lump of steps that arrived late. */
const MAX_CADENCE = 250;

/** The averages over one slice of an activity, and where the slice ends. */
export type ProfileSlice = {
  distanceM: number;
  movingS: number;
  speedMps: number | null;
  altitudeM: number | null;
  heartRateBpm: number | null;
  cadence: number | null;
};

/** An activity in slices of equal moving time, few enough to draw. */
export function profileOf(path: readonly PathPoint[]): ProfileSlice[] {
  const sliceMs = Math.max(MIN_SLICE_MS, (path.at(-1)?.movingMs ?? 0) / MAX_SLICES);
  const slices: ProfileSlice[] = [];
  let firstIndex = 0;
  for (let index = 1; index < path.length; index++) {
    if (path[index]!.movingMs - path[firstIndex]!.movingMs < sliceMs) continue;
    slices.push(sliceOf(path.slice(firstIndex, index + 1)));
    firstIndex = index;
  }
  return slices;
}

function sliceOf(points: readonly PathPoint[]): ProfileSlice {
  const [first, last] = [points[0]!, points.at(-1)!];
  const speedMps = ((last.distanceM - first.distanceM) * 1000) / (last.movingMs - first.movingMs);
  const altitudesM = points.flatMap(({ fix }) => fix.altitudeM ?? []);
  return {
    distanceM: last.distanceM,
    movingS: last.movingMs / 1000,
    speedMps: speedMps > 0 ? speedMps : null,
    altitudeM:
      altitudesM.length > 0 ? sumOf(altitudesM, (metres) => metres) / altitudesM.length : null,
    heartRateBpm: averageBpmOf(heartRateSamplesOf(points)),
    cadence: cadenceOf(points),
  };
}

function cadenceOf(points: readonly PathPoint[]): number | null {
  const counted = points.filter(({ fix }) => fix.steps !== undefined);
  const [first, last] = [counted[0], counted.at(-1)];
  if (!first || !last) return null;
  const cadence =
    ((last.fix.steps! - first.fix.steps!) * 60_000) / (last.movingMs - first.movingMs);
  return cadence > 0 && cadence <= MAX_CADENCE ? cadence : null;
}
