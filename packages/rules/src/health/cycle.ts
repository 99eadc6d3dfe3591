import type { DayRange } from "../calendar";
import { addDays, daysBetween, type Day } from "../time";

export const FLOWS = ["none", "spotting", "light", "medium", "heavy"] as const;
export type Flow = (typeof FLOWS)[number];

export const CYCLE_HISTORY_DAYS = 180;
/** Days of flow this close together are one period, whether or not the days between were logged. */
const MAX_GAP_IN_PERIOD_DAYS = 7;
/** A longer cycle most likely holds a period that was not logged. */
const MAX_CYCLE_DAYS = 50;
const TYPICAL_CYCLE_DAYS = 28;
const TYPICAL_PERIOD_DAYS = 5;

export type CycleEstimate = {
  lastStart: Day;
  nextPeriod: DayRange;
  cycleDays: number;
  /** How many of the athlete's own cycles it rests on. With none, it assumes a typical one. */
  cycleCount: number;
};

export function isPeriodFlow(flow: Flow): boolean {
  return flow !== "none" && flow !== "spotting";
}

export function estimateCycle(entries: readonly { day: Day; flow: Flow }[]): CycleEstimate | null {
  const periods = periodsOf(entries.filter(({ flow }) => isPeriodFlow(flow)).map(({ day }) => day));
  const lastStart = periods.at(-1)?.from;
  if (!lastStart) return null;

  const earlier = periods.slice(0, -1);
  const cycleLengths = earlier
    .map(({ from }, index) => daysBetween(from, periods[index + 1]!.from))
    .filter((dayCount) => dayCount <= MAX_CYCLE_DAYS);
  const cycleDays = median(cycleLengths) ?? TYPICAL_CYCLE_DAYS;
  const periodDays =
    median(earlier.map(({ from, to }) => daysBetween(from, to) + 1)) ?? TYPICAL_PERIOD_DAYS;
  const from = addDays(lastStart, cycleDays);
  const nextPeriod = { from, to: addDays(from, periodDays - 1) };
  return { lastStart, nextPeriod, cycleDays, cycleCount: cycleLengths.length };
}

function periodsOf(flowDays: Day[]): DayRange[] {
  const periods: DayRange[] = [];
  for (const day of flowDays.sort()) {
    const last = periods.at(-1);
    if (last && daysBetween(last.to, day) <= MAX_GAP_IN_PERIOD_DAYS) last.to = day;
    else periods.push({ from: day, to: day });
  }
  return periods;
}

function median(dayCounts: number[]): number | null {
  if (dayCounts.length === 0) return null;
  const sorted = [...dayCounts].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return Math.round((sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2);
}
