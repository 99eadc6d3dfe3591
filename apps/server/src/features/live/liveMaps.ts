import type { Gathering, LiveMap } from "@stomp/contract/live/schemas";
import { METRES_PER_DEGREE } from "@stomp/rules/geo";
import { groupBy } from "@stomp/rules/lists";
import { CELL_SIZE_M } from "@stomp/rules/territory/grid";
import { isPrivatePosition, ZONE_RADIUS_M } from "@stomp/rules/territory/zones";
import { MINUTE_MS } from "@stomp/rules/time";
import { sql } from "kysely";
import type { Db } from "../../db/database";
import { notFound } from "../../http/errors";
import { readAppearances } from "../account/appearance";
import { isSeenBy } from "../social/conditions";
import { hasOptedIn } from "../social/standing";
import { mayWatchGathering, type Asker } from "./audiences";

const MAX_RUNNERS = 1000;
/** An anonymous position shows no age, so an old one is left out. */
const MAX_ANONYMOUS_AGE_MS = 5 * MINUTE_MS;
/** No private cell lies further from its zone's centre. */
const ZONE_REACH_DEGREES = (ZONE_RADIUS_M + CELL_SIZE_M) / METRES_PER_DEGREE;

type RunsInSight = ReturnType<typeof selectRunsInSight>;

export async function readFriendsMap(db: Db, viewer: Asker): Promise<LiveMap> {
  const { userId, nowMs } = viewer;
  if (!(await hasOptedIn(db, userId))) return { runners: [], anonymous: [] };
  const friendIds = db
    .selectFrom("tie")
    .select("toId")
    .where("fromId", "=", userId)
    .where("kind", "=", "friend");
  const runs = selectRunsInSight(db, nowMs)
    .where("audienceKind", "=", "friends")
    .where("audienceId", "in", friendIds)
    .where(isSeenBy(userId, "liveShare.userId"));
  return mapOf(db, viewer, runs, "social");
}

export async function readGatheringMap(
  db: Db,
  viewer: Asker,
  gathering: Gathering,
): Promise<LiveMap> {
  if (!(await mayWatchGathering(db, viewer, gathering))) throw notFound("live map");
  const runs = selectRunsInSight(db, viewer.nowMs)
    .where("audienceKind", "=", gathering.kind)
    .where("audienceId", "=", gathering.id);
  if (gathering.kind === "championship") return readChampionshipMap(db, viewer, runs);

  const attendeeIds = db
    .selectFrom("eventAttendee")
    .select("userId")
    .where("eventId", "=", gathering.id);
  const attendeesRuns = runs
    .where("liveShare.userId", "in", attendeeIds)
    .where(isSeenBy(viewer.userId, "liveShare.userId"));
  return mapOf(db, viewer, attendeesRuns, "social");
}

/** The viewer's own blocks hide only named runners: a dot that vanished with a block would be named by it. */
async function readChampionshipMap(db: Db, viewer: Asker, runs: RunsInSight): Promise<LiveMap> {
  const blockerIds = db
    .selectFrom("block")
    .select("blockerId")
    .where("blockedId", "=", viewer.userId);
  const map = await mapOf(db, viewer, runs.where("liveShare.userId", "not in", blockerIds), "game");
  const blocks = await db
    .selectFrom("block")
    .select("blockedId")
    .where("blockerId", "=", viewer.userId)
    .execute();
  const blockedIds = new Set(blocks.map(({ blockedId }) => blockedId));
  return { ...map, runners: map.runners.filter(({ athlete }) => !blockedIds.has(athlete.id)) };
}

async function mapOf(
  db: Db,
  { userId: viewerId, nowMs }: Asker,
  runs: RunsInSight,
  place: "game" | "social",
): Promise<LiveMap> {
  const rows = await readPublicPositions(runs);
  const athleteIds = rows.map(({ userId }) => userId);
  const appearanceOf = await readAppearances(db, { viewerId, athleteIds, place });

  const map: LiveMap = { runners: [], anonymous: [] };
  for (const { id: activityId, userId, sport, ...position } of rows) {
    const athlete = appearanceOf(userId);
    if (athlete.kind === "named") map.runners.push({ activityId, athlete, sport, position });
    else if (nowMs - position.t <= MAX_ANONYMOUS_AGE_MS) map.anonymous.push(position);
  }
  map.runners.sort((a, b) => a.athlete.name.localeCompare(b.athlete.name));
  // A place in the list would serve as an id.
  map.anonymous.sort((a, b) => a.lat - b.lat || a.lon - b.lon);
  return map;
}

/** Leaves out a position whose zone was added after it was stored. */
async function readPublicPositions(runs: RunsInSight) {
  const rows = await runs
    .select(["id", "userId", "sport", "lat", "lon", "t"])
    .orderBy("id")
    .limit(MAX_RUNNERS)
    .execute();
  const nearbyZones = await runs
    .innerJoin("zone", "zone.userId", "liveShare.userId")
    .select(["zone.userId", "zone.lat", "zone.lon", "zone.radiusM"])
    .where("zone.isActive", "=", 1)
    .where(sql`abs(${sql.ref("zone.lat")} - ${sql.ref("livePoint.lat")})`, "<", ZONE_REACH_DEGREES)
    .execute();
  const zonesByUser = groupBy(nearbyZones, ({ userId }) => userId);
  return rows.filter((row) => !isPrivatePosition(row, zonesByUser.get(row.userId) ?? []));
}

/** Each with its latest point. */
function selectRunsInSight(db: Db, nowMs: number) {
  return db
    .selectFrom("liveShare")
    .innerJoin("livePoint", (join) =>
      join.onRef("shareId", "=", "liveShare.id").onRef("sequence", "=", "pointCount"),
    )
    .where("state", "=", "visible")
    .where("expiresAtMs", ">", nowMs);
}
