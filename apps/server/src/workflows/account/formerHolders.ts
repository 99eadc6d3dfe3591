import { randomUUID } from "node:crypto";
import { fadedBeforeMs } from "@stomp/rules/territory/shares";
import { DAY_MS } from "@stomp/rules/time";
import type { Db } from "../../db/database";
import { anonymiseShares, eraseSomeShares } from "../../features/territory/anonymiseShares";
import { inBatches, type Job } from "../../jobs/job";

/** Each deleted account's shares get an id of their own, so that none are pooled. */
export async function leaveSharesToFade(db: Db, userId: string, nowMs: number): Promise<void> {
  const newHolderId = randomUUID();
  // The account's own id is due at once, in case erasing its other shares is cut short.
  const holders = [
    { id: newHolderId, leftAtMs: nowMs },
    { id: userId, leftAtMs: 0 },
  ];
  await db
    .insertInto("formerHolder")
    .values(holders)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await anonymiseShares(db, { userId, newHolderId, nowMs });
}

/** Once they have faded, the shares would say only where someone used to run. */
export const forgetFormerHolders: Job = {
  name: "forgetFormerHolders",
  everyMs: DAY_MS,
  async run({ db, clock }) {
    const holders = await db
      .selectFrom("formerHolder")
      .select("id")
      .where("leftAtMs", "<", fadedBeforeMs(clock.nowMs()))
      .execute();
    for (const { id } of holders) await forgetHolder(db, id);
  },
};

/** In batches, since years of running leave more shares than one transaction should hold up others for. */
export async function forgetHolder(db: Db, holderId: string): Promise<void> {
  await inBatches(db, (db) => eraseSomeShares(db, holderId));
  await db.deleteFrom("formerHolder").where("id", "=", holderId).execute();
}
