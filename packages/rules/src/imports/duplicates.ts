import type { Source } from "../activities/sport";
import { sumOf } from "../lists";
import type { Analysis } from "../recording/analyser";
import { activeStretches, type Stretch } from "../recording/timeline";
import { hasPosition, type Track } from "../recording/track";
import { HOUR_MS } from "../time";

const MAX_OVERLAP = 0.5;
/** Two devices are never started and stopped at quite the same moment. */
const WHOLE_OVERLAP = 0.95;
/** A ride resumed weeks later must not swallow those weeks. */
const MAX_GAP_MS = HOUR_MS;
const OWN_SOURCES: Source[] = ["gps", "treadmill", "manual"];

export type Outing = { track: Track; analysis: Analysis };

/** Whether it came from elsewhere. What the athlete recorded or typed in the app is never skipped. */
export function isImported(source: Source): boolean {
  return !OWN_SOURCES.includes(source);
}

export function hasTrack({ analysis }: Outing): boolean {
  return analysis.path.some(({ fix }) => hasPosition(fix));
}

/** Whether over half of the import's moving time lies inside the existing activity. */
export function isDuplicate(imported: Outing, existing: Outing): boolean {
  // The very same recording stays a duplicate however much the athlete has trimmed from it.
  const { startAtMs, endAtMs } = imported.track;
  if (startAtMs === existing.track.startAtMs && endAtMs === existing.track.endAtMs) return true;
  return overlapOf(imported, existing) > MAX_OVERLAP;
}

/** Whether the import holds nothing of the outing that the recording lacks. */
export function isCoveredBy(imported: Outing, recording: Outing): boolean {
  return overlapOf(imported, recording) >= WHOLE_OVERLAP;
}

function overlapOf(imported: Outing, existing: Outing): number {
  const hasMoved = hasTrack(imported) && imported.analysis.movingS > 0;
  const moving = hasMoved ? movingStretches(imported.analysis) : occupiedStretches(imported);
  const occupied = occupiedStretches(existing);
  const insideMs = sumOf(moving, (stretch) => sumOf(occupied, (other) => sharedMs(stretch, other)));
  return insideMs / sumOf(moving, ({ fromMs, toMs }) => toMs - fromMs);
}

function movingStretches({ path }: Analysis): Stretch[] {
  return path
    .map(({ fix, movingMs }, index) => {
      const stepMs = movingMs - (path[index - 1]?.movingMs ?? 0);
      return { fromMs: fix.atMs - stepMs, toMs: fix.atMs };
    })
    .filter(({ fromMs, toMs }) => toMs - fromMs <= MAX_GAP_MS);
}

/** From its start to its end, without its long gaps. */
function occupiedStretches(outing: Outing): Stretch[] {
  const occupied: Stretch[] = [];
  for (const { fromMs, toMs } of recordedStretches(outing)) {
    const last = occupied.at(-1);
    if (last && fromMs - last.toMs <= MAX_GAP_MS) last.toMs = toMs;
    else occupied.push({ fromMs, toMs });
  }
  return occupied;
}

function recordedStretches(outing: Outing): Stretch[] {
  const { startAtMs, endAtMs, path } = outing.analysis;
  if (hasTrack(outing)) {
    const times = [startAtMs, ...path.map(({ fix }) => fix.atMs), endAtMs];
    return times.map((atMs) => ({ fromMs: atMs, toMs: atMs }));
  }
  return activeStretches(startAtMs, outing.track.events, [{ fromMs: endAtMs, toMs: Infinity }]);
}

function sharedMs(a: Stretch, b: Stretch): number {
  return Math.max(0, Math.min(a.toMs, b.toMs) - Math.max(a.fromMs, b.fromMs));
}
