import type { EventAudience } from "@stomp/contract/social/kinds";
import { utcDay } from "@stomp/rules/time";
import type { Call } from "../../call";
import type { Db } from "../../db/database";
import { recheckAthletes } from "../../realtime/publish";
import { publishRecord } from "../../records/records";

// Friendships, blocks and groups all end attendance, so it lives below them and the events.

type Attendance = { eventId: string; userId: string };
type Appointment = { id: string; title: string; startAtMs: number; placeName: string };

export async function addAttendance(
  { db, userId, nowMs }: Call,
  event: Appointment,
): Promise<void> {
  await db
    .insertInto("eventAttendee")
    .values({ eventId: event.id, userId, sinceMs: nowMs })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await putInSchedule(db, userId, event);
}

export function putInSchedule(
  db: Db,
  userId: string,
  { id, title, startAtMs, placeName }: Appointment,
): Promise<void> {
  const body = { title, startAtMs, placeName };
  return publishRecord(db, { userId, kind: "attendedEvent", id, day: utcDay(startAtMs), body });
}

export async function endAttendances(db: Db, attendances: Attendance[]): Promise<void> {
  for (const { eventId, userId } of attendances) {
    await db
      .deleteFrom("eventAttendee")
      .where("eventId", "=", eventId)
      .where("userId", "=", userId)
      .execute();
    await publishRecord(db, { userId, kind: "attendedEvent", id: eventId, body: null });
    recheckAthletes(db, [userId]);
  }
}

/** Takes each of two athletes out of the events that the other hosts for these audiences. */
export async function endAttendanceBetween(
  db: Db,
  pairIds: string[],
  audiences: readonly EventAudience[],
): Promise<void> {
  const attendances = await db
    .selectFrom("eventAttendee")
    .innerJoin("socialEvent", "socialEvent.id", "eventId")
    .select(["eventId", "userId"])
    .where("userId", "in", pairIds)
    .where("hostId", "in", pairIds)
    .whereRef("hostId", "!=", "userId")
    .where("audience", "in", audiences)
    .execute();
  await endAttendances(db, attendances);
}
