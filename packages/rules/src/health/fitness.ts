import { daysOf, type DayRange } from "../calendar";
import { groupBy, sumOf } from "../lists";
import type { Day } from "../time";

const FITNESS_DAYS = 42;
const FATIGUE_DAYS = 7;
/** Training older than this makes up less than 2% of a steady athlete's fitness. */
export const FITNESS_WARM_UP_DAYS = 168;

const MIN_ACTIVE_FITNESS = 0.1;
const FRESH_FROM_FORM = 5;
const STEADY_FROM_FORM = -10;
const BUILDING_FROM_FORM = -30;

export type FitnessDay = { day: Day; load: number; fitness: number; fatigue: number; form: number };
export type TrainingStatus = "resting" | "fresh" | "steady" | "building" | "strained";

/** Every day of the range, starting from no fitness and no fatigue. */
export function fitnessByDay(
  loads: readonly { day: Day; trainingLoad: number }[],
  range: DayRange,
): FitnessDay[] {
  const loadsByDay = groupBy(loads, ({ day }) => day);
  let [fitness, fatigue] = [0, 0];
  return daysOf(range).map((day) => {
    const load = sumOf(loadsByDay.get(day) ?? [], ({ trainingLoad }) => trainingLoad);
    fitness += (load - fitness) / FITNESS_DAYS;
    fatigue += (load - fatigue) / FATIGUE_DAYS;
    return { day, load, fitness, fatigue, form: fitness - fatigue };
  });
}

export function trainingStatusOf({ fitness, form }: FitnessDay): TrainingStatus {
  if (fitness < MIN_ACTIVE_FITNESS) return "resting";
  if (form >= FRESH_FROM_FORM) return "fresh";
  if (form >= STEADY_FROM_FORM) return "steady";
  return form >= BUILDING_FROM_FORM ? "building" : "strained";
}
