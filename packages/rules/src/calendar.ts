import { addDays, daysBetween, mondayOf, utcDay, type Day } from "./time";

/** Both ends are inside. */
export type DayRange = { from: Day; to: Day };

export function daysOf({ from, to }: DayRange): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function isInRange(day: Day, { from, to }: DayRange): boolean {
  return day >= from && day <= to;
}

export function lastDays(count: number, today: Day): DayRange {
  return { from: addDays(today, 1 - count), to: today };
}

/** Monday is 0. */
export function weekdayOf(day: Day): number {
  return daysBetween(mondayOf(day), day);
}

export function weekOf(day: Day): DayRange {
  const from = mondayOf(day);
  return { from, to: addDays(from, 6) };
}

/** The first day of the month that lies `count` months from this day's. */
export function firstOfMonth(day: Day, count = 0): Day {
  const date = new Date(day);
  return utcDay(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + count, 1));
}

export function monthOf(day: Day): DayRange {
  return { from: firstOfMonth(day), to: addDays(firstOfMonth(day, 1), -1) };
}
