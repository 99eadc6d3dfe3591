import { isRun, type Sport } from "../activities/sport";
import type { ActivityStatus } from "../activities/summary";
import { stepsByDay, type StepCount } from "../health/steps";
import type { WeightReading } from "../health/weightTrend";
import { sumOf } from "../lists";
import { nutrientsOfMeals, type Nutrients } from "../nutrition/nutrients";
import type { Day } from "../time";

export const TRAINING_METRICS = ["distanceM", "movingS", "runSpeedMps", "load", "cells"] as const;
export const BODY_METRICS = ["weightKg", "foodKcal", "waterMl", "steps", "mood"] as const;
export const METRICS = [...TRAINING_METRICS, ...BODY_METRICS] as const;
export type Metric = (typeof METRICS)[number];

/** The other metrics are averages. */
const SUMMED_METRICS: readonly Metric[] = ["distanceM", "movingS", "load", "cells"];

type ReportedActivity = {
  day: Day;
  sport: Sport;
  status: ActivityStatus;
  distanceM: number;
  movingS: number;
  trainingLoad: number;
  cells: { captured: number };
};

export type Entries = {
  activities: ReportedActivity[];
  weighIns: WeightReading[];
  meals: { day: Day; items: Nutrients[] }[];
  drinks: { day: Day; ml: number }[];
  stepCounts: StepCount[];
  moods: { day: Day; mood: number }[];
};

/** Each metric keeps its sum and its divisor apart, so that months add up to a year exactly. */
export type Totals = Record<Metric, { sum: number; count: number }>;

export function totalsOf({
  activities,
  weighIns,
  meals,
  drinks,
  stepCounts,
  moods,
}: Entries): Totals {
  const counted = activities.filter(({ status }) => status === "saved");
  const runs = counted.filter(({ sport, distanceM }) => isRun(sport) && distanceM > 0);
  const itemised = meals.filter(({ items }) => items.length > 0);
  return {
    distanceM: tally(counted, ({ distanceM }) => distanceM),
    movingS: tally(counted, ({ movingS }) => movingS),
    runSpeedMps: {
      sum: sumOf(runs, ({ distanceM }) => distanceM),
      count: sumOf(runs, ({ movingS }) => movingS),
    },
    load: tally(counted, ({ trainingLoad }) => trainingLoad),
    cells: tally(counted, ({ cells }) => cells.captured),
    weightKg: tally(weighIns, ({ kg }) => kg),
    foodKcal: { sum: nutrientsOfMeals(itemised).kcal, count: countDays(itemised) },
    waterMl: { sum: sumOf(drinks, ({ ml }) => ml), count: countDays(drinks) },
    steps: tally([...stepsByDay(stepCounts).values()], (steps) => steps),
    mood: tally(moods, ({ mood }) => mood),
  };
}

/** The metric over all the parts, or null where nothing was logged. Days without entries lower no average. */
export function valueOf(metric: Metric, parts: readonly Totals[]): number | null {
  const sum = sumOf(parts, (totals) => totals[metric].sum);
  const count = sumOf(parts, (totals) => totals[metric].count);
  if (count === 0) return null;
  return SUMMED_METRICS.includes(metric) ? sum : sum / count;
}

export function entriesOn(wanted: Day, entries: Entries): Entries {
  const isOnDay = ({ day }: { day: Day }) => day === wanted;
  return {
    activities: entries.activities.filter(isOnDay),
    weighIns: entries.weighIns.filter(isOnDay),
    meals: entries.meals.filter(isOnDay),
    drinks: entries.drinks.filter(isOnDay),
    stepCounts: entries.stepCounts.filter(isOnDay),
    moods: entries.moods.filter(isOnDay),
  };
}

function tally<Item>(items: Item[], amountOf: (item: Item) => number) {
  return { sum: sumOf(items, amountOf), count: items.length };
}

function countDays(entries: { day: Day }[]): number {
  return new Set(entries.map(({ day }) => day)).size;
}
