import { randomUUID } from "node:crypto";
import { fadedBeforeMs } from "@stomp/rules/territory/shares";
import { DAY_MS } from "@stomp/rules/time";
import type { Db } from "../../db/database";
import { anonymiseShares, eraseShares } from "../../features/territory/anonymiseShares";
import { inBatches, type Job } from "../../jobs/job";

/** Each deleted account's shares get an id of their own, so that none are pooled. */
export async function leaveSharesToFade(db: Db, userId: string, nowMs: number): Promise<void> {
  const newHolderId = randomUUID();
  await db.insertInto("formerHolder").values({ id: newHolderId, leftAtMs: nowMs }).execute();
  await anonymiseShares(db, { userId, newHolderId, nowMs });
}

/** Once they have faded, the shares would say only where someone used to run. */
export const forgetFormerHolders: Job = {
  name: "forgetFormerHolders",
  everyMs: DAY_MS,
  run: ({ db, clock }) =>
    inBatches(db, async (db) => {
      const holder = await db
        .selectFrom("formerHolder")
        .select("id")
        .where("leftAtMs", "<", fadedBeforeMs(clock.nowMs()))
        .limit(1)
        .executeTakeFirst();
      if (!holder) return 0;
      await eraseShares(db, holder.id);
      await db.deleteFrom("formerHolder").where("id", "=", holder.id).execute();
      return 1;
    }),
};
