import { setImmediate as yieldToRequests } from "node:timers/promises";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import { inTransaction } from "../db/transaction";

export type Job = {
  name: string;
  /** Counted from 1970 in UTC, so a daily job falls due at UTC midnight. */
  everyMs: number;
  /** Runs again after a failure or a crash, so it must be safe to repeat. */
  run(context: ServerContext): Promise<void>;
};

/** Commits one small batch after another until one reports that it found nothing to do. */
export async function inBatches(db: Db, runBatch: (db: Db) => Promise<number>): Promise<void> {
  while ((await inTransaction(db, runBatch)) > 0) await yieldToRequests();
}
