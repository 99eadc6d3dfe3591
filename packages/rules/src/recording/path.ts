import { hasPosition, type Fix, type LocatedFix } from "./track";

/** A fix that counts, with the running totals there. */
export type PathPoint<Sample extends Fix = Fix> = {
  fix: Sample;
  distanceM: number;
  movingMs: number;
  /** False at the start, and after a pause by hand or a cut. */
  isJoined: boolean;
};

export type Split = { distanceM: number; movingS: number };

/** A shorter remainder has too few fixes for its pace to mean anything. */
const MIN_LAST_SPLIT_M = 50;

/** The unbroken lines to draw. */
export function linesOf(path: readonly PathPoint[]): LocatedFix[][] {
  const lines: LocatedFix[][] = [];
  for (const { fix, isJoined } of path) {
    if (!hasPosition(fix)) continue;
    const line = lines.at(-1);
    if (line && isJoined) line.push(fix);
    else lines.push([fix]);
  }
  return lines;
}

/** The index of the first point at or beyond a distance; the last point if there is none. */
export function indexAtDistance(path: readonly PathPoint[], distanceM: number): number {
  let [low, high] = [0, path.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (path[middle]!.distanceM < distanceM) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function splitsOf(path: readonly PathPoint[], splitM: number): Split[] {
  const totalM = path.at(-1)?.distanceM ?? 0;
  const splits: Split[] = [];
  for (let fromM = 0; totalM - fromM >= MIN_LAST_SPLIT_M; fromM += splitM) {
    const toM = Math.min(fromM + splitM, totalM);
    splits.push({
      distanceM: toM - fromM,
      movingS: (movingMsAt(path, toM) - movingMsAt(path, fromM)) / 1000,
    });
  }
  return splits;
}

function movingMsAt(path: readonly PathPoint[], distanceM: number): number {
  const index = indexAtDistance(path, distanceM);
  const [before, after] = [path[index - 1], path[index]];
  if (!before || !after) return 0;
  const fraction = (distanceM - before.distanceM) / (after.distanceM - before.distanceM);
  return before.movingMs + (after.movingMs - before.movingMs) * fraction;
}
