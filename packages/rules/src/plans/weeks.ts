import { addDays, daysBetween, type Day } from "../time";
import type { Phase, PlanWeek } from "./plan";

const LIGHTER_EVERY_WEEKS = 4;
/** How far through the weeks before the taper each phase begins. */
const BUILD_FROM = 0.3;
const PEAK_FROM = 0.75;

/** The whole weeks that fit, the last of them ending with the race. */
export function weeksBetween(startDay: Day, raceDay: Day, taperCount: number): PlanWeek[] {
  const count = Math.max(0, Math.floor((daysBetween(startDay, raceDay) + 1) / 7));
  const trainingCount = count - taperCount;
  return Array.from({ length: count }, (_, index) => {
    const number = index + 1;
    const to = addDays(raceDay, -7 * (count - number));
    const phase = index < trainingCount ? phaseAt(index / trainingCount) : "taper";
    const isLighter = phase !== "taper" && number % LIGHTER_EVERY_WEEKS === 0;
    return { number, from: addDays(to, -6), to, phase, isLighter };
  });
}

/** The rung of the ladder that each week stands on. Lighter weeks and the taper climb none. */
export function rungsOf(weeks: readonly PlanWeek[]): number[] {
  let rung = -1;
  return weeks.map(({ phase, isLighter }) => (phase === "taper" || isLighter ? rung : ++rung));
}

function phaseAt(fraction: number): Phase {
  if (fraction >= PEAK_FROM) return "peak";
  return fraction >= BUILD_FROM ? "build" : "base";
}
