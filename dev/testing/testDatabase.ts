import { onTestFinished } from "vitest";
import { createScratchDatabase } from "./scratchDatabase";

/** The address of a fresh PostgreSQL database, or undefined when the tests run on SQLite. */
export async function createTestDatabaseUrl(): Promise<string | undefined> {
  if (process.env.TEST_ENGINE !== "postgres") return undefined;
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl)
    throw new Error("Set DATABASE_URL to a PostgreSQL role that may create databases.");

  const database = await createScratchDatabase(serverUrl);
  onTestFinished(database.drop);
  return database.url;
}
