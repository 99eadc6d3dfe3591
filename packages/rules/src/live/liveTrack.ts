import { distanceM, type Position } from "../geo";
import type { PathPoint } from "../recording/path";
import { hasPosition } from "../recording/track";
import { isPrivatePosition, type Zone } from "../territory/zones";
import { SECOND_MS } from "../time";
import { POINT_EVERY_MS } from "./timing";

/** Slower than this between two points, the athlete stood still for most of the time. */
const MIN_MOVING_MPS = 0.5;

/** `t` is the time in milliseconds. No line leads to a point that is not joined. */
export type LivePoint = Position & { t: number; isJoined: boolean };

/** The points of a recording that are due after the one at `afterMs`. It reads only the path's end. */
export function livePointsAfter(path: readonly PathPoint[], afterMs: number): LivePoint[] {
  let start = path.length;
  while (start > 0 && path[start - 1]!.fix.atMs > afterMs) start--;
  const points = path
    .slice(start)
    .flatMap(({ fix, isJoined }) =>
      hasPosition(fix) ? { lat: fix.lat, lon: fix.lon, t: fix.atMs, isJoined } : [],
    );
  return thinPoints(points, afterMs);
}

/**
 * Keeps the first point of each slot of time, which also drops repeats. Slots are counted on the
 * clock and not from the start, whose time would tell how far inside its zone it lies.
 */
export function thinPoints(points: readonly LivePoint[], afterMs: number): LivePoint[] {
  const slotOf = (atMs: number) => Math.floor(atMs / POINT_EVERY_MS);
  const kept: LivePoint[] = [];
  let isJoined = true;
  for (const point of points.filter(({ t }) => t > afterMs)) {
    isJoined &&= point.isJoined;
    if (slotOf(point.t) <= slotOf(kept.at(-1)?.t ?? afterMs)) continue;
    kept.push({ ...point, isJoined });
    isJoined = true;
  }
  return kept;
}

/** The points outside private cells, never joined across them. */
export function clipPoints<Point extends LivePoint>(
  points: readonly Point[],
  zones: readonly Zone[],
  { followsPublicPoint }: { followsPublicPoint: boolean },
): Point[] {
  const isPublic = points.map((point) => !isPrivatePosition(point, zones));
  return points.flatMap((point, index) => {
    const isJoined = point.isJoined && (isPublic[index - 1] ?? followsPublicPoint);
    return isPublic[index] ? { ...point, isJoined } : [];
  });
}

export function liveLinesOf(points: readonly LivePoint[]): LivePoint[][] {
  const starts = points.flatMap(({ isJoined }, index) => (isJoined && index > 0 ? [] : index));
  return starts.map((start, index) => points.slice(start, starts[index + 1]));
}

export function liveTotalsOf(points: readonly LivePoint[]): { distanceM: number; movingS: number } {
  const totals = { distanceM: 0, movingS: 0 };
  for (const [index, point] of points.entries()) {
    const before = points[index - 1];
    if (!before || !point.isJoined) continue;
    const [stepM, stepS] = [distanceM(before, point), (point.t - before.t) / SECOND_MS];
    totals.distanceM += stepM;
    if (stepM >= stepS * MIN_MOVING_MPS) totals.movingS += stepS;
  }
  return totals;
}
