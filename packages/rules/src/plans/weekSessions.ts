import { daysOf, weekdayOf } from "../calendar";
import { addDays, daysBetween, type Day } from "../time";
import { MIN_RUN_M, roundedDistanceM, type Rung, type RunRung } from "./ladder";
import type { PlannedSession, PlanRequest, PlanWeek, SessionKind } from "./plan";

/** A shorter run has no room for a warm-up, fast work and a cool-down. */
const MIN_FAST_SESSION_M = 5000;
const MIN_DAYS_FOR_TWO_FAST_SESSIONS = 5;
const MIN_DAYS_FROM_FAST_TO_RACE = 4;
const FAST_SESSION_SIZE = 1.15;
const BESIDE_LONG_RUN_SIZE = 0.7;
/** A week with a long run like this has strength left for one fast session only. */
const DRAINING_LONG_RUN_M = 26_000;
/** Those who run most days may jog on the eve of the race. The others rest. */
const RACE_EVE = { minDaysAWeek: 4, maxM: 3000 };

export type WeekOutline = PlanWeek & {
  rung: Rung;
  /** Against a full week on its rung. */
  size: number;
};

type RunningWeek = WeekOutline & { rung: RunRung };

function trainingDaysOf(week: PlanWeek, { weekdays, raceDay }: PlanRequest): Day[] {
  const lastDay = addDays(raceDay, weekdays.length >= RACE_EVE.minDaysAWeek ? -1 : -2);
  return daysOf(week).filter((day) => day <= lastDay && weekdays.includes(weekdayOf(day)));
}

export function sessionsOfWeek(week: WeekOutline, request: PlanRequest): PlannedSession[] {
  const { rung, size } = week;
  return trainingDaysOf(week, request).map((day) => {
    if (rung.kind === "walkRun")
      return { ...rung, day, distanceM: Math.round(rung.distanceM * size) };

    const kind = kindOn(day, { ...week, rung }, request);
    const sizedM = roundedDistanceM(
      size * fullDistanceM(kind, rung, daysAfterLongRun(weekdayOf(day), request)),
    );
    const distanceM = week.phase === "taper" ? Math.max(MIN_RUN_M, sizedM) : sizedM;
    const isRaceEve = daysBetween(day, request.raceDay) === 1;
    return { day, kind, distanceM: isRaceEve ? Math.min(distanceM, RACE_EVE.maxM) : distanceM };
  });
}

function kindOn(day: Day, week: RunningWeek, request: PlanRequest): SessionKind {
  const offset = daysAfterLongRun(weekdayOf(day), request);
  if (offset === 0) return week.to === request.raceDay ? "easy" : "long";

  const fastKind = fastKindsOf(week, request)[fastDayOffsets(request).indexOf(offset)];
  if (!fastKind || daysBetween(day, request.raceDay) < MIN_DAYS_FROM_FAST_TO_RACE) return "easy";
  return fullDistanceM(fastKind, week.rung, offset) >= MIN_FAST_SESSION_M ? fastKind : "easy";
}

function fastKindsOf(
  { number, phase, isLighter, rung }: RunningWeek,
  { weekdays }: PlanRequest,
): SessionKind[] {
  const hasRoomForTwo = weekdays.length >= MIN_DAYS_FOR_TWO_FAST_SESSIONS;
  if (isLighter) return [];
  if (phase === "base") return hasRoomForTwo ? ["tempo"] : [];
  if (hasRoomForTwo && phase !== "taper" && rung.longM < DRAINING_LONG_RUN_M)
    return ["intervals", "tempo"];
  return [number % 2 === 0 ? "intervals" : "tempo"];
}

/** Fast sessions keep a day clear of the long run and of each other. */
function fastDayOffsets(request: PlanRequest): number[] {
  const clear = request.weekdays
    .map((weekday) => daysAfterLongRun(weekday, request))
    .filter((offset) => offset > 0 && !isBesideLongRun(offset))
    .sort((a, b) => a - b);
  return clear.filter((offset) => offset !== clear[0]! + 1);
}

function fullDistanceM(kind: SessionKind, { longM, easyM }: RunRung, offset: number): number {
  if (kind === "long") return longM;
  if (kind !== "easy") return Math.min(longM, easyM * FAST_SESSION_SIZE);
  return isBesideLongRun(offset) ? Math.max(MIN_RUN_M, easyM * BESIDE_LONG_RUN_SIZE) : easyM;
}

/** The long run takes the last chosen day of the week. */
function daysAfterLongRun(weekday: number, { weekdays }: PlanRequest): number {
  return (weekday - Math.max(...weekdays) + 7) % 7;
}

function isBesideLongRun(offset: number): boolean {
  return offset === 1 || offset === 6;
}
