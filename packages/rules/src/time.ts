export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date as YYYY-MM-DD. These sort and compare as text. */
export type Day = string;

export interface Clock {
  nowMs(): number;
}

/** Whole UTC days since 1970. */
export function utcDayNumber(atMs: number): number {
  return Math.floor(atMs / DAY_MS);
}

export function utcDay(atMs: number): Day {
  return new Date(atMs).toISOString().slice(0, 10);
}

export function addDays(day: Day, count: number): Day {
  return utcDay(Date.parse(day) + count * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function mondayOf(day: Day): Day {
  const daysSinceMonday = (new Date(day).getUTCDay() + 6) % 7;
  return addDays(day, -daysSinceMonday);
}

// Building a formatter costs far more than using one.
const dayFormatters = new Map<string, Intl.DateTimeFormat>();

export function dayInZone(atMs: number, timeZone: string): Day {
  let formatter = dayFormatters.get(timeZone);
  if (!formatter) {
    const fields = { year: "numeric", month: "2-digit", day: "2-digit" } as const;
    formatter = new Intl.DateTimeFormat("en-US", { timeZone, ...fields });
    dayFormatters.set(timeZone, formatter);
  }
  const [month, day, year] = formatter.format(atMs).split("/");
  return `${year}-${month}-${day}`;
}

export function isTimeZone(name: string): boolean {
  if (dayFormatters.has(name)) return true;
  try {
    new Intl.DateTimeFormat("en-US", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
