import type Sqlite from "better-sqlite3";
import type { PostgresPool, PostgresPoolClient, PostgresQueryResult, SqliteDatabase } from "kysely";
import pg from "pg";

// Kysely would have the database compile each query anew, which costs more than running most of them.

const MAX_KEPT_STATEMENTS = 500;
/** Longer ones carry long lists, and seldom come again. */
const MAX_KEPT_STATEMENT_LENGTH = 2000;
/** PostgreSQL's answer to a kept `select *` after another instance has added a column. */
const OUTDATED_STATEMENT_CODE = "0A000";

export function keepingSqliteStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(sql) {
      if (sql.length > MAX_KEPT_STATEMENT_LENGTH) return database.prepare(sql);
      if (statements.size > MAX_KEPT_STATEMENTS) statements.clear();
      if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
      return statements.get(sql)!;
    },
  };
}

export function keepingPostgresStatements(pool: pg.Pool): PostgresPool {
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      if (!clients.has(client)) clients.set(client, namingStatements(client));
      return clients.get(client)!;
    },
  };
}

/** A named statement lives as long as its connection, so closing that is how they are forgotten. */
function namingStatements(client: pg.PoolClient): PostgresPoolClient {
  const names = new Map<string, string>();
  let isOutdated = false;

  function nameOf(text: string): string {
    if (!names.has(text)) names.set(text, `kept${names.size}`);
    return names.get(text)!;
  }

  async function run(text: string, values: unknown[]) {
    const isKept = values.length > 0 && text.length <= MAX_KEPT_STATEMENT_LENGTH;
    try {
      return await client.query({ text, values, name: isKept ? nameOf(text) : undefined });
    } catch (error) {
      isOutdated ||= error instanceof pg.DatabaseError && error.code === OUTDATED_STATEMENT_CODE;
      throw error;
    }
  }

  // Kysely asks for the second form only to stream, which we never do.
  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query(cursor: unknown): never;
  function query(text: unknown, values: readonly unknown[] = []): Promise<unknown> {
    return run(String(text), [...values]);
  }

  return {
    query,
    release: () => client.release(isOutdated || names.size > MAX_KEPT_STATEMENTS),
  };
}
