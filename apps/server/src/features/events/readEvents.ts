import type { NamedAthlete } from "@stomp/contract/account/schemas";
import type { SocialEvent } from "@stomp/contract/social/events";
import { HOUR_MS } from "@stomp/rules/time";
import { expressionBuilder, type InferResult } from "kysely";
import type { Call } from "../../call";
import type { Db, Tables } from "../../db/database";
import { oldestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { readAppearances } from "../account/appearance";
import { namedPageOf, selectSeenAthletes } from "../social/athletes";
import { hasAttendee, hasMember, hasTie, isSeenBy, type Condition } from "../social/conditions";

const OVER_AFTER_MS = 12 * HOUR_MS;

type EventRow = InferResult<ReturnType<typeof selectVisibleEvents>>[number];

export async function listEvents(
  call: Call,
  { groupId, cursor }: { groupId?: string; cursor?: string },
): Promise<Page<SocialEvent>> {
  const { db, userId, nowMs } = call;
  const coming = selectVisibleEvents(db, userId).where("startAtMs", ">", nowMs - OVER_AFTER_MS);
  const events = groupId ? coming.where("groupId", "=", groupId) : coming.where(concerns(userId));
  const page = await oldestFirstPage(events, { time: "startAtMs", id: "socialEvent.id" }, cursor);
  return { ...page, items: await showEvents(call, page.items) };
}

export async function readEvent(call: Call, id: string): Promise<SocialEvent> {
  const { db, userId } = call;
  const [event] = await showEvents(call, [await readVisibleEvent(db, userId, id)]);
  return event!;
}

export function readVisibleEvent(db: Db, viewerId: string, id: string): Promise<EventRow> {
  return selectVisibleEvents(db, viewerId)
    .where("socialEvent.id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("event"));
}

export async function listAttendees(
  db: Db,
  viewerId: string,
  { id, cursor }: { id: string; cursor?: string },
): Promise<Page<NamedAthlete>> {
  await readVisibleEvent(db, viewerId, id);
  const attendees = selectSeenAthletes(db, viewerId)
    .innerJoin("eventAttendee", "eventAttendee.userId", "user.id")
    .where("eventId", "=", id);
  return namedPageOf(await oldestFirstPage(attendees, { time: "sinceMs", id: "userId" }, cursor));
}

function selectVisibleEvents(db: Db, viewerId: string) {
  return db
    .selectFrom("socialEvent")
    .leftJoin("socialGroup", "socialGroup.id", "socialEvent.groupId")
    .selectAll("socialEvent")
    .select("socialGroup.name as groupName")
    .select(({ selectFrom, fn }) => {
      const attendees = selectFrom("eventAttendee")
        .select(fn.countAll<number>().as("count"))
        .whereRef("eventId", "=", "socialEvent.id");
      return [
        attendees.where(isSeenBy(viewerId, "eventAttendee.userId")).as("attendeeCount"),
        attendees.where("userId", "=", viewerId).as("ownCount"),
      ];
    })
    .where((event) => {
      const isInAudience = event.or([
        event("audience", "=", "everyone"),
        event("audience", "=", "friends").and(hasTie(viewerId, ["friend"], "socialEvent.hostId")),
        event("audience", "=", "group").and(hasMember(viewerId, "socialEvent.groupId")),
      ]);
      return event.or([
        hasAttendee(viewerId, "socialEvent.id"),
        isInAudience.and(isSeenBy(viewerId, "socialEvent.hostId")),
      ]);
    });
}

/** A stranger's event for everyone is listed only in their region. Those who have chosen none count as one. */
function concerns(viewerId: string): Condition {
  const event = expressionBuilder<Tables, "socialEvent">();
  const regions = event.selectFrom("user").select("region");
  return event.or([
    event("audience", "!=", "everyone"),
    hasAttendee(viewerId, "socialEvent.id"),
    hasTie(viewerId, ["follow", "friend"], "socialEvent.hostId"),
    event(
      regions.whereRef("user.id", "=", "socialEvent.hostId"),
      "is not distinct from",
      regions.where("user.id", "=", viewerId),
    ),
  ]);
}

async function showEvents({ db, userId, nowMs }: Call, rows: EventRow[]): Promise<SocialEvent[]> {
  const athleteIds = rows.map(({ hostId }) => hostId);
  const appearanceOf = await readAppearances(db, { viewerId: userId, athleteIds, place: "social" });
  return rows.map(({ hostId, lat, lon, ...row }) => ({
    ...row,
    host: appearanceOf(hostId),
    position: lat === null || lon === null ? null : { lat, lon },
    isMine: hostId === userId,
    isAttending: row.ownCount === 1,
    isOver: row.startAtMs <= nowMs - OVER_AFTER_MS,
    attendeeCount: row.attendeeCount ?? 0,
  }));
}
