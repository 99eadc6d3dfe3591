import type { EventDraft } from "@stomp/contract/social/events";
import { eventNotice } from "@stomp/contract/social/notifications";
import type { Db, Tables } from "../../db/database";
import { ApiError, notFound } from "../../http/errors";
import { notify } from "../../notifications/notify";
import { addAttendance, endAttendances, putInSchedule } from "../social/attendance";
import type { Actor } from "../social/procedures";
import { isGroupMember } from "../social/standing";
import { readEvent } from "./readEvents";

/** A change is written to each attendee's schedule. */
const MAX_ATTENDEES = 500;

type StoredEvent = Tables["socialEvent"];

export async function saveEvent(
  db: Db,
  actor: Actor,
  { position, ...draft }: EventDraft,
): Promise<void> {
  const before = await db
    .selectFrom("socialEvent")
    .selectAll()
    .where("id", "=", draft.id)
    .executeTakeFirst();
  if (before && before.hostId !== actor.userId) throw notFound("event");
  if (draft.startAtMs !== before?.startAtMs && draft.startAtMs < actor.nowMs) {
    throw new ApiError(422, "EVENT_IN_PAST", "An event cannot start in the past.");
  }
  const event = {
    ...draft,
    hostId: actor.userId,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
  };
  if (before) await editEvent(db, before, event, actor.nowMs);
  else await createEvent(db, actor, event);
}

async function createEvent(db: Db, actor: Actor, event: StoredEvent): Promise<void> {
  const { groupId } = event;
  if (groupId && !(await isGroupMember(db, { userId: actor.userId, groupId })))
    throw notFound("group");
  await db.insertInto("socialEvent").values(event).execute();
  await addAttendance(db, actor, event);
}

async function editEvent(
  db: Db,
  before: StoredEvent,
  event: StoredEvent,
  nowMs: number,
): Promise<void> {
  const { id, audience, groupId } = before;
  await db
    .updateTable("socialEvent")
    .set({ ...event, audience, groupId })
    .where("id", "=", id)
    .execute();
  for (const { userId } of await listAttendances(db, id)) await putInSchedule(db, userId, event);
  if (event.startAtMs !== before.startAtMs || event.placeName !== before.placeName) {
    await tellGuests(db, event, { isCancelled: false, nowMs });
  }
}

export async function cancelOwnEvent(db: Db, actor: Actor, { id }: { id: string }): Promise<void> {
  if (!(await readEvent(db, actor, id)).isMine) throw notFound("event");
  await cancelEvents(db, { id }, actor.nowMs);
}

type EventFilter = { id: string } | { groupId: string; hostId?: string } | { hostId: string };

/** Deletes the events and takes them out of everyone's schedule. The caller checks who may. */
export async function cancelEvents(db: Db, filter: EventFilter, nowMs: number): Promise<void> {
  const events = await db
    .selectFrom("socialEvent")
    .selectAll()
    .where((event) => event.and(filter))
    .execute();
  for (const event of events) {
    if (event.startAtMs > nowMs) await tellGuests(db, event, { isCancelled: true, nowMs });
    await endAttendances(db, await listAttendances(db, event.id));
    await db.deleteFrom("socialEvent").where("id", "=", event.id).execute();
  }
}

export async function attendEvent(db: Db, actor: Actor, { id }: { id: string }): Promise<void> {
  const event = await readEvent(db, actor, id);
  if (event.isAttending) return;
  if (event.isOver) throw new ApiError(409, "EVENT_OVER", "This event is over.");
  if (event.attendeeCount >= MAX_ATTENDEES)
    throw new ApiError(409, "EVENT_FULL", `An event takes ${MAX_ATTENDEES} athletes.`);
  await addAttendance(db, actor, event);
}

export async function leaveEvent(db: Db, actor: Actor, { id }: { id: string }): Promise<void> {
  const { isMine, isAttending } = await readEvent(db, actor, id);
  if (isMine)
    throw new ApiError(409, "CONFLICT", "The host can cancel an event, but not leave it.");
  if (isAttending) await endAttendances(db, [{ eventId: id, userId: actor.userId }]);
}

async function tellGuests(
  db: Db,
  { id, title, hostId }: StoredEvent,
  { isCancelled, nowMs }: { isCancelled: boolean; nowMs: number },
): Promise<void> {
  const userIds = (await listAttendances(db, id))
    .map(({ userId }) => userId)
    .filter((userId) => userId !== hostId);
  await notify(db, eventNotice, {
    userIds,
    params: { eventId: id, title, isCancelled },
    nowMs,
    groupKey: id,
  });
}

function listAttendances(db: Db, eventId: string) {
  return db
    .selectFrom("eventAttendee")
    .select(["eventId", "userId"])
    .where("eventId", "=", eventId)
    .execute();
}
