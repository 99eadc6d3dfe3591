import type { Db } from "../../db/database";
import { openDatabase } from "../../db/open";
import { createLogger } from "../../services/logger";
import { readVariables, storageVariables, type Environment } from "../../settings";

export type Command = {
  name: string;
  /** Their names, as the usage shows them. */
  parameters: string[];
  /** Gives the line to print. */
  run(values: string[], environment: Environment): Promise<string>;
};

/** A mistake of the operator's, printed without a stack. */
export class CommandError extends Error {}

export async function withDatabase<Result>(
  environment: Environment,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const { DATA_DIR, DATABASE_URL } = readVariables(environment, storageVariables);
  const db = await openDatabase(
    { dataDir: DATA_DIR, databaseUrl: DATABASE_URL },
    createLogger("warn", process.stderr),
  );
  return work(db).finally(() => db.destroy());
}
