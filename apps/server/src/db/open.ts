import { mkdirSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { join, parse } from "node:path";
import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  Kysely,
  Migrator,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
} from "kysely";
import type { Dialect, Migration } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import type { Settings } from "../settings";
import type { Db } from "./database";
import { keepingPostgresStatements, keepingSqliteStatements } from "./keptStatements";

const MIGRATIONS_FOLDER = new URL("./migrations/", import.meta.url);

export async function openDatabase(
  { dataDir, databaseUrl }: Pick<Settings, "dataDir" | "databaseUrl">,
  logger: Logger,
): Promise<Db> {
  const db: Db = new Kysely({
    dialect: databaseUrl ? postgres(databaseUrl, logger) : sqlite(dataDir),
  });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

export function sqlitePath(dataDir: string): string {
  return join(dataDir, "stomp.sqlite");
}

function sqlite(dataDir: string): Dialect {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(sqlitePath(dataDir));
  database.pragma("journal_mode = WAL");
  // An acknowledged run must survive a power cut, since the phone stops resending it.
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  return new AtomicSqliteDialect({ database: keepingSqliteStatements(database) });
}

function postgres(connectionString: string, logger: Logger): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types });
  // Without listeners, a connection that is cut would end the process.
  const logLoss = (error: Error) => logger.warn({ error }, "database connection lost");
  pool.on("error", logLoss).on("connect", (client) => client.on("error", logLoss));
  return new PostgresDialect({
    pool: keepingPostgresStatements(pool),
    async onCreateConnection(connection) {
      // Compiling a statement to machine code takes longer than any of ours runs.
      await connection.executeQuery(CompiledQuery.raw("set jit = off"));
    },
  });
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(MIGRATIONS_FOLDER)) {
    migrations[parse(file).name] = await import(new URL(file, MIGRATIONS_FOLDER).href);
  }
  return migrations;
}

/** SQLite can roll back schema changes, but Kysely assumes not and would leave a failed migration half applied. */
class AtomicSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicSqliteAdapter();
  }
}
