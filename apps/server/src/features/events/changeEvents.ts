import type { EventDraft } from "@stomp/contract/social/events";
import { eventNotice } from "@stomp/contract/social/notifications";
import type { Call } from "../../call";
import type { Db, Tables } from "../../db/database";
import { ApiError, notFound } from "../../http/errors";
import { notify } from "../../notifications/notify";
import { addAttendance, endAttendances, putInSchedule } from "../social/attendance";
import { isGroupMember } from "../social/standing";
import { readEvent } from "./readEvents";

/** A change is written to each attendee's schedule. */
const MAX_ATTENDEES = 500;
const TIME_AND_PLACE = ["startAtMs", "placeName", "lat", "lon"] as const;

type StoredEvent = Tables["socialEvent"];

export async function saveEvent(call: Call, { position, ...draft }: EventDraft): Promise<void> {
  const { db, userId, nowMs } = call;
  const before = await db
    .selectFrom("socialEvent")
    .selectAll()
    .where("id", "=", draft.id)
    .executeTakeFirst();
  if (before && before.hostId !== userId) throw notFound("event");
  if (draft.startAtMs !== before?.startAtMs && draft.startAtMs < nowMs) {
    throw new ApiError(422, "EVENT_IN_PAST", "An event cannot start in the past.");
  }
  const event = {
    ...draft,
    hostId: userId,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
  };
  if (before) await editEvent(db, before, event, nowMs);
  else await createEvent(call, event);
}

async function createEvent(call: Call, event: StoredEvent): Promise<void> {
  const { db, userId } = call;
  const { groupId } = event;
  if (groupId && !(await isGroupMember(db, { userId, groupId }))) throw notFound("group");
  await db.insertInto("socialEvent").values(event).execute();
  await addAttendance(call, event);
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
  if (TIME_AND_PLACE.some((field) => event[field] !== before[field])) {
    await tellGuests(db, event, { isCancelled: false, nowMs });
  }
}

export async function cancelOwnEvent(call: Call, { id }: { id: string }): Promise<void> {
  const { db, nowMs } = call;
  if (!(await readEvent(call, id)).isMine) throw notFound("event");
  await cancelEvents(db, { id }, nowMs);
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

export async function attendEvent(call: Call, { id }: { id: string }): Promise<void> {
  const event = await readEvent(call, id);
  if (event.isAttending) return;
  if (event.isOver) throw new ApiError(409, "EVENT_OVER", "This event is over.");
  if (event.attendeeCount >= MAX_ATTENDEES)
    throw new ApiError(409, "EVENT_FULL", `An event takes ${MAX_ATTENDEES} athletes.`);
  await addAttendance(call, event);
}

export async function leaveEvent(call: Call, { id }: { id: string }): Promise<void> {
  const { db, userId } = call;
  const { isMine, isAttending } = await readEvent(call, id);
  if (isMine)
    throw new ApiError(409, "CONFLICT", "The host can cancel an event, but not leave it.");
  if (isAttending) await endAttendances(db, [{ eventId: id, userId }]);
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
