import { daysOf, type DayRange } from "@stomp/rules/calendar";
import { monthsOfYear, stepPeriod, type Period } from "@stomp/rules/reports/periods";
import { entriesOn, totalsOf, type Entries, type Totals } from "@stomp/rules/reports/totals";
import type { Day } from "@stomp/rules/time";
import { listEntries } from "../../data/entries";
import { withKeptResults } from "../../data/keptResults";
import type { LocalDb } from "../../device/localDb";

export const REPORTED_KINDS = ["activity", "weight", "meal", "drink", "steps", "mood"];

/** A day of a week or a month, or a month of a year under its first day. */
export type ReportPart = { day: Day; totals: Totals };
export type Report = { period: Period; parts: ReportPart[]; partsBefore: ReportPart[] };

export async function readReport(db: LocalDb, period: Period): Promise<Report> {
  const readParts = period.kind === "year" ? readMonths : readDays;
  return {
    period,
    parts: await readParts(db, period),
    partsBefore: await readParts(db, stepPeriod(period, -1)),
  };
}

export async function readEveryDay(db: LocalDb, period: Period): Promise<ReportPart[]> {
  const ranges = period.kind === "year" ? monthsOfYear(period) : [period];
  return (await Promise.all(ranges.map((range) => readDays(db, range)))).flat();
}

async function readDays(db: LocalDb, range: DayRange): Promise<ReportPart[]> {
  const entries = await readEntries(db, range);
  return daysOf(range).map((day) => ({ day, totals: totalsOf(entriesOn(day, entries)) }));
}

async function readMonths(db: LocalDb, year: DayRange): Promise<ReportPart[]> {
  const parts: ReportPart[] = [];
  // A month at a time, so that a first look at the year holds up no other write for long.
  for (const month of monthsOfYear(year)) {
    const totals = await withKeptResults(db, (keep) =>
      keep("totals", month, async () => totalsOf(await readEntries(db, month))),
    );
    parts.push({ day: month.from, totals });
  }
  return parts;
}

async function readEntries(db: LocalDb, days: DayRange): Promise<Entries> {
  return {
    activities: await listEntries(db, "activity", days),
    weighIns: await listEntries(db, "weight", days),
    meals: await listEntries(db, "meal", days),
    drinks: await listEntries(db, "drink", days),
    stepCounts: await listEntries(db, "steps", days),
    moods: await listEntries(db, "mood", days),
  };
}
