import { MILE_M, type BestEffort } from "../activities/bestEfforts";
import { isRun, type Source, type Sport } from "../activities/sport";
import type { ActivityStatus } from "../activities/summary";
import { isInRange, lastDays, type DayRange } from "../calendar";
import { sumOf } from "../lists";
import { isCompetitive } from "../progress/effort";
import type { Day } from "../time";
import { predictedTimeS, vdotOf } from "./paces";

/** A run of these weeks is still under 30 days old at the plan's first long run. */
const PRESENT_WEEKS = 3;
export const RECENT_RESULT_DAYS = 56;
/** From 14 to 45 minutes, by the half minute. */
export const FIVE_KILOMETRE_TIMES_S = Array.from(
  { length: 63 },
  (_, index) => 14 * 60 + 30 * index,
);

/** Below this an effort was mostly walked, and the formulas give no running pace. */
const MIN_RUNNING_VDOT = 18;

/** What plans and insights need to know of an activity. */
export type Training = {
  id: string;
  day: Day;
  sport: Sport;
  source: Source;
  status: ActivityStatus;
  distanceM: number;
  movingS: number;
  trainingLoad: number;
  bestEfforts: BestEffort[];
};

export type TrainingTotals = {
  runCount: number;
  distanceM: number;
  movingS: number;
  longestM: number;
  trainingLoad: number;
};

/** The load is that of every sport; the rest counts runs alone. */
export function trainingTotalsOf(activities: readonly Training[], days: DayRange): TrainingTotals {
  const counted = activities.filter(
    ({ day, status }) => status === "saved" && isInRange(day, days),
  );
  const runs = counted.filter(({ sport }) => isRun(sport));
  return {
    runCount: runs.length,
    distanceM: sumOf(runs, (run) => run.distanceM),
    movingS: sumOf(runs, (run) => (run.distanceM > 0 ? run.movingS : 0)),
    longestM: Math.max(0, ...runs.map((run) => run.distanceM)),
    trainingLoad: Math.round(sumOf(counted, (activity) => activity.trainingLoad)),
  };
}

export function presentRunningOf(
  activities: readonly Training[],
  today: Day,
): { longestM: number; weeklyM: number; fiveKilometreS: number | null } {
  const { longestM, distanceM } = trainingTotalsOf(activities, lastDays(PRESENT_WEEKS * 7, today));
  const vdot = currentVdotOf(activities, today, null);
  const predictedS = vdot === null ? Infinity : predictedTimeS(vdot, 5000);
  return {
    longestM: toWholeHundredsM(longestM),
    weeklyM: toWholeHundredsM(distanceM / PRESENT_WEEKS),
    fiveKilometreS: FIVE_KILOMETRE_TIMES_S.find((timeS) => timeS >= predictedS) ?? null,
  };
}

/** The best of a stated 5 km time and the recent outdoor efforts of a mile or more. */
export function currentVdotOf(
  activities: readonly Training[],
  today: Day,
  fiveKilometreS: number | null,
): number | null {
  const days = lastDays(RECENT_RESULT_DAYS, today);
  const efforts = activities
    .filter(
      (activity) =>
        activity.sport === "run" && isCompetitive(activity) && isInRange(activity.day, days),
    )
    .flatMap(({ bestEfforts }) => bestEfforts.filter(({ distanceM }) => distanceM >= MILE_M));
  if (fiveKilometreS !== null) efforts.push({ distanceM: 5000, timeS: fiveKilometreS });
  const vdot = Math.max(...efforts.map(vdotOf));
  return vdot >= MIN_RUNNING_VDOT ? vdot : null;
}

function toWholeHundredsM(metres: number): number {
  return Math.floor(metres / 100) * 100;
}
