import type { Db } from "@stomp/server/db/database";
import { PostgresAdapter, sql } from "kysely";

const POSTGRES_FUNCTION = `
  create function log_write() returns trigger language plpgsql as
  $$ begin insert into write_log values (tg_table_name); return null; end $$`;

const postgresTrigger = (table: string) => `
  create trigger log_write after insert or update or delete on "${table}"
  for each row execute function log_write()`;

const sqliteTriggers = (table: string) =>
  ["insert", "update", "delete"].map(
    (write) => `
    create trigger "log_${write}_${table}" after ${write} on "${table}"
    begin insert into write_log values ('${table}'); end`,
  );

/** The function that it returns names the tables with a committed write since its last call. */
export async function watchWrites(db: Db): Promise<() => Promise<string[]>> {
  const tables = (await db.introspection.getTables()).map(({ name }) => name);
  const triggers =
    db.getExecutor().adapter instanceof PostgresAdapter
      ? [POSTGRES_FUNCTION, ...tables.map(postgresTrigger)]
      : tables.flatMap(sqliteTriggers);
  for (const statement of ["create table write_log (name text)", ...triggers])
    await sql.raw(statement).execute(db);

  return async () => {
    const { rows } = await sql<{ name: string }>`delete from write_log returning name`.execute(db);
    return [...new Set(rows.map(({ name }) => name))];
  };
}
