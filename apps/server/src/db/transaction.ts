import { setTimeout as sleep } from "node:timers/promises";
import type { Db } from "./database";

const MAX_ATTEMPTS = 30;
const RETRY_STEP_MS = 10;
/** PostgreSQL's serialisation failure and deadlock, and SQLite's conflicts with a second process. */
const CONFLICT_CODES: unknown[] = ["40001", "40P01", "SQLITE_BUSY", "SQLITE_BUSY_SNAPSHOT"];

const commitCallbacks = new WeakMap<Db, (() => void)[]>();

/**
 * Runs the work as if nothing else ran at the same time. It is run again after a conflict, so it
 * must do nothing outside the database, and use only the `db` that it is given.
 */
export async function inTransaction<Result>(
  db: Db,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const callbacks: (() => void)[] = [];
    try {
      const result = await db
        .transaction()
        .setIsolationLevel("serializable")
        .execute((transaction) => {
          commitCallbacks.set(transaction, callbacks);
          return work(transaction);
        });
      for (const callback of callbacks) callback();
      return result;
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !isConflict(error)) throw error;
      await sleep(Math.random() * attempt * RETRY_STEP_MS);
    }
  }
}

/** Calls back once the transaction has committed, or at once outside a transaction. */
export function afterCommit(db: Db, callback: () => void): void {
  const callbacks = commitCallbacks.get(db);
  if (callbacks) callbacks.push(callback);
  else callback();
}

function isConflict(error: unknown): boolean {
  return error instanceof Error && "code" in error && CONFLICT_CODES.includes(error.code);
}
