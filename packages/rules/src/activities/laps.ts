import type { PathPoint, Split } from "../recording/path";
import type { TrackEvent } from "../recording/track";

/** The parts between the lap marks; none if no mark divides the path. */
export function lapsOf(path: readonly PathPoint[], events: readonly TrackEvent[]): Split[] {
  const marksMs = events.filter(({ kind }) => kind === "lap").map(({ atMs }) => atMs);
  const laps: Split[] = [];
  let index = 0;
  for (const endAtMs of [...marksMs, Infinity]) {
    const start = path[index];
    while (index + 1 < path.length && path[index + 1]!.fix.atMs <= endAtMs) index++;
    const end = path[index];
    if (!start || !end || end.movingMs === start.movingMs) continue;
    laps.push({
      distanceM: end.distanceM - start.distanceM,
      movingS: (end.movingMs - start.movingMs) / 1000,
    });
  }
  return laps.length > 1 ? laps : [];
}
