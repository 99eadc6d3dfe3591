import { HALF_MARATHON_M, MARATHON_M } from "../activities/bestEfforts";
import type { Day } from "../time";

export const GOALS_M = [5000, 10_000, HALF_MARATHON_M, MARATHON_M] as const;
export type GoalM = (typeof GOALS_M)[number];

export const DAYS_A_WEEK = { min: 2, max: 6 };
export const MAX_PLAN_WEEKS = 52;

export const SESSION_KINDS = ["walkRun", "easy", "long", "tempo", "intervals", "race"] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];

export const PHASES = ["base", "build", "peak", "taper"] as const;
export type Phase = (typeof PHASES)[number];

export type PlanRequest = {
  goalM: GoalM;
  startDay: Day;
  raceDay: Day;
  /** Monday is 0. */
  weekdays: number[];
  /** What the athlete runs now. */
  longestM: number;
  weeklyM: number;
};

export type PlannedSession = {
  day: Day;
  kind: SessionKind;
  /** Of a walk-run, only the running. */
  distanceM: number;
  /** How many runs a walk-run has. */
  repeats?: number;
};

/** Weeks are counted back from the race, and the days left over before the first are week 0. */
export type PlanWeek = { number: number; from: Day; to: Day; phase: Phase; isLighter: boolean };

export type Programme = { weeks: PlanWeek[]; sessions: PlannedSession[] };

export function isHard(kind: SessionKind): boolean {
  return kind !== "easy" && kind !== "walkRun";
}
