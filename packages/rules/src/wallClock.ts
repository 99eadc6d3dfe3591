import { DAY_MS, dayInZone, MINUTE_MS, type Day } from "./time";

export const MINUTES_PER_DAY = 24 * 60;

/** What a calendar and a clock on the wall say, in no particular zone. */
export type WallClock = { day: Day; minuteOfDay: number };

// Building a formatter costs far more than using one.
const timeFormatters = new Map<string, Intl.DateTimeFormat>();

export function wallClockAt(atMs: number, timeZone: string): WallClock {
  let formatter = timeFormatters.get(timeZone);
  if (!formatter) {
    const fields = { hour: "2-digit", minute: "2-digit", hour12: false } as const;
    formatter = new Intl.DateTimeFormat("en-GB", { timeZone, ...fields });
    timeFormatters.set(timeZone, formatter);
  }
  const [hour = 0, minute = 0] = formatter.format(atMs).split(":").map(Number);
  // Some engines write the hour after midnight as 24.
  return { day: dayInZone(atMs, timeZone), minuteOfDay: (hour % 24) * 60 + minute };
}

/** A time that a clock change repeats is its first occurrence. One that it skips moves forward with the clock. */
export function instantOf(wallClock: WallClock, timeZone: string): number {
  const wallMs = asUtcMs(wallClock);
  const offsetMsAt = (atMs: number) => asUtcMs(wallClockAt(atMs, timeZone)) - atMs;
  const beforeChange = wallMs - offsetMsAt(wallMs - DAY_MS);
  const afterChange = wallMs - offsetMsAt(wallMs + DAY_MS);
  const showsIt = (atMs: number) => atMs + offsetMsAt(atMs) === wallMs;
  return [beforeChange, afterChange].find(showsIt) ?? beforeChange;
}

function asUtcMs({ day, minuteOfDay }: WallClock): number {
  return Date.parse(day) + minuteOfDay * MINUTE_MS;
}
