import { liveChannel } from "@stomp/contract/live/channels";
import { friendIsLive } from "@stomp/contract/live/notifications";
import {
  MAX_POINTS_PER_SHARE,
  type SentPoints,
  type SharedPoint,
} from "@stomp/contract/live/schemas";
import { clipPoints, thinPoints, type LivePoint } from "@stomp/rules/live/liveTrack";
import { MAP_REFRESH_MS } from "@stomp/rules/live/timing";
import type { ServerContext } from "../../context";
import { toFlag } from "../../db/columns";
import type { Db } from "../../db/database";
import type { LiveShare } from "../../db/tables/live";
import { inTransaction } from "../../db/transaction";
import { notFound } from "../../http/errors";
import { notify } from "../../notifications/notify";
import { publish, recheckChannel } from "../../realtime/publish";
import { readAppearanceToOthers } from "../account/appearance";
import { hideEndpoints, readActiveZones } from "../territory/zones";
import { announceMapChange, listFriendIds, mayShareTo, placeOf, type Asker } from "./audiences";
import { leaveSight, readOwnShare, stopShare } from "./shares";

/** Of a backlog only the end is pushed. Viewers notice the gap and fetch the rest in one request. */
const MAX_PUSHED_POINTS = 5;

type Context = Pick<ServerContext, "db" | "random">;

/** Returns the time of the last point that the server has, from which the phone goes on. */
export async function addPoints(
  { db, random }: Context,
  asker: Asker,
  sent: SentPoints,
): Promise<number> {
  const share = await inTransaction(db, async (db) => {
    const before = await readOwnShare(db, asker, sent.id);
    const hasRoom = before.pointCount + sent.points.length <= MAX_POINTS_PER_SHARE;
    if (hasRoom && (await mayShareTo(db, asker, before)))
      return advance({ db, random }, asker, before, sent);
    await stopShare(db, asker, sent.id);
    return null;
  });
  if (!share) throw notFound("live run");
  // Outside the transaction, where all runners of one map would conflict over each other's rows.
  if (share.state === "visible") await refreshMapIfDue(db, share, asker.nowMs);
  return share.receivedUntilMs;
}

async function advance(
  { db, random }: Context,
  asker: Asker,
  share: LiveShare,
  sent: SentPoints,
): Promise<LiveShare> {
  const points = thinPoints(sent.points, share.receivedUntilMs);
  const latest = points.at(-1);
  if (!latest) return share;
  if (share.receivedUntilMs === 0)
    await hideEndpoints(db, { ...asker, endpoints: points.slice(0, 1), random });

  const wasVisible = share.state === "visible";
  const zones = await readActiveZones(db, share.userId);
  const publicPoints = clipPoints(points, zones, { followsPublicPoint: wasVisible });
  const isVisible = publicPoints.at(-1)?.t === latest.t;
  const stored = await storePoints(db, share, publicPoints);
  if (isVisible) await passOn(db, share, stored, asker.nowMs);
  else if (wasVisible) await leaveSight(db, share);

  return db
    .updateTable("liveShare")
    .set({
      state: isVisible ? "visible" : "hidden",
      receivedUntilMs: latest.t,
      pointCount: share.pointCount + stored.length,
    })
    .where("id", "=", share.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function storePoints(db: Db, share: LiveShare, points: LivePoint[]): Promise<SharedPoint[]> {
  const numbered = points.map((point, index) => ({
    ...point,
    t: point.t + share.clockOffsetMs,
    sequence: share.pointCount + index + 1,
  }));
  const rows = numbered.map((point) => ({
    ...point,
    shareId: share.id,
    isJoined: toFlag(point.isJoined),
  }));
  if (rows.length > 0) await db.insertInto("livePoint").values(rows).execute();
  return numbered;
}

async function passOn(
  db: Db,
  share: LiveShare,
  points: SharedPoint[],
  nowMs: number,
): Promise<void> {
  const { id, userId } = share;
  const runner = await readAppearanceToOthers(db, userId, placeOf(share));
  // An entrant who has turned anonymous on the way may still have listeners from before.
  if (runner.kind === "anonymous") return recheckChannel(db, liveChannel, id);
  for (const point of points.slice(-MAX_PUSHED_POINTS)) publish(db, liveChannel, id, point);

  // Not at the start, or the time until the first position would measure the way from the door.
  const isFirstSighting = share.announcedAtMs === 0 && share.state === "hidden";
  if (share.audienceKind !== "friends" || !isFirstSighting) return;
  await notify(db, friendIsLive, {
    userIds: await listFriendIds(db, userId),
    params: { activityId: id },
    actor: { id: userId, place: "social" },
    groupKey: userId,
    nowMs,
  });
}

async function refreshMapIfDue(db: Db, share: LiveShare, nowMs: number): Promise<void> {
  const recent = await db
    .selectFrom("liveShare")
    .select("id")
    .where("audienceId", "=", share.audienceId)
    .where("announcedAtMs", ">", nowMs - MAP_REFRESH_MS)
    .limit(1)
    .executeTakeFirst();
  if (recent) return;
  await db
    .updateTable("liveShare")
    .set({ announcedAtMs: nowMs })
    .where("id", "=", share.id)
    .execute();
  await announceMapChange(db, share);
}
