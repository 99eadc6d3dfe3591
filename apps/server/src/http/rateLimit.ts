import { HOUR_MS } from "@stomp/rules/time";
import type { ServerContext } from "../context";
import { inTransaction } from "../db/transaction";
import type { Job } from "../jobs/job";
import { keyedHash } from "../keyedHash";
import { ApiError } from "./errors";

/** `message` names the limit to whoever passes it. */
export type RateLimit = { name: string; maxCount: number; windowMs: number; message: string };

/** Counts one use by a subject, such as an address, or refuses it. Call it outside a transaction. */
export async function spendAllowance(
  { db, clock, settings }: Pick<ServerContext, "db" | "clock" | "settings">,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const keyHash = keyedHash(settings, limit.name, subject);
  const nowMs = clock.nowMs();
  await inTransaction(db, async (db) => {
    const { count } = await db
      .selectFrom("rateLimitHit")
      .select(db.fn.countAll<number>().as("count"))
      .where("keyHash", "=", keyHash)
      .where("expiresAtMs", ">", nowMs)
      .executeTakeFirstOrThrow();
    if (count >= limit.maxCount) throw new ApiError(429, "TOO_MANY_REQUESTS", limit.message);
    await db
      .insertInto("rateLimitHit")
      .values({ keyHash, expiresAtMs: nowMs + limit.windowMs })
      .execute();
  });
}

export const forgetOldHits: Job = {
  name: "forgetOldHits",
  everyMs: HOUR_MS,
  async run({ db, clock }) {
    await db.deleteFrom("rateLimitHit").where("expiresAtMs", "<=", clock.nowMs()).execute();
  },
};
