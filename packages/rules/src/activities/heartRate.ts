import { sumOf } from "../lists";
import type { PathPoint } from "../recording/path";

/** Straps report 0 or 255 when they lose contact. */
const PLAUSIBLE_BPM = { min: 25, max: 240 };
/** Where each of the five zones starts, as a fraction of the maximum heart rate. */
const ZONE_FLOORS = [0, 0.6, 0.7, 0.8, 0.9];

/** A reading and the moving time that led up to it. */
export type HeartRateSample = { bpm: number; durationS: number };
export type HeartRateZone = { fromBpm: number; durationS: number };

export function heartRateSamplesOf(path: readonly PathPoint[]): HeartRateSample[] {
  const samples: HeartRateSample[] = [];
  for (let index = 1; index < path.length; index++) {
    const { fix, movingMs } = path[index]!;
    const bpm = fix.heartRateBpm ?? 0;
    if (bpm < PLAUSIBLE_BPM.min || bpm > PLAUSIBLE_BPM.max) continue;
    samples.push({ bpm, durationS: (movingMs - path[index - 1]!.movingMs) / 1000 });
  }
  return samples;
}

export function measuredSecondsOf(samples: readonly HeartRateSample[]): number {
  return sumOf(samples, ({ durationS }) => durationS);
}

export function averageBpmOf(samples: readonly HeartRateSample[]): number | null {
  const measuredS = measuredSecondsOf(samples);
  if (measuredS === 0) return null;
  return Math.round(sumOf(samples, ({ bpm, durationS }) => bpm * durationS) / measuredS);
}

export function heartRateZonesOf(
  samples: readonly HeartRateSample[],
  maxHeartRateBpm: number,
): HeartRateZone[] {
  const floorsBpm = ZONE_FLOORS.map((fraction) => Math.round(fraction * maxHeartRateBpm));
  return floorsBpm.map((fromBpm, index) => {
    const untilBpm = floorsBpm[index + 1] ?? Infinity;
    const inZone = samples.filter(({ bpm }) => bpm >= fromBpm && bpm < untilBpm);
    return { fromBpm, durationS: measuredSecondsOf(inZone) };
  });
}
