import type { LocalDb, Sql } from "../device/localDb";

/** A small value of one account that stays on this phone. */
export type LocalValue<Value> = {
  name: string;
  read(db: LocalDb): Promise<Value>;
  write(sql: Sql, value: Value): Promise<unknown>;
};

export function defineLocalValue<Value>(name: string, defaultValue: Value): LocalValue<Value> {
  return {
    name,
    async read(db) {
      const [row] = await db.read<{ json: string }>("SELECT json FROM localValue WHERE name = ?", [
        name,
      ]);
      return row ? JSON.parse(row.json) : defaultValue;
    },
    write: (sql, value) =>
      sql.run("INSERT OR REPLACE INTO localValue VALUES (?, ?)", [name, JSON.stringify(value)]),
  };
}
