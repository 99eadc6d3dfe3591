import { sql, type AnyColumn, type Expression, type SqlBool } from "kysely";
import type { Db, Tables } from "./database";

type Batch<Table extends keyof Tables> = {
  table: Table;
  primaryKey: AnyColumn<Tables, Table>[];
  where: Expression<SqlBool>;
  limit: number;
};

/** Deletes one batch of the matching rows, and gives its size. */
export async function deleteSome<Table extends keyof Tables>(
  db: Db,
  { table, primaryKey, where, limit }: Batch<Table>,
): Promise<number> {
  const key = sql.join(primaryKey.map((column) => sql.ref(column)));
  const { numAffectedRows } = await sql`
    delete from ${sql.table(table)} where (${key}) in (
      select ${key} from ${sql.table(table)} where ${where} limit ${sql.lit(limit)})`.execute(db);
  return Number(numAffectedRows);
}
