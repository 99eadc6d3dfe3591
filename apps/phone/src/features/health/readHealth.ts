import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import { physiologyOn } from "@stomp/rules/activities/body";
import { lastDays, type DayRange } from "@stomp/rules/calendar";
import { FITNESS_WARM_UP_DAYS, fitnessByDay, type FitnessDay } from "@stomp/rules/health/fitness";
import { movementByDay, type MovementDay } from "@stomp/rules/health/movement";
import type { WeightGoal } from "@stomp/rules/health/weightGoal";
import {
  TREND_REACH_DAYS,
  weeklyRateKg,
  weightTrend,
  type TrendPoint,
} from "@stomp/rules/health/weightTrend";
import { addDays, type Day } from "@stomp/rules/time";
import { listEntries } from "../../data/entries";
import { findRecord, listRecords } from "../../data/records";
import type { LocalDb } from "../../device/localDb";

const SUMMARY_DAYS = 28;

export type WeightSummary = {
  latest: TrendPoint;
  /** The four weeks up to the latest weigh-in. */
  points: TrendPoint[];
  rateKg: number | null;
  goal: WeightGoal | null;
};

/** Null before the first weigh-in. */
export async function readWeightSummary(db: LocalDb, today: Day): Promise<WeightSummary | null> {
  const [last] = await listRecords(db, "weight", { limit: 1 });
  if (!last) return null;
  const points = await readWeightTrend(db, lastDays(SUMMARY_DAYS, last.body.day));
  const latest = points.at(-1);
  const goal = (await findRecord(db, "weightGoal", SOLE_ID))?.body ?? null;
  return latest ? { latest, points, rateKg: weeklyRateKg(points, today), goal } : null;
}

export async function readWeightTrend(db: LocalDb, { from, to }: DayRange): Promise<TrendPoint[]> {
  const weighIns = await listEntries(db, "weight", {
    from: addDays(from, -TREND_REACH_DAYS),
    to,
  });
  return weightTrend(weighIns).filter(({ day }) => day >= from);
}

export async function readFitness(db: LocalDb, { from, to }: DayRange): Promise<FitnessDay[]> {
  const withWarmUp = { from: addDays(from, -FITNESS_WARM_UP_DAYS), to };
  const days = fitnessByDay(await listCountedActivities(db, withWarmUp), withWarmUp);
  return days.filter(({ day }) => day >= from);
}

export async function readMovement(db: LocalDb, days: DayRange): Promise<MovementDay[]> {
  const [weighIn] = await listRecords(db, "weight", { limit: 1 });
  const logged = {
    stepCounts: await listEntries(db, "steps", days),
    activities: await listCountedActivities(db, days),
    weightKg: physiologyOn(days.to, null, weighIn?.body.kg ?? null).weightKg,
  };
  return movementByDay(logged, days);
}

async function listCountedActivities(db: LocalDb, days: DayRange) {
  return (await listEntries(db, "activity", days)).filter(({ status }) => status === "saved");
}
