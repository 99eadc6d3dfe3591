import { lowestHealthyKg, MAX_WEEKLY_WEIGHT_SHARE } from "../health/weightGoal";
import { DAY_MS, MINUTE_MS, type Day } from "../time";

const MIN_AGE_YEARS = 18;
const WEEK_MS = 7 * DAY_MS;
const FLAGGED_CAP_MULTIPLE = 2;
export const PROOF_CODE_LIFE_MS = 30 * MINUTE_MS;

/** From an entrant's first weigh-in to the latest. */
export type WeightChange = {
  startKg: number;
  latestKg: number;
  elapsedMs: number;
  heightCm: number;
};

export function isAdult(birthDay: Day, today: Day): boolean {
  const comingOfAge = new Date(birthDay);
  comingOfAge.setUTCFullYear(comingOfAge.getUTCFullYear() + MIN_AGE_YEARS);
  return comingOfAge.getTime() <= Date.parse(today);
}

/** The percentage lost, as far as losing it was healthy. */
export function weightLossScore(change: WeightChange): number {
  return percentOfStart(change, Math.min(lostKg(change), capKg(change)));
}

/** Weight swings from day to day, so less than a week is judged as a whole one. */
export function isCrashDiet(change: WeightChange): boolean {
  const judged = { ...change, elapsedMs: Math.max(change.elapsedMs, WEEK_MS) };
  const lostPercent = percentOfStart(change, lostKg(change));
  return (
    lostPercent > 0 && lostPercent >= percentOfStart(change, FLAGGED_CAP_MULTIPLE * capKg(judged))
  );
}

function lostKg({ startKg, latestKg }: WeightChange): number {
  return Math.max(0, startKg - latestKg);
}

function capKg({ startKg, elapsedMs, heightCm }: WeightChange): number {
  const byTimeKg = (startKg * MAX_WEEKLY_WEIGHT_SHARE * elapsedMs) / WEEK_MS;
  return Math.max(0, Math.min(byTimeKg, startKg - lowestHealthyKg(heightCm)));
}

/** To two decimals, so that scores which read alike tie. */
function percentOfStart({ startKg }: WeightChange, kilograms: number): number {
  return Math.round((kilograms / startKg) * 10_000) / 100;
}
