import type { Db } from "@stomp/server/db/database";
import { PostgresAdapter, sql } from "kysely";

type Reference = { table: string; column: string; parent: string; onDelete: string };

const SQLITE = {
  references: sql<Reference>`
    select t.name as "table", k."from" as "column", k."table" as parent, k.on_delete as "onDelete"
    from sqlite_master t, pragma_foreign_key_list(t.name) k where t.type = 'table'`,
  indexed: sql<{ name: string }>`
    select t.name || '.' || c.name as name
    from sqlite_master t, pragma_index_list(t.name) i, pragma_index_info(i.name) c
    where t.type = 'table' and c.seqno = 0`,
};

const POSTGRES = {
  references: sql<Reference>`
    select t.relname as "table", a.attname as "column", p.relname as parent,
      case k.confdeltype when 'c' then 'CASCADE' when 'n' then 'SET NULL' else 'NO ACTION' end as "onDelete"
    from pg_constraint k
    join pg_class t on t.oid = k.conrelid
    join pg_class p on p.oid = k.confrelid
    join pg_attribute a on a.attrelid = t.oid and a.attnum = any(k.conkey)
    where k.contype = 'f'`,
  indexed: sql<{ name: string }>`
    select t.relname || '.' || a.attname as name
    from pg_index i
    join pg_class t on t.oid = i.indrelid
    join pg_attribute a on a.attrelid = t.oid and a.attnum = i.indkey[0]`,
};

/** What the database itself says about its tables. `indexed` names the columns that lead an index. */
export async function readSchema(db: Db) {
  const queries = db.getExecutor().adapter instanceof PostgresAdapter ? POSTGRES : SQLITE;
  return {
    tables: await db.introspection.getTables(),
    references: (await queries.references.execute(db)).rows,
    indexed: (await queries.indexed.execute(db)).rows.map(({ name }) => name),
  };
}

/** The tables in which any of the texts occurs, in whatever column. */
export async function tablesMentioning(db: Db, texts: string[]): Promise<string[]> {
  const names = [];
  for (const { name } of await db.introspection.getTables()) {
    const content = JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(db)).rows);
    if (texts.some((text) => content.includes(text))) names.push(name);
  }
  return names;
}

/** Each row as a text that begins with its table's name. */
export async function readEveryRow(db: Db): Promise<string[]> {
  const texts = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    texts.push(...rows.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  return texts;
}
