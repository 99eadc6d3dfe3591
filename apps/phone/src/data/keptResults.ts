import { firstOfMonth, type DayRange } from "@stomp/rules/calendar";
import { addDays, type Day } from "@stomp/rules/time";
import type { LocalDb, Sql } from "../device/localDb";

/** Works a JSON value out from the records of these days, and keeps it until one of them changes. */
export type Keep = <Result>(
  name: string,
  days: DayRange,
  workOut: () => Promise<Result>,
) => Promise<Result>;

export const KEPT_RESULT_SCHEMA = [
  `CREATE TABLE keptResult (
    toDay TEXT NOT NULL, fromDay TEXT NOT NULL, name TEXT NOT NULL, json TEXT NOT NULL,
    PRIMARY KEY (toDay, fromDay, name))`,
  // Records are edited by replacing them, which fires no delete trigger and may change their day.
  `CREATE TRIGGER dropResultsOnSave BEFORE INSERT ON record BEGIN
     DELETE FROM keptResult WHERE new.day BETWEEN fromDay AND toDay;
     DELETE FROM keptResult
     WHERE (SELECT day FROM record WHERE kind = new.kind AND id = new.id) BETWEEN fromDay AND toDay;
   END`,
  `CREATE TRIGGER dropResultsOnDelete AFTER DELETE ON record BEGIN
     DELETE FROM keptResult WHERE old.day BETWEEN fromDay AND toDay;
   END`,
];

/** Reads in a transaction, so that no record can change between working a result out and keeping it. */
export async function withKeptResults<Result>(
  db: LocalDb,
  read: (keep: Keep) => Promise<Result>,
): Promise<Result> {
  let result!: Result;
  await db.transaction(async (sql) => {
    result = await read(keepIn(sql));
  });
  return result;
}

/** Every day before this day's month. */
export function monthsBefore(day: Day): DayRange {
  return { from: "0000-01-01", to: addDays(firstOfMonth(day), -1) };
}

function keepIn(sql: Sql): Keep {
  return async (name, { from, to }, workOut) => {
    const [kept] = await sql.run<{ json: string }>(
      "SELECT json FROM keptResult WHERE toDay = ? AND fromDay = ? AND name = ?",
      [to, from, name],
    );
    if (kept) return JSON.parse(kept.json);
    const result = await workOut();
    await sql.run("INSERT INTO keptResult VALUES (?, ?, ?, ?)", [
      to,
      from,
      name,
      JSON.stringify(result),
    ]);
    return result;
  };
}
