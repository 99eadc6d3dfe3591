import { daysOf, isInRange, weekdayOf, type DayRange } from "../calendar";
import { addDays, dayInZone, type Day } from "../time";
import { instantOf, MINUTES_PER_DAY } from "../wallClock";

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Once on `day`, or from `day` on each of the weekdays, of which Monday is 0. */
export type Recurrence = { day: Day; weekdays: readonly number[] };

/** A time on the clock, every day or on one weekday. */
export type RepeatingTime = { minuteOfDay: number; weekday?: number };

export function occurrencesIn({ day: firstDay, weekdays }: Recurrence, range: DayRange): Day[] {
  if (weekdays.length === 0) return isInRange(firstDay, range) ? [firstDay] : [];
  return daysOf(range).filter((day) => day >= firstDay && weekdays.includes(weekdayOf(day)));
}

export function nextInstantOf(
  { minuteOfDay, weekday }: RepeatingTime,
  nowMs: number,
  timeZone: string,
): number {
  for (let day = dayInZone(nowMs, timeZone); ; day = addDays(day, 1)) {
    if (weekday !== undefined && weekdayOf(day) !== weekday) continue;
    const atMs = instantOf({ day, minuteOfDay }, timeZone);
    if (atMs > nowMs) return atMs;
  }
}

/** The result may fall on the weekday before. */
export function minutesBefore(
  { weekday, minuteOfDay }: Required<RepeatingTime>,
  minuteCount: number,
): RepeatingTime {
  const minuteOfWeek =
    (weekday * MINUTES_PER_DAY + minuteOfDay - minuteCount + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
  return {
    weekday: Math.floor(minuteOfWeek / MINUTES_PER_DAY),
    minuteOfDay: minuteOfWeek % MINUTES_PER_DAY,
  };
}

/** An end before the start lies in the next day, as on a night shift. */
export function timesBetween(span: {
  fromMinute: number;
  untilMinute: number;
  everyHours: number;
}): RepeatingTime[] {
  const stepMin = span.everyHours * 60;
  const lengthMin = (span.untilMinute - span.fromMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return Array.from({ length: Math.floor(lengthMin / stepMin) + 1 }, (_, index) => ({
    minuteOfDay: (span.fromMinute + index * stepMin) % MINUTES_PER_DAY,
  }));
}
