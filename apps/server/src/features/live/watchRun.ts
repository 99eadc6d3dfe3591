import type { NamedAthlete } from "@stomp/contract/account/schemas";
import type { LiveRun, Watchers } from "@stomp/contract/live/schemas";
import { clipPoints } from "@stomp/rules/live/liveTrack";
import { WATCH_RENEWAL_MS } from "@stomp/rules/live/timing";
import type { Db } from "../../db/database";
import type { LiveShare } from "../../db/tables/live";
import { notFound } from "../../http/errors";
import { readAppearances } from "../account/appearance";
import { hasNoBlockWith } from "../social/conditions";
import { areFriends } from "../social/standing";
import { readActiveZones } from "../territory/zones";
import { mayWatchGathering, placeOf, type Asker } from "./audiences";
import { readOwnShare } from "./shares";

/** One renewal may be lost before a viewer stops counting. */
const WATCH_LASTS_MS = 2.5 * WATCH_RENEWAL_MS;
const MAX_LISTED_WATCHERS = 50;

/** Null unless the viewer is in the audience, and the runner is named and outside private cells. */
export async function findWatchableRun(
  db: Db,
  viewer: Asker,
  id: string,
): Promise<(LiveShare & { athlete: NamedAthlete }) | null> {
  const share = await db
    .selectFrom("liveShare")
    .selectAll()
    .where("id", "=", id)
    .where("state", "=", "visible")
    .where("expiresAtMs", ">", viewer.nowMs)
    .where(hasNoBlockWith(viewer.userId, "liveShare.userId"))
    .executeTakeFirst();
  if (!share || !(await isInAudience(db, viewer, share))) return null;

  const appearanceOf = await readAppearances(db, {
    viewerId: viewer.userId,
    athleteIds: [share.userId],
    place: placeOf(share),
  });
  const athlete = appearanceOf(share.userId);
  return athlete.kind === "named" ? { ...share, athlete } : null;
}

export async function watchRun(
  db: Db,
  viewer: Asker,
  { id, afterSequence }: { id: string; afterSequence: number },
): Promise<LiveRun> {
  const run = await findWatchableRun(db, viewer, id);
  if (!run) throw notFound("live run");
  if (viewer.userId !== run.userId) await noteWatcher(db, viewer, id);

  const rows = await db
    .selectFrom("livePoint")
    .select(["sequence", "lat", "lon", "t", "isJoined"])
    .where("shareId", "=", id)
    .where("sequence", ">", afterSequence)
    .orderBy("sequence")
    .execute();
  // Clipped again, for a zone that was added after these were stored.
  const points = clipPoints(
    rows.map((row) => ({ ...row, isJoined: row.isJoined === 1 })),
    await readActiveZones(db, run.userId),
    { followsPublicPoint: true },
  );
  return { athlete: run.athlete, sport: run.sport, points, nowMs: viewer.nowMs };
}

export async function listWatchers(db: Db, runner: Asker, id: string): Promise<Watchers> {
  const share = await readOwnShare(db, runner, id);
  const watchers = await db
    .selectFrom("liveWatcher")
    .select("userId")
    .where("shareId", "=", id)
    .where("seenAtMs", ">", runner.nowMs - WATCH_LASTS_MS)
    .where(hasNoBlockWith(runner.userId, "liveWatcher.userId"))
    .orderBy("userId")
    .execute();
  const athleteIds = watchers.slice(0, MAX_LISTED_WATCHERS).map(({ userId }) => userId);
  const appearanceOf = await readAppearances(db, {
    viewerId: runner.userId,
    athleteIds,
    place: placeOf(share),
  });
  // In the order of ids, an anonymous watcher's neighbours would narrow theirs down.
  const athletes = athleteIds.map(appearanceOf).sort((a, b) => a.name.localeCompare(b.name));
  return { count: watchers.length, athletes };
}

async function isInAudience(
  db: Db,
  viewer: Asker,
  { userId, audienceKind, audienceId }: LiveShare,
): Promise<boolean> {
  if (audienceKind === "friends")
    return areFriends(db, { viewerId: viewer.userId, athleteId: userId });
  return mayWatchGathering(db, viewer, { kind: audienceKind, id: audienceId });
}

async function noteWatcher(
  db: Db,
  { userId, nowMs: seenAtMs }: Asker,
  shareId: string,
): Promise<void> {
  await db
    .insertInto("liveWatcher")
    .values({ shareId, userId, seenAtMs })
    .onConflict((conflict) => conflict.columns(["shareId", "userId"]).doUpdateSet({ seenAtMs }))
    .execute();
}
