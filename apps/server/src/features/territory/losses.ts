import { territoryLost } from "@stomp/contract/territory/notifications";
import { groupBy } from "@stomp/rules/lists";
import { DAY_MS, MINUTE_MS, utcDayNumber } from "@stomp/rules/time";
import type { Db } from "../../db/database";
import { inBatches, type Job } from "../../jobs/job";
import { notify } from "../../notifications/notify";
import { recordLosses } from "./recordLosses";
import { refreshSummaries } from "./standings";

const DECAY_BATCH_CELLS = 200;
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
  run: ({ db, clock }) => inBatches(db, (db) => announceToOneAthlete(db, clock.nowMs())),
};

async function decaySomeCells(db: Db, nowMs: number): Promise<number> {
  const stale = await db
    .selectFrom("cellSummary")
    .select("cellKey")
    .where("utcDay", "<", utcDayNumber(nowMs))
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

async function announceToOneAthlete(db: Db, nowMs: number): Promise<number> {
  const first = await db
    .selectFrom("cellLoss")
    .select("userId")
    .orderBy("userId")
    .limit(1)
    .executeTakeFirst();
  if (!first) return 0;

  const { userId } = first;
  const stillLost = await db
    .selectFrom("cellLoss")
    .leftJoin("cellSummary", "cellSummary.cellKey", "cellLoss.cellKey")
    .select(["cellLoss.cellKey", "cause"])
    .where("userId", "=", userId)
    .where("ownerId", "is distinct from", userId)
    .orderBy("cellLoss.cellKey")
    .execute();
  for (const [cause, losses] of groupBy(stillLost, (loss) => loss.cause)) {
    const middle = losses[Math.floor(losses.length / 2)]!;
    await notify(db, territoryLost, {
      userIds: [userId],
      params: middle,
      count: losses.length,
      groupKey: cause,
      nowMs,
    });
  }
  await db.deleteFrom("cellLoss").where("userId", "=", userId).execute();
  return 1;
}
