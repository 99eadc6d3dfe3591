import { isInRange, lastDays } from "../calendar";
import { sumOf } from "../lists";
import { addDays, daysBetween, type Day } from "../time";
import { GOALS } from "./goals";
import type { CalendarSession } from "./marks";
import { paceRangeOf } from "./paces";
import type { GoalM } from "./plan";
import { trainingTotalsOf, type Training } from "./recentRunning";

/** How far back any card looks. */
export const INSIGHT_DAYS = 42;
const LOAD_JUMP = { ratio: 1.5, usualWeeks: 3 };
const EASY_RUNS = { days: 14, minFastCount: 2 };
const PACE_TREND = { days: 14, minRunCount: 3, minChange: 0.02 };
const READINESS = { daysToRace: 21, minDoneShare: 0.75 };
const REPEATED_PAIN_COUNT = 2;

type RepeatedPain = { kind: "repeatedPain"; painCount: number };

export type Insight =
  | RepeatedPain
  | { kind: "loadJump"; weekLoad: number; usualLoad: number }
  | { kind: "easyTooFast"; speedMps: number; limitMps: number }
  | { kind: "ready" | "notReady"; doneShare: number; longestM: number; requiredM: number }
  | { kind: "faster" | "slower"; speedMps: number; earlierMps: number };

type PlanSoFar = { goalM: GoalM; raceDay: Day; vdot: number | null; sessions: CalendarSession[] };

/** The most pressing first. */
export function insightsOf(
  activities: readonly Training[],
  plan: PlanSoFar | null,
  today: Day,
): Insight[] {
  return [
    plan && repeatedPainOf(plan.sessions),
    loadJump(activities, today),
    plan && easyTooFast(plan, today),
    plan && readiness(plan, activities, today),
    paceTrend(activities, today),
  ].filter((insight) => insight !== null);
}

export function repeatedPainOf(sessions: readonly CalendarSession[]): RepeatedPain | null {
  const painCount = sessions.filter(({ status }) => status === "pain").length;
  return painCount >= REPEATED_PAIN_COUNT ? { kind: "repeatedPain", painCount } : null;
}

function loadJump(activities: readonly Training[], today: Day): Insight | null {
  const { ratio, usualWeeks } = LOAD_JUMP;
  const weekLoad = trainingTotalsOf(activities, lastDays(7, today)).trainingLoad;
  const before = trainingTotalsOf(activities, lastDays(7 * usualWeeks, addDays(today, -7)));
  const usualLoad = Math.round(before.trainingLoad / usualWeeks);
  return usualLoad > 0 && weekLoad >= usualLoad * ratio
    ? { kind: "loadJump", weekLoad, usualLoad }
    : null;
}

function easyTooFast({ sessions, vdot }: PlanSoFar, today: Day): Insight | null {
  if (vdot === null) return null;
  const limitMps = paceRangeOf(vdot, "easy").fastMps;
  const fastRuns = sessions
    .filter(
      ({ kind, day }) =>
        (kind === "easy" || kind === "long") && isInRange(day, lastDays(EASY_RUNS.days, today)),
    )
    .flatMap(({ run }) => (run && run.distanceM / run.movingS > limitMps ? run : []));
  if (fastRuns.length < EASY_RUNS.minFastCount) return null;
  const speedMps = sumOf(fastRuns, (run) => run.distanceM) / sumOf(fastRuns, (run) => run.movingS);
  return { kind: "easyTooFast", speedMps, limitMps };
}

function readiness(
  { goalM, raceDay, sessions }: PlanSoFar,
  activities: readonly Training[],
  today: Day,
): Insight | null {
  const due = sessions.filter(({ day, movedTo }) => day < today && !movedTo);
  if (due.length === 0 || today > raceDay || daysBetween(today, raceDay) > READINESS.daysToRace)
    return null;

  const done = due.filter(({ status, run }) => status === "done" || run);
  const days = lastDays(INSIGHT_DAYS, today);
  const tickedOff = done.filter(({ day, run }) => !run && isInRange(day, days));
  const longestM = Math.max(
    trainingTotalsOf(activities, days).longestM,
    ...tickedOff.map(({ distanceM }) => distanceM),
  );
  const doneShare = done.length / due.length;
  const requiredM = GOALS[goalM].longRunM.required;
  const isReady = doneShare >= READINESS.minDoneShare && longestM >= requiredM;
  // A short taper leaves the longest run still ahead, and then it is too early to say.
  const isLongestAhead =
    longestM < requiredM &&
    sessions.some(
      ({ day, kind, distanceM }) => day >= today && kind === "long" && distanceM >= requiredM,
    );
  if (isLongestAhead && doneShare >= READINESS.minDoneShare) return null;
  return { kind: isReady ? "ready" : "notReady", doneShare, longestM, requiredM };
}

function paceTrend(activities: readonly Training[], today: Day): Insight | null {
  const { days, minRunCount, minChange } = PACE_TREND;
  const recent = trainingTotalsOf(activities, lastDays(days, today));
  const earlier = trainingTotalsOf(activities, lastDays(days, addDays(today, -days)));
  if (Math.min(recent.runCount, earlier.runCount) < minRunCount) return null;

  const speedMps = recent.distanceM / recent.movingS;
  const earlierMps = earlier.distanceM / earlier.movingS;
  const kind = speedMps > earlierMps ? "faster" : "slower";
  return Math.abs(speedMps / earlierMps - 1) >= minChange ? { kind, speedMps, earlierMps } : null;
}
