import type { Position } from "../geo";
import { sumOf } from "../lists";
import { analyseTrack, type Analysis } from "../recording/analyser";
import { linesOf } from "../recording/path";
import type { LocatedFix } from "../recording/track";
import { clipLines, type Zone } from "../territory/zones";
import { encodeSketch } from "./sketch";
import type { Sport } from "./sport";

/** A track for other eyes. Nothing in it depends on what happened inside a private zone. */
export type ClippedTrack = {
  lines: (Position & { altitudeM?: number })[][];
  sketch: string[];
  distanceM: number;
  movingS: number;
  ascentM: number;
};

export function clippedTrackOf(
  analysis: Analysis,
  sport: Sport,
  zones: readonly Zone[],
): ClippedTrack {
  const wholeLines = linesOf(analysis.path);
  const lines = clipLines(wholeLines, zones);
  // Totals without positions, such as a treadmill's, give no place away.
  const parts =
    wholeLines.length === 0 ? [analysis] : lines.map((line) => analyseLine(line, sport));
  const distanceM = Math.round(sumOf(parts, (part) => part.distanceM));
  return {
    lines: lines.map((line) => line.map(({ lat, lon, altitudeM }) => ({ lat, lon, altitudeM }))),
    sketch: encodeSketch(lines, distanceM),
    distanceM,
    movingS: sumOf(parts, (part) => part.movingS),
    ascentM: Math.round(sumOf(parts, (part) => part.ascentM)),
  };
}

/** Leaves out the device's running counts, which began inside the zone. */
function analyseLine(line: readonly LocatedFix[], sport: Sport): Analysis {
  const fixes = line.map((fix) => ({ ...fix, measuredM: undefined, steps: undefined }));
  const span = { startAtMs: line[0]!.atMs, endAtMs: line.at(-1)!.atMs };
  return analyseTrack({ ...span, autoPause: true, fixes, events: [] }, sport);
}
