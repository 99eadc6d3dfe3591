import type { Standing } from "@stomp/contract/social/athletes";
import type { Db } from "../../db/database";
import type { TieKind } from "../../db/tables/social";
import { ApiError, notFound } from "../../http/errors";
import { isSeenBy } from "./conditions";

export type Pair = { viewerId: string; athleteId: string };

export async function hasOptedIn(db: Db, userId: string): Promise<boolean> {
  const user = await db
    .selectFrom("user")
    .select("social")
    .where("id", "=", userId)
    .executeTakeFirst();
  return user?.social === 1;
}

export async function requireOptedIn(db: Db, userId: string): Promise<void> {
  if (!(await hasOptedIn(db, userId))) {
    throw new ApiError(403, "SOCIAL_OFF", "Switch on social features first.");
  }
}

/** Null where the viewer cannot see the athlete: after a block either way, a suspension, or without both opt-ins. */
export async function findStanding(
  db: Db,
  { viewerId, athleteId }: Pair,
): Promise<Standing | null> {
  if (!(await hasOptedIn(db, viewerId))) return null;
  const athlete = await db
    .selectFrom("user")
    .select("id")
    .where("id", "=", athleteId)
    .where(isSeenBy(viewerId, "user.id"))
    .executeTakeFirst();
  if (!athlete) return null;

  const sent = await readTies(db, viewerId, athleteId);
  const received = await readTies(db, athleteId, viewerId);
  return {
    friendship: friendshipOf(sent, received),
    following: followingOf(sent),
    followedBy: followingOf(received),
  };
}

export async function readStanding(db: Db, pair: Pair): Promise<Standing> {
  const standing = await findStanding(db, pair);
  if (!standing) throw notFound("athlete");
  return standing;
}

export async function areFriends(db: Db, pair: Pair): Promise<boolean> {
  return (await findStanding(db, pair))?.friendship === "friends";
}

export async function isGroupMember(
  db: Db,
  { userId, groupId }: { userId: string; groupId: string },
): Promise<boolean> {
  const member = await db
    .selectFrom("groupMember")
    .select("userId")
    .where((row) => row.and({ userId, groupId, state: "member" }))
    .executeTakeFirst();
  return member !== undefined && hasOptedIn(db, userId);
}

export async function isAttending(
  db: Db,
  { userId, eventId }: { userId: string; eventId: string },
): Promise<boolean> {
  const attendee = await db
    .selectFrom("eventAttendee")
    .select("userId")
    .where((row) => row.and({ userId, eventId }))
    .executeTakeFirst();
  return attendee !== undefined && hasOptedIn(db, userId);
}

async function readTies(db: Db, fromId: string, toId: string): Promise<TieKind[]> {
  const ties = await db
    .selectFrom("tie")
    .select("kind")
    .where("fromId", "=", fromId)
    // Naming every kind lets the primary key find the rows.
    .where("kind", "in", ["follow", "followRequest", "friend", "friendRequest"])
    .where("toId", "=", toId)
    .execute();
  return ties.map(({ kind }) => kind);
}

function friendshipOf(sent: TieKind[], received: TieKind[]): Standing["friendship"] {
  if (sent.includes("friend")) return "friends";
  if (sent.includes("friendRequest")) return "sent";
  return received.includes("friendRequest") ? "received" : "none";
}

function followingOf(ties: TieKind[]): Standing["following"] {
  if (ties.includes("follow")) return "approved";
  return ties.includes("followRequest") ? "requested" : "none";
}
