import { analyseTrack } from "./analyser";
import type { Fix, Track } from "./track";

export const DEFAULT_STRIDE_M = 0.95;
export const STRIDE_RANGE_M = { min: 0.3, max: 2.5 };
/** Fewer steps say too little about a stride. */
const MIN_TEACHING_STEPS = 200;

/** Shares the true distance out by the steps, or by time where none were counted. */
export function withCorrectedDistance(track: Track, distanceM: number): Track {
  const estimated =
    distanceOf(track) > 0 ? track : measuredBy(track, ({ atMs }) => atMs - track.startAtMs);
  const scale = distanceM / Math.max(1, distanceOf(estimated));
  return measuredBy(estimated, ({ measuredM = 0 }) => measuredM * scale);
}

/** Null where no person strides like that, as when the phone lay on the console. */
export function strideTaughtBy(distanceM: number, steps: number): number | null {
  const strideM = distanceM / steps;
  const isHuman = strideM >= STRIDE_RANGE_M.min && strideM <= STRIDE_RANGE_M.max;
  return steps >= MIN_TEACHING_STEPS && isHuman ? strideM : null;
}

function distanceOf(track: Track): number {
  return analyseTrack(track, "treadmill").distanceM;
}

function measuredBy(track: Track, measure: (fix: Fix) => number): Track {
  return { ...track, fixes: track.fixes.map((fix) => ({ ...fix, measuredM: measure(fix) })) };
}
