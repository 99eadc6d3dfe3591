import { territoryLost } from "@stomp/contract/territory/notifications";
import { groupBy } from "@stomp/rules/lists";
import { DAY_MS, MINUTE_MS, utcDayNumber } from "@stomp/rules/time";
import type { Db } from "../../db/database";
import { inBatches, type Job } from "../../jobs/job";
import { deliver, noticesOf } from "../../notifications/notify";
import { recordLosses } from "./recordLosses";
import { refreshSummaries } from "./standings";

const DECAY_BATCH_CELLS = 200;
const ANNOUNCE_BATCH_LOSSES = 200;
/** The wait gathers losses into one notice, and hides the minute at which a rival finished. */
const ANNOUNCE_EVERY_MS = 15 * MINUTE_MS;

export const decayTerritory: Job = {
  name: "decayTerritory",
  everyMs: DAY_MS,
  run: ({ db, clock }) => inBatches(db, (db) => decaySomeCells(db, clock.nowMs())),
};

export const announceLosses: Job = {
  name: "announceLosses",
  everyMs: ANNOUNCE_EVERY_MS,
  run: ({ db, clock }) => inBatches(db, (db) => announceSomeLosses(db, clock.nowMs())),
};

async function decaySomeCells(db: Db, nowMs: number): Promise<number> {
  const stale = await db
    .selectFrom("cellSummary")
    .select("cellKey")
    .where("utcDay", "<", utcDayNumber(nowMs))
    .orderBy("utcDay")
    .limit(DECAY_BATCH_CELLS)
    .execute();
  const losses = await refreshSummaries(
    db,
    stale.map(({ cellKey }) => cellKey),
    nowMs,
  );
  await recordLosses(db, losses, "faded");
  return stale.length;
}

/** A batch ends with all the losses of its last athlete, who so gets one notice. */
async function announceSomeLosses(db: Db, nowMs: number): Promise<number> {
  const batch = await db
    .selectFrom("cellLoss")
    .select("userId")
    .orderBy("userId")
    .limit(ANNOUNCE_BATCH_LOSSES)
    .execute();
  const lastUserId = batch.at(-1)?.userId;
  if (!lastUserId) return 0;

  const stillLost = await db
    .selectFrom("cellLoss")
    .selectAll()
    .where("userId", "<=", lastUserId)
    .where("userId", "is distinct from", ({ selectFrom }) =>
      selectFrom("cellSummary")
        .select("ownerId")
        .whereRef("cellSummary.cellKey", "=", "cellLoss.cellKey"),
    )
    .orderBy("cellKey")
    .execute();
  const groups = groupBy(stillLost, ({ userId, cause }) => `${userId} ${cause}`);
  const notices = [...groups.values()].flatMap((losses) => {
    const { userId, ...middle } = losses[Math.floor(losses.length / 2)]!;
    return noticesOf(territoryLost, {
      userIds: [userId],
      params: middle,
      count: losses.length,
      groupKey: middle.cause,
      nowMs,
    });
  });
  await deliver(db, notices);
  await db.deleteFrom("cellLoss").where("userId", "<=", lastUserId).execute();
  return batch.length;
}
