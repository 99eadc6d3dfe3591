import type { Sample } from "./workout";

const MAX_READING_AGE_MS = 30_000;

export type HeartRateReading = { atMs: number; heartRateBpm: number };

/** For sources that keep heart rates apart from positions. Both lists are in order of time. */
export function withHeartRates(samples: Sample[], readings: HeartRateReading[]): Sample[] {
  if (samples.length === 0) return readings;
  let nextIndex = 0;
  return samples.map((sample) => {
    while ((readings[nextIndex]?.atMs ?? Infinity) <= sample.atMs) nextIndex++;
    const latest = readings[nextIndex - 1];
    const isFresh = latest && sample.atMs - latest.atMs <= MAX_READING_AGE_MS;
    return isFresh ? { ...sample, heartRateBpm: latest.heartRateBpm } : sample;
  });
}
