import { MINUTE_MS } from "../time";
import type { Sample } from "./workout";

/** Nobody keeps up this many strides a minute, so an exporter that writes more counts steps. */
const MAX_STRIDES_A_MINUTE = 125;
/** A cadence says nothing about a longer silence before it. */
const MAX_SAMPLE_GAP_MS = 30_000;

/** The steps since the start at each sample; empty without cadence. */
export function countSteps(samples: readonly Sample[]): number[] {
  const cadences = samples.map(({ cadenceRpm }) => cadenceRpm ?? 0).filter((rpm) => rpm > 0);
  if (cadences.length === 0) return [];
  const highCount = cadences.filter((rpm) => rpm > MAX_STRIDES_A_MINUTE).length;
  const stepsPerCount = highCount * 2 > cadences.length ? 1 : 2;

  let steps = 0;
  let countedUntilMs = samples[0]!.atMs;
  return samples.map(({ atMs, cadenceRpm }) => {
    const gapMs = atMs - countedUntilMs;
    if (cadenceRpm !== undefined && gapMs > 0) {
      if (gapMs <= MAX_SAMPLE_GAP_MS) steps += (cadenceRpm * stepsPerCount * gapMs) / MINUTE_MS;
      countedUntilMs = atMs;
    }
    return Math.round(steps);
  });
}
