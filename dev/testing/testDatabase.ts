import { randomUUID } from "node:crypto";
import pg from "pg";
import { onTestFinished } from "vitest";

/** The address of a fresh PostgreSQL database, or undefined when the tests run on SQLite. */
export async function createTestDatabaseUrl(): Promise<string | undefined> {
  if (process.env.TEST_ENGINE !== "postgres") return undefined;
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl)
    throw new Error("Set DATABASE_URL to a PostgreSQL role that may create databases.");

  const name = `stomp_test_${randomUUID().replaceAll("-", "")}`;
  await execute(serverUrl, `create database ${name}`);
  onTestFinished(() => execute(serverUrl, `drop database ${name} with (force)`));

  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

async function execute(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
