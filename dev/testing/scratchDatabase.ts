import { randomUUID } from "node:crypto";
import pg from "pg";

type ScratchDatabase = { url: string; drop(): Promise<void> };

/** A fresh database on the PostgreSQL server at that address. */
export async function createScratchDatabase(serverUrl: string): Promise<ScratchDatabase> {
  const name = `stomp_test_${randomUUID().replaceAll("-", "")}`;
  await execute(serverUrl, `create database ${name}`);

  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => execute(serverUrl, `drop database ${name} with (force)`) };
}

async function execute(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
