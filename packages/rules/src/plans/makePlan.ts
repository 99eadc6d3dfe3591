import { daysOf } from "../calendar";
import { addDays, type Day } from "../time";
import { GOALS } from "./goals";
import { ladderOf } from "./ladder";
import { MAX_PLAN_WEEKS, type PlanRequest, type Programme } from "./plan";
import { rungsOf, weeksBetween } from "./weeks";
import { sessionsOfWeek, type WeekOutline } from "./weekSessions";

const LIGHTER_WEEK_SIZE = 0.75;
/** Straight before the taper, so that the weeks step down evenly. */
const LAST_LIGHTER_WEEK_SIZE = 0.85;
const MIN_WEEKS_BEFORE_TAPER = 3;

/** Null where the goal cannot be reached by the race without growing too fast. */
export function makePlan(request: PlanRequest): Programme | null {
  const wholeWeeks = outlineOf(request);
  if (!wholeWeeks) return null;
  const first = wholeWeeks[0]!;
  const leadIn = { ...first, number: 0, from: request.startDay, to: addDays(first.from, -1) };
  const outline = sessionsOfWeek(leadIn, request).length > 0 ? [leadIn, ...wholeWeeks] : wholeWeeks;
  const training = outline.flatMap((week) => sessionsOfWeek(week, request));
  return {
    weeks: outline.map(({ number, from, to, phase, isLighter }) => ({
      number,
      from,
      to,
      phase,
      isLighter,
    })),
    sessions: [...training, { day: request.raceDay, kind: "race", distanceM: request.goalM }],
  };
}

/** Even a marathon from nothing fits in the longest plan, so there always is one. */
export function earliestRaceDay(request: Omit<PlanRequest, "raceDay">): Day {
  const days = daysOf({ from: request.startDay, to: latestRaceDay(request.startDay) });
  return days.find((raceDay) => outlineOf({ ...request, raceDay }))!;
}

export function latestRaceDay(startDay: Day): Day {
  return addDays(startDay, MAX_PLAN_WEEKS * 7 - 1);
}

function outlineOf(request: PlanRequest): WeekOutline[] | null {
  const { taper, longRunM } = GOALS[request.goalM];
  const weeks = weeksBetween(request.startDay, request.raceDay, taper.length);
  const trainingCount = weeks.length - taper.length;
  if (trainingCount < MIN_WEEKS_BEFORE_TAPER) return null;

  const rungs = rungsOf(weeks);
  const ladder = ladderOf(request, rungs.at(-1)! + 1);
  const peak = ladder.at(-1)!;
  if (peak.kind === "walkRun" || peak.longM < longRunM.required) return null;

  const lighterSizeAt = (index: number) =>
    index === trainingCount - 1 ? LAST_LIGHTER_WEEK_SIZE : LIGHTER_WEEK_SIZE;
  return weeks.map((week, index) => ({
    ...week,
    rung: ladder[rungs[index]!]!,
    size: taper[index - trainingCount] ?? (week.isLighter ? lighterSizeAt(index) : 1),
  }));
}
