import type { GroupDraft } from "@stomp/contract/social/groups";
import { invitationNotice } from "@stomp/contract/social/notifications";
import type { Call } from "../../call";
import { toFlag } from "../../db/columns";
import type { Db, Tables } from "../../db/database";
import { ApiError, notFound } from "../../http/errors";
import { recheckAthletes } from "../../realtime/publish";
import { cancelEvents } from "../events/changeEvents";
import { endAttendances } from "../social/attendance";
import { tellAthletes } from "../social/notices";
import { readStanding } from "../social/standing";
import { readGroup, readGroupAsMember, requireGroupOwner } from "./readGroups";

const MAX_MEMBERS = 1000;

type Place = { groupId: string; userId: string };
type GroupAndAthlete = { id: string; athleteId: string };

export async function saveGroup(
  { db, userId, nowMs }: Call,
  { id, ...draft }: GroupDraft,
): Promise<void> {
  const before = await findOwner(db, id);
  if (before && before.ownerId !== userId) throw notFound("group");
  const details = { ...draft, isOpen: toFlag(draft.isOpen) };
  await db
    .insertInto("socialGroup")
    .values({ id, ownerId: userId, createdAtMs: nowMs, ...details })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(details))
    .execute();
  if (!before) await storeMember(db, { groupId: id, userId, state: "member", sinceMs: nowMs });
}

export async function deleteOwnGroup(
  { db, userId, nowMs }: Call,
  { id }: { id: string },
): Promise<void> {
  await requireGroupOwner(db, userId, id);
  await removeGroup(db, id, nowMs);
}

/** Takes a group away with its posts and events. The caller checks who may. */
export async function removeGroup(db: Db, groupId: string, nowMs: number): Promise<void> {
  const members = await selectMembers(db, groupId).execute();
  await cancelEvents(db, { groupId }, nowMs);
  await db.deleteFrom("socialGroup").where("id", "=", groupId).execute();
  recheckAthletes(
    db,
    members.map(({ userId }) => userId),
  );
}

export async function joinGroup(
  { db, userId, nowMs }: Call,
  { id }: { id: string },
): Promise<void> {
  const { membership, memberCount } = await readGroup(db, userId, id);
  if (membership === "member" || membership === "owner") return;
  if (membership === "removed") throw removedFromGroup();
  if (memberCount >= MAX_MEMBERS)
    throw new ApiError(409, "GROUP_FULL", `A group takes ${MAX_MEMBERS} members.`);
  await storeMember(db, { groupId: id, userId, state: "member", sinceMs: nowMs });
}

/** Any member invites to an open group. Only the owner invites to a closed one, or back after a removal. */
export async function inviteToGroup(call: Call, { id, athleteId }: GroupAndAthlete): Promise<void> {
  const { db, userId, nowMs } = call;
  const { name, isOpen, membership } = await readGroupAsMember(db, userId, id);
  if (!isOpen && membership !== "owner")
    throw new ApiError(403, "FORBIDDEN", "Only the owner invites to this group.");
  await readStanding(db, { viewerId: userId, athleteId });

  const place = { groupId: id, userId: athleteId };
  const before = await db
    .selectFrom("groupMember")
    .select("state")
    .where((row) => row.and(place))
    .executeTakeFirst();
  if (before?.state === "invited") return;
  if (before?.state === "member")
    throw new ApiError(409, "ALREADY_IN_GROUP", "They are in the group already.");
  if (before && membership !== "owner") throw removedFromGroup();
  await storeMember(db, { ...place, state: "invited", sinceMs: nowMs });
  await tellAthletes(call, invitationNotice, {
    userIds: [athleteId],
    params: { groupId: id, name },
    groupKey: id,
  });
}

export async function removeMember(
  { db, userId, nowMs }: Call,
  { id, athleteId }: GroupAndAthlete,
): Promise<void> {
  await requireGroupOwner(db, userId, id);
  const member = await selectMembers(db, id).where("userId", "=", athleteId).executeTakeFirst();
  if (!member || athleteId === userId) throw notFound("member");
  const place = { groupId: id, userId: athleteId };
  await storeMember(db, { ...place, state: "removed", sinceMs: nowMs });
  await withdrawAccess(db, place, nowMs);
}

/** An owner's group passes to its longest-standing member, and ends where there is none. */
export async function leaveGroup(
  { db, userId, nowMs }: Call,
  { id }: { id: string },
): Promise<void> {
  const place = { groupId: id, userId };
  await db
    .deleteFrom("groupMember")
    .where((row) => row.and(place))
    .where("state", "!=", "removed")
    .execute();
  await withdrawAccess(db, place, nowMs);
  if ((await findOwner(db, id))?.ownerId !== userId) return;

  const heir = await selectMembers(db, id)
    .orderBy("sinceMs")
    .orderBy("userId")
    .limit(1)
    .executeTakeFirst();
  if (heir)
    await db
      .updateTable("socialGroup")
      .set({ ownerId: heir.userId })
      .where("id", "=", id)
      .execute();
  else await removeGroup(db, id, nowMs);
}

/** A former member neither hosts nor attends the group's events, and hears no more of its chat. */
async function withdrawAccess(db: Db, { groupId, userId }: Place, nowMs: number): Promise<void> {
  await cancelEvents(db, { groupId, hostId: userId }, nowMs);
  const attendances = await db
    .selectFrom("eventAttendee")
    .innerJoin("socialEvent", "socialEvent.id", "eventId")
    .select(["eventId", "userId"])
    .where((row) => row.and({ groupId, userId }))
    .execute();
  await endAttendances(db, attendances);
  recheckAthletes(db, [userId]);
}

async function storeMember(db: Db, member: Tables["groupMember"]): Promise<void> {
  await db
    .insertInto("groupMember")
    .values(member)
    .onConflict((conflict) => conflict.columns(["groupId", "userId"]).doUpdateSet(member))
    .execute();
}

function selectMembers(db: Db, groupId: string) {
  return db
    .selectFrom("groupMember")
    .select("userId")
    .where("groupId", "=", groupId)
    .where("state", "=", "member");
}

function findOwner(db: Db, id: string) {
  return db.selectFrom("socialGroup").select("ownerId").where("id", "=", id).executeTakeFirst();
}

function removedFromGroup(): ApiError {
  return new ApiError(
    403,
    "REMOVED_FROM_GROUP",
    "Only the owner can invite a removed member back.",
  );
}
