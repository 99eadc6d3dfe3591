import type { Day } from "../time";

export const SEXES = ["female", "male"] as const;
export type Sex = (typeof SEXES)[number];

/** What the athlete chose to tell. */
export type BodyData = {
  sex: Sex | null;
  birthYear: number | null;
  heightCm: number | null;
  restingHeartRateBpm: number | null;
  maxHeartRateBpm: number | null;
};

export const NO_BODY_DATA: BodyData = {
  sex: null,
  birthYear: null,
  heightCm: null,
  restingHeartRateBpm: null,
  maxHeartRateBpm: null,
};

/** What the formulas need, with typical values where the athlete gave none. */
export type Physiology = {
  sex: Sex | null;
  weightKg: number;
  restingHeartRateBpm: number;
  maxHeartRateBpm: number;
};

const TYPICAL = { weightKg: 70, restingHeartRateBpm: 60, maxHeartRateBpm: 190 };

export function physiologyOn(day: Day, body: BodyData | null, weightKg: number | null): Physiology {
  const { sex, birthYear, restingHeartRateBpm, maxHeartRateBpm } = body ?? NO_BODY_DATA;
  const ageYears = birthYear === null ? null : new Date(day).getUTCFullYear() - birthYear;
  return {
    sex,
    weightKg: weightKg ?? TYPICAL.weightKg,
    restingHeartRateBpm: restingHeartRateBpm ?? TYPICAL.restingHeartRateBpm,
    maxHeartRateBpm: maxHeartRateBpm ?? maxHeartRateAt(ageYears),
  };
}

/** Tanaka's formula. */
function maxHeartRateAt(ageYears: number | null): number {
  return ageYears === null ? TYPICAL.maxHeartRateBpm : Math.round(208 - 0.7 * ageYears);
}
