import { MINUTE_MS } from "../time";
import { MAX_ACCURACY_M } from "./fixFilter";
import type { PathPoint } from "./path";
import type { Fix } from "./track";

/** Long enough to even out GPS noise and a step counter that reports in bursts. */
const RECENT_MS = 20_000;
const GPS_SILENT_AFTER_MS = 30_000;

export type GpsQuality = "searching" | "good" | "weak" | "silent";

/** `waitedMs` is the time since the latest fix, or since the search began if there is none. */
export function gpsQualityOf(latest: Fix | null, waitedMs: number): GpsQuality {
  if (waitedMs >= GPS_SILENT_AFTER_MS) return "silent";
  if (!latest) return "searching";
  return (latest.accuracyM ?? 0) <= MAX_ACCURACY_M ? "good" : "weak";
}

export function recentSpeedMps(path: readonly PathPoint[], nowMs: number): number {
  const [from, to] = [pointAt(path, nowMs - RECENT_MS), path.at(-1)];
  if (!from || !to || to.movingMs === from.movingMs) return 0;
  return ((to.distanceM - from.distanceM) * 1000) / (to.movingMs - from.movingMs);
}

/** Steps a minute, or null where no steps have been counted. */
export function recentCadence(
  path: readonly (PathPoint & { steps: number })[],
  nowMs: number,
): number | null {
  const [from, to] = [pointAt(path, nowMs - RECENT_MS), path.at(-1)];
  if (!from || !to || to.steps === 0 || to.movingMs === from.movingMs) return null;
  return Math.round(((to.steps - from.steps) * MINUTE_MS) / (to.movingMs - from.movingMs));
}

/** The last point at or before a time; the first point if there is none. */
export function pointAt<Point extends PathPoint>(
  path: readonly Point[],
  atMs: number,
): Point | undefined {
  let [low, high] = [0, path.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (path[middle]!.fix.atMs <= atMs) low = middle;
    else high = middle - 1;
  }
  return path[low];
}
