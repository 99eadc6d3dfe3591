import type { LocalDb } from "../device/localDb";
import { KEPT_RESULT_SCHEMA } from "./keptResults";

/** Statements by a name that is unique in the app. Once shipped, never edit one: add another. */
export type Migrations = Record<string, string[]>;

export const dataMigrations: Migrations = {
  "data-1": [
    `CREATE TABLE record (kind TEXT NOT NULL, id TEXT NOT NULL, day TEXT, body TEXT NOT NULL, PRIMARY KEY (kind, id))`,
    `CREATE INDEX recordByDay ON record (kind, day)`,
    `CREATE TABLE outbox (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      kind TEXT NOT NULL, id TEXT NOT NULL, editedAtMs INTEGER NOT NULL, refusal TEXT,
      UNIQUE (kind, id))`,
    `CREATE TABLE localValue (name TEXT PRIMARY KEY, json TEXT NOT NULL)`,
  ],
  "data-2": KEPT_RESULT_SCHEMA,
  "data-3": ["ALTER TABLE outbox ADD COLUMN refusalCode TEXT"],
};

export function migrate(db: LocalDb, migrations: Migrations): Promise<void> {
  return db.transaction(async (sql) => {
    await sql.run("CREATE TABLE IF NOT EXISTS migration (name TEXT PRIMARY KEY)");
    const applied = await sql.run<{ name: string }>("SELECT name FROM migration");
    for (const [name, statements] of Object.entries(migrations)) {
      if (applied.some((row) => row.name === name)) continue;
      for (const statement of statements) await sql.run(statement);
      await sql.run("INSERT INTO migration VALUES (?)", [name]);
    }
  });
}
