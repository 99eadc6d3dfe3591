import { PostgresAdapter, sql } from "kysely";
import type { AnyColumn, ExpressionBuilder, Insertable, StringReference } from "kysely";
import type { Db, Tables } from "./database";

// Here a list is one parameter. So it has no limit, and its statement is the same for any length.

/** The condition that a column has one of the values. */
export function isAnyOf<Table extends keyof Tables>(
  db: Db,
  column: NoInfer<StringReference<Tables, Table>>,
  values: readonly (string | number)[],
) {
  return ({ ref }: ExpressionBuilder<Tables, Table>) =>
    isPostgres(db)
      ? sql<boolean>`${ref(column)} = any(${values})`
      : sql<boolean>`${ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** A table of ranges, with the columns `first` and `last`. */
export function rangesTable(db: Db, ranges: readonly { first: number; last: number }[]) {
  const json = JSON.stringify(ranges);
  return isPostgres(db)
    ? sql`(select * from json_to_recordset(${json}) as range ("first" bigint, "last" bigint))`
    : sql`(select value ->> 'first' as "first", value ->> 'last' as "last" from jsonb_each(${json}))`;
}

/** Starts the insert of one row or more. They have the same columns, and none of bytes. */
export function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
) {
  const columns = Object.keys(rows[0]!) as AnyColumn<Tables, Table>[];
  const json = JSON.stringify(rows);
  const each = (write: (column: string) => string) => sql.raw(columns.map(write).join(", "));
  // Without a `where`, SQLite would take an `on conflict` for the condition of a join.
  const select = isPostgres(db)
    ? sql`select ${each((name) => `"${name}"`)} from json_populate_recordset(null::${sql.table(table)}, ${json})`
    : sql`select ${each((name) => `value ->> '${name}'`)} from jsonb_each(${json}) where true`;
  return db.insertInto(table).columns(columns).expression(select);
}

function isPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}
