import { distanceM, positionBetween, type Position } from "../geo";
import { MINUTE_MS } from "../time";

export const MAX_TRACK_SAMPLES = 120;
const MAX_APART_M = 50;
const MIN_SHARE_TOGETHER = 0.5;
const MIN_SPAN_TOGETHER_MS = 5 * MINUTE_MS;
const MIN_SAMPLES_TOGETHER = 5;

export type Sample = Position & { atMs: number };

/** Evenly spread points of a track: enough to tell who kept it company. */
export function samplesOf(lines: readonly Sample[][]): Sample[] {
  const points = lines.flat();
  const step = Math.ceil(points.length / MAX_TRACK_SAMPLES);
  return points
    .filter((_, index) => index % step === 0)
    .map(({ atMs, lat, lon }) => ({ atMs: Math.round(atMs), lat, lon }));
}

/** Whether two tracks were side by side for at least half of the time that both were under way. */
export function wereTogether(samples: readonly Sample[], otherLines: readonly Sample[][]): boolean {
  const comparisons = samples.flatMap((sample) => {
    const other = positionAt(otherLines, sample.atMs);
    return other ? [{ atMs: sample.atMs, apartM: distanceM(sample, other) }] : [];
  });
  const closeAtMs = comparisons
    .filter(({ apartM }) => apartM <= MAX_APART_M)
    .map(({ atMs }) => atMs);
  return (
    closeAtMs.length >= Math.max(MIN_SAMPLES_TOGETHER, comparisons.length * MIN_SHARE_TOGETHER) &&
    Math.max(...closeAtMs) - Math.min(...closeAtMs) >= MIN_SPAN_TOGETHER_MS
  );
}

function positionAt(lines: readonly Sample[][], atMs: number): Position | null {
  const line = lines.find((points) => points[0]!.atMs <= atMs && atMs < points.at(-1)!.atMs);
  if (!line) return null;
  const nextIndex = line.findIndex((point) => point.atMs > atMs);
  const [before, after] = [line[nextIndex - 1]!, line[nextIndex]!];
  return positionBetween(before, after, (atMs - before.atMs) / (after.atMs - before.atMs));
}
