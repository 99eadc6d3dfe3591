import { addDays, type Day } from "../time";

export const MAX_WEEKLY_WEIGHT_SHARE = 0.01;
export const MIN_HEALTHY_BMI = 18.5;
const REACHED_WITHIN_KG = 0.1;
/** A date further off than this says nothing. */
const MAX_FORECAST_DAYS = 730;

export type WeightGoal = { startKg: number; targetKg: number; targetDay: Day };

export function lowestHealthyKg(heightCm: number): number {
  return (MIN_HEALTHY_BMI * heightCm ** 2) / 10_000;
}

export function earliestGoalDay(
  { startKg, targetKg }: Omit<WeightGoal, "targetDay">,
  today: Day,
): Day {
  const weekCount = Math.abs(targetKg - startKg) / (startKg * MAX_WEEKLY_WEIGHT_SHARE);
  return addDays(today, wholeDays(weekCount));
}

export function goalProblem(
  goal: WeightGoal,
  heightCm: number,
  today: Day,
): "underweight" | "tooFast" | null {
  if (goal.targetKg < lowestHealthyKg(heightCm)) return "underweight";
  return goal.targetDay < earliestGoalDay(goal, today) ? "tooFast" : null;
}

/** From 0 at the start to 1 once the target is reached. */
export function goalFraction({ startKg, targetKg }: WeightGoal, trendKg: number): number {
  if (Math.abs(targetKg - trendKg) < REACHED_WITHIN_KG) return 1;
  if (startKg === targetKg) return 0;
  return Math.min(1, Math.max(0, (trendKg - startKg) / (targetKg - startKg)));
}

/** When the present rate meets the target. Null if it leads away, or is too slow to tell. */
export function expectedGoalDay(remainingKg: number, weeklyRateKg: number, today: Day): Day | null {
  const dayCount = wholeDays(remainingKg / weeklyRateKg);
  return dayCount > 0 && dayCount <= MAX_FORECAST_DAYS ? addDays(today, dayCount) : null;
}

/** Rounds up, but not for the last digit of a division. */
function wholeDays(weekCount: number): number {
  return Math.ceil(Number((weekCount * 7).toFixed(6)));
}
