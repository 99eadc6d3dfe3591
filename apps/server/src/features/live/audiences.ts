import { mapChannels } from "@stomp/contract/live/channels";
import type { Gathering, NamedGathering } from "@stomp/contract/live/schemas";
import { DAY_MS, HOUR_MS } from "@stomp/rules/time";
import type { Db } from "../../db/database";
import type { LiveShare } from "../../db/tables/live";
import { publish } from "../../realtime/publish";
import { listLiveChampionships, mayWatchChampionship } from "../championships/liveAudience";
import { isSeenBy } from "../social/conditions";
import { hasOptedIn, isAttending } from "../social/standing";

const EVENT_OPENS_BEFORE_MS = 3 * HOUR_MS;
const EVENT_STAYS_OPEN_MS = DAY_MS;
const MAX_OPEN_EVENTS = 20;

export type Asker = { userId: string; nowMs: number };
export type ShareAudience = Pick<LiveShare, "audienceKind" | "audienceId">;

/** Which consent shows an athlete's name to an audience. */
export function placeOf({ audienceKind }: ShareAudience): "game" | "social" {
  return audienceKind === "championship" ? "game" : "social";
}

export async function listGatherings(db: Db, asker: Asker): Promise<NamedGathering[]> {
  const events = await listOpenEvents(db, asker);
  const championships = await listLiveChampionships(db, asker);
  return [
    ...events.map((event) => ({ ...event, kind: "event" as const })),
    ...championships.map((championship) => ({ ...championship, kind: "championship" as const })),
  ];
}

export async function mayShareTo(
  db: Db,
  asker: Asker,
  { audienceKind, audienceId }: ShareAudience,
): Promise<boolean> {
  if (audienceKind === "friends") return hasOptedIn(db, asker.userId);
  const list = audienceKind === "event" ? listOpenEvents : listLiveChampionships;
  return (await list(db, asker)).some(({ id }) => id === audienceId);
}

export function mayWatchGathering(db: Db, asker: Asker, { kind, id }: Gathering): Promise<boolean> {
  return kind === "event"
    ? isAttending(db, { userId: asker.userId, eventId: id })
    : mayWatchChampionship(db, { ...asker, championshipId: id });
}

export async function listFriendIds(db: Db, userId: string): Promise<string[]> {
  const ties = await db
    .selectFrom("tie")
    .select("toId")
    .where("fromId", "=", userId)
    .where("kind", "=", "friend")
    .where(isSeenBy(userId, "tie.toId"))
    .execute();
  return ties.map(({ toId }) => toId);
}

export async function announceMapChange(
  db: Db,
  { audienceKind, audienceId }: ShareAudience,
): Promise<void> {
  const keys = audienceKind === "friends" ? await listFriendIds(db, audienceId) : [audienceId];
  for (const key of keys) publish(db, mapChannels[audienceKind], key, {});
}

function listOpenEvents(db: Db, { userId, nowMs }: Asker): Promise<{ id: string; name: string }[]> {
  return db
    .selectFrom("eventAttendee")
    .innerJoin("socialEvent", "socialEvent.id", "eventAttendee.eventId")
    .innerJoin("user", "user.id", "eventAttendee.userId")
    .select(["socialEvent.id", "title as name"])
    .where("userId", "=", userId)
    .where("social", "=", 1)
    .where("startAtMs", "<=", nowMs + EVENT_OPENS_BEFORE_MS)
    .where("startAtMs", ">", nowMs - EVENT_STAYS_OPEN_MS)
    .orderBy("startAtMs", "desc")
    .limit(MAX_OPEN_EVENTS)
    .execute();
}
