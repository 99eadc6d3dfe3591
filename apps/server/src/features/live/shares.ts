import { liveChannel } from "@stomp/contract/live/channels";
import type { NewShare } from "@stomp/contract/live/schemas";
import { SHARE_LASTS_MS } from "@stomp/rules/live/timing";
import { HOUR_MS } from "@stomp/rules/time";
import { sql } from "kysely";
import type { Caller } from "../../context";
import type { Db } from "../../db/database";
import { deleteSome } from "../../db/deleteSome";
import type { LiveShare } from "../../db/tables/live";
import { notFound } from "../../http/errors";
import { inBatches, type Job } from "../../jobs/job";
import { recheckChannel } from "../../realtime/publish";
import { announceMapChange, mayShareTo, type Asker } from "./audiences";

const SHARES_FORGOTTEN_AT_ONCE = 200;
const POINTS_FORGOTTEN_AT_ONCE = 2000;

/** An athlete shares one activity with one audience, so this ends any earlier share. */
export async function startShare(
  db: Db,
  asker: Asker & Caller,
  { id, sport, audience, phoneNowMs }: NewShare,
): Promise<void> {
  const { userId, sessionId, nowMs } = asker;
  const share: LiveShare = {
    id,
    userId,
    sessionId,
    sport,
    audienceKind: audience.kind,
    audienceId: audience.kind === "friends" ? userId : audience.id,
    state: "hidden",
    clockOffsetMs: nowMs - phoneNowMs,
    receivedUntilMs: 0,
    pointCount: 0,
    announcedAtMs: 0,
    expiresAtMs: nowMs + SHARE_LASTS_MS,
  };
  if (!(await mayShareTo(db, asker, share))) throw notFound("audience");

  for (const earlier of await selectOwnShares(db, asker).execute()) await endShare(db, earlier);
  await db.deleteFrom("liveShare").where("id", "=", id).where("userId", "=", userId).execute();
  const added = await db
    .insertInto("liveShare")
    .values(share)
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!added) throw notFound("activity");
}

/** Stopping twice is no fault. */
export async function stopShare(db: Db, asker: Asker, id: string): Promise<void> {
  const share = await selectOwnShares(db, asker).where("id", "=", id).executeTakeFirst();
  if (share) await endShare(db, share);
}

/** A phone that is signed out can no longer stop its share, which would leave its last position in sight. */
export async function stopSignedOutShares(db: Db, userId: string): Promise<void> {
  const sessionIds = db.selectFrom("session").select("id").where("userId", "=", userId);
  const shares = await db
    .selectFrom("liveShare")
    .selectAll()
    .where("userId", "=", userId)
    .where("state", "!=", "ended")
    .where("sessionId", "not in", sessionIds)
    .execute();
  for (const share of shares) await endShare(db, share);
}

/** Viewers learn an activity's id before it is uploaded. The share keeps that id for its runner. */
export async function isSharedByAnother(db: Db, userId: string, id: string): Promise<boolean> {
  const share = await db
    .selectFrom("liveShare")
    .select("id")
    .where("id", "=", id)
    .where("userId", "!=", userId)
    .executeTakeFirst();
  return share !== undefined;
}

export function readOwnShare(db: Db, asker: Asker, id: string): Promise<LiveShare> {
  return selectOwnShares(db, asker)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("live run"));
}

/**
 * What viewers get both at the end and at the edge of a private zone. If they could tell the two
 * apart, the time between them would measure the way from that edge to the door.
 */
export async function leaveSight(db: Db, share: LiveShare): Promise<void> {
  recheckChannel(db, liveChannel, share.id);
  await announceMapChange(db, share);
}

export const forgetExpiredShares: Job = {
  name: "forgetExpiredShares",
  everyMs: HOUR_MS,
  run: ({ db, clock }) => inBatches(db, (db) => forgetSomeShares(db, clock.nowMs())),
};

/** Points go first, since a share that was never stopped can have thousands. */
async function forgetSomeShares(db: Db, nowMs: number): Promise<number> {
  const expiredIds = db
    .selectFrom("liveShare")
    .select("id")
    .where("expiresAtMs", "<=", nowMs)
    .orderBy("expiresAtMs")
    .limit(SHARES_FORGOTTEN_AT_ONCE);
  const pointCount = await deleteSome(db, {
    table: "livePoint",
    primaryKey: ["shareId", "sequence"],
    where: sql`"shareId" in ${expiredIds}`,
    limit: POINTS_FORGOTTEN_AT_ONCE,
  });
  if (pointCount === POINTS_FORGOTTEN_AT_ONCE) return pointCount;
  const forgotten = await db
    .deleteFrom("liveShare")
    .where("id", "in", expiredIds)
    .returning("id")
    .execute();
  return forgotten.length;
}

async function endShare(db: Db, share: LiveShare): Promise<void> {
  await db.updateTable("liveShare").set({ state: "ended" }).where("id", "=", share.id).execute();
  await db.deleteFrom("livePoint").where("shareId", "=", share.id).execute();
  if (share.state === "visible") await leaveSight(db, share);
}

function selectOwnShares(db: Db, { userId, nowMs }: Asker) {
  return db
    .selectFrom("liveShare")
    .selectAll()
    .where("userId", "=", userId)
    .where("state", "!=", "ended")
    .where("expiresAtMs", ">", nowMs);
}
