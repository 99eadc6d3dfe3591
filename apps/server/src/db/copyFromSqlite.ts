import { sql } from "kysely";
import type { Db, Tables } from "./database";

/** Few enough that a batch of long tracks fits in memory. */
const BATCH_ROWS = 200;

type TableName = keyof Tables;

/** Copies every row as of one moment, all or nothing. Gives the number of rows. */
export function copyFromSqlite(source: Db, target: Db): Promise<number> {
  return source.transaction().execute((source) =>
    target.transaction().execute(async (target) => {
      // A server that has been tried on the empty database leaves its jobs' schedule behind.
      await target.deleteFrom("job").execute();
      let rowCount = 0;
      for (const table of await listTablesParentsFirst(source))
        rowCount += await copyTable(source, target, table);
      return rowCount;
    }),
  );
}

async function copyTable(source: Db, target: Db, table: TableName): Promise<number> {
  let [rowCount, lastRowId] = [0, Number.MIN_SAFE_INTEGER];
  for (;;) {
    const { rows } = await sql<{ rowId: number }>`
      select rowid as "rowId", * from ${sql.table(table)}
      where rowid > ${lastRowId} order by rowid limit ${BATCH_ROWS}`.execute(source);
    if (rows.length === 0) return rowCount;
    await target
      .insertInto(table)
      .values(rows.map(({ rowId, ...columns }) => columns))
      .execute();
    rowCount += rows.length;
    lastRowId = rows.at(-1)!.rowId;
  }
}

async function listTablesParentsFirst(source: Db): Promise<TableName[]> {
  const ordered: TableName[] = [];
  const visited = new Set<TableName>();
  async function visit(table: TableName): Promise<void> {
    if (visited.has(table)) return;
    visited.add(table);
    const { rows } = await sql<{
      table: TableName;
    }>`select "table" from pragma_foreign_key_list(${table})`.execute(source);
    for (const parent of rows) await visit(parent.table);
    ordered.push(table);
  }
  for (const { name } of await source.introspection.getTables()) await visit(name as TableName);
  return ordered;
}
