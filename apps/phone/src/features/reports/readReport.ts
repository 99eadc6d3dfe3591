import { daysOf, type DayRange } from "@stomp/rules/calendar";
import { monthsOfYear, stepPeriod, type Period } from "@stomp/rules/reports/periods";
import { entriesOn, totalsOf, type Entries, type Totals } from "@stomp/rules/reports/totals";
import type { Day } from "@stomp/rules/time";
import { listEntries } from "../../data/entries";
import type { Migrations } from "../../data/migrate";
import type { LocalDb } from "../../device/localDb";

export const REPORTED_KINDS = ["activity", "weight", "meal", "drink", "steps", "mood"];

// A month's totals are kept until one of its records changes, so a year is twelve rows to read.
export const reportMigrations: Migrations = {
  "reports-1": [
    "CREATE TABLE monthTotals (firstDay TEXT PRIMARY KEY, json TEXT NOT NULL)",
    // Records are edited by replacing them, which fires no delete trigger and may change their day.
    `CREATE TRIGGER dropTotalsOnSave BEFORE INSERT ON record BEGIN
       DELETE FROM monthTotals WHERE firstDay IN (
         date(new.day, 'start of month'),
         (SELECT date(day, 'start of month') FROM record WHERE kind = new.kind AND id = new.id));
     END`,
    `CREATE TRIGGER dropTotalsOnDelete AFTER DELETE ON record BEGIN
       DELETE FROM monthTotals WHERE firstDay = date(old.day, 'start of month');
     END`,
  ],
};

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
  // In one transaction, so that no record can change between adding up a month and keeping the sum.
  await db.transaction(async (sql) => {
    for (const month of monthsOfYear(year)) {
      const [kept] = await sql.run<{ json: string }>(
        "SELECT json FROM monthTotals WHERE firstDay = ?",
        [month.from],
      );
      const totals = kept ? JSON.parse(kept.json) : totalsOf(await readEntries(db, month));
      if (!kept)
        await sql.run("INSERT INTO monthTotals VALUES (?, ?)", [
          month.from,
          JSON.stringify(totals),
        ]);
      parts.push({ day: month.from, totals });
    }
  });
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
