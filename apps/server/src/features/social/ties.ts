import type { Standing } from "@stomp/contract/social/athletes";
import { followNotice, friendNotice } from "@stomp/contract/social/notifications";
import type { Call } from "../../call";
import type { Db } from "../../db/database";
import type { TieKind } from "../../db/tables/social";
import { ApiError, notFound } from "../../http/errors";
import { recheckAthletes } from "../../realtime/publish";
import { readProfile } from "../account/profile";
import { endAttendanceBetween } from "./attendance";
import { tellAthletes } from "./notices";
import { readStanding } from "./standing";

/** The feed reads from all of them. */
const MAX_TIES = 2000;

type Tie = { fromId: string; kind: TieKind; toId: string };
type Other = { id: string };

export async function follow(call: Call, { id }: Other): Promise<void> {
  const { db, userId, nowMs } = call;
  const { following } = await readStandingForNewTie(call, id);
  const isPublic = (await readProfile(db, id)).consents.publicProfile;
  if (following === "approved" || (following === "requested" && !isPublic)) return;

  await removeTies(db, userId, ["followRequest"], id);
  await addTie(
    db,
    { fromId: userId, kind: isPublic ? "follow" : "followRequest", toId: id },
    nowMs,
  );
  await tellAthletes(call, followNotice, {
    userIds: [id],
    params: { step: isPublic ? "followed" : "requested" },
  });
}

export function unfollow({ db, userId }: Call, { id }: Other): Promise<void> {
  return removeTies(db, userId, ["follow", "followRequest"], id);
}

export async function approveFollower(call: Call, { id }: Other): Promise<void> {
  const { db, userId, nowMs } = call;
  const { followedBy } = await readStanding(db, { viewerId: userId, athleteId: id });
  if (followedBy === "approved") return;
  if (followedBy === "none") throw notFound("request");

  await removeTies(db, id, ["followRequest"], userId);
  await addTie(db, { fromId: id, kind: "follow", toId: userId }, nowMs);
  await tellAthletes(call, followNotice, { userIds: [id], params: { step: "approved" } });
}

export function removeFollower({ db, userId }: Call, { id }: Other): Promise<void> {
  return removeTies(db, id, ["follow", "followRequest"], userId);
}

export async function befriend(call: Call, { id }: Other): Promise<void> {
  const { db, userId, nowMs } = call;
  const { friendship } = await readStandingForNewTie(call, id);
  if (friendship === "none") {
    await addTie(db, { fromId: userId, kind: "friendRequest", toId: id }, nowMs);
    await tellAthletes(call, friendNotice, { userIds: [id], params: { step: "requested" } });
  }
  if (friendship === "received") {
    await removeTies(db, id, ["friendRequest"], userId);
    await addTie(db, { fromId: userId, kind: "friend", toId: id }, nowMs);
    await addTie(db, { fromId: id, kind: "friend", toId: userId }, nowMs);
    await tellAthletes(call, friendNotice, { userIds: [id], params: { step: "accepted" } });
  }
}

/** What only friends have goes with the friendship. */
export async function unfriend({ db, userId }: Call, { id }: Other): Promise<void> {
  const pairIds = [userId, id];
  await removeTies(db, userId, ["friend", "friendRequest"], id);
  await removeTies(db, id, ["friend", "friendRequest"], userId);
  await db
    .deleteFrom("partnerTag")
    .where("userId", "in", pairIds)
    .where("partnerId", "in", pairIds)
    .where("isDeclined", "=", 0)
    .execute();
  await endAttendanceBetween(db, pairIds, ["friends"]);
  recheckAthletes(db, pairIds);
}

async function readStandingForNewTie({ db, userId }: Call, athleteId: string): Promise<Standing> {
  if (athleteId === userId) throw notFound("athlete");
  const standing = await readStanding(db, { viewerId: userId, athleteId });
  const { count } = await db
    .selectFrom("tie")
    .select(db.fn.countAll<number>().as("count"))
    .where("fromId", "=", userId)
    .executeTakeFirstOrThrow();
  if (count >= MAX_TIES) {
    throw new ApiError(
      422,
      "TOO_MANY_TIES",
      `An account can have ${MAX_TIES} follows and friends.`,
    );
  }
  return standing;
}

async function addTie(db: Db, tie: Tie, createdAtMs: number): Promise<void> {
  await db
    .insertInto("tie")
    .values({ ...tie, createdAtMs })
    .execute();
}

async function removeTies(db: Db, fromId: string, kinds: TieKind[], toId: string): Promise<void> {
  await db
    .deleteFrom("tie")
    .where("fromId", "=", fromId)
    .where("kind", "in", kinds)
    .where("toId", "=", toId)
    .execute();
}
