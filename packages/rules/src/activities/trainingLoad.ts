import { sumOf } from "../lists";
import type { Physiology } from "./body";
import { measuredSecondsOf, type HeartRateSample } from "./heartRate";
import type { Sport } from "./sport";

export const MAX_EFFORT = 10;
export const LOAD_BASES = ["heartRate", "effort", "assumed"] as const;
export type LoadBasis = (typeof LOAD_BASES)[number];

/** A strap that worked for less of the time than this says too little about the rest. */
const MIN_MEASURED_FRACTION = 0.5;
const BANISTER_WEIGHTS = {
  female: { scale: 0.86, growth: 1.67 },
  male: { scale: 0.64, growth: 1.92 },
};
/** Perceived effort stands for a share of the heart-rate reserve, so both loads have one scale. */
const RESERVE_BY_EFFORT = { atNone: 0.3, atMax: 0.95 };
const TYPICAL_EFFORTS: Record<Sport, number> = {
  run: 5,
  treadmill: 5,
  walk: 1,
  hike: 2,
  cycle: 3,
  indoorCycle: 4,
  swim: 4,
  strength: 3,
  other: 3,
};

type Workout = { sport: Sport; movingS: number; effort?: number | null };

/** Banister's training impulse. */
export function trainingLoadOf(
  { sport, movingS, effort }: Workout,
  samples: readonly HeartRateSample[],
  physiology: Physiology,
): { trainingLoad: number; loadBasis: LoadBasis } {
  const loadAt = (perMinute: number) => Math.round(perMinute * (movingS / 60) * 10) / 10;
  const measuredS = measuredSecondsOf(samples);
  if (measuredS > movingS * MIN_MEASURED_FRACTION) {
    const weighted = sumOf(
      samples,
      ({ bpm, durationS }) => durationS * loadPerMinute(reserveAt(bpm, physiology), physiology),
    );
    return { trainingLoad: loadAt(weighted / measuredS), loadBasis: "heartRate" };
  }

  const { atNone, atMax } = RESERVE_BY_EFFORT;
  const reserve = atNone + ((atMax - atNone) * (effort ?? TYPICAL_EFFORTS[sport])) / MAX_EFFORT;
  return {
    trainingLoad: loadAt(loadPerMinute(reserve, physiology)),
    loadBasis: effort ? "effort" : "assumed",
  };
}

function reserveAt(bpm: number, { restingHeartRateBpm, maxHeartRateBpm }: Physiology): number {
  const reserve = (bpm - restingHeartRateBpm) / (maxHeartRateBpm - restingHeartRateBpm);
  return Math.min(1, Math.max(0, reserve));
}

function loadPerMinute(reserve: number, { sex }: Physiology): number {
  const { scale, growth } = BANISTER_WEIGHTS[sex ?? "male"];
  return reserve * scale * Math.exp(growth * reserve);
}
