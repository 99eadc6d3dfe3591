import { indexAtDistance, type PathPoint } from "../recording/path";
import type { Cut, Track } from "../recording/track";

/** A part of a path, by distance from its start. */
export type Selection = { fromM: number; toM: number };

/** The cuts that leave only the selection. */
export function cutsAround(track: Track, path: readonly PathPoint[], selection: Selection): Cut[] {
  const { fromMs, toMs } = cutOf(path, selection);
  const cuts: Cut[] = [];
  if (selection.fromM > 0) cuts.push({ fromMs: track.startAtMs, toMs: fromMs });
  if (selection.toM < path.at(-1)!.distanceM) cuts.push({ fromMs: toMs, toMs: track.endAtMs });
  return cuts;
}

/** The cut that removes the selection. */
export function cutOf(path: readonly PathPoint[], { fromM, toM }: Selection): Cut {
  return { fromMs: nearestTimeMs(path, fromM), toMs: nearestTimeMs(path, toM) };
}

function nearestTimeMs(path: readonly PathPoint[], distanceM: number): number {
  const index = indexAtDistance(path, distanceM);
  const after = path[index]!;
  const before = path[index - 1] ?? after;
  return (distanceM - before.distanceM < after.distanceM - distanceM ? before : after).fix.atMs;
}
