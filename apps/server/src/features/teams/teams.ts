import { randomUUID } from "node:crypto";
import { MAX_TEAM_MEMBERS, type Team } from "@stomp/contract/championships/teams";
import type { CallerContext } from "../../context";
import type { Db, Tables } from "../../db/database";
import { ApiError, notFound } from "../../http/errors";
import { codeOfTyped, newReadableCode } from "../../readableCode";
import { readAppearances } from "../account/appearance";
import { COMPETING_STATES } from "@stomp/rules/championships/championship";
import { requirePremium } from "../subscription/subscription";

const INVITE_CODE_LENGTH = 8;
const SHOWN_CHAMPIONSHIPS = 10;

export function findTeamOf(db: Db, userId: string): Promise<Tables["team"] | undefined> {
  return db
    .selectFrom("teamMember")
    .innerJoin("team", "team.id", "teamId")
    .selectAll("team")
    .where("userId", "=", userId)
    .executeTakeFirst();
}

export async function readOwnTeam(db: Db, viewerId: string): Promise<Team | null> {
  const team = await findTeamOf(db, viewerId);
  if (!team) return null;
  const members = await listMembers(db, team.id);
  const athleteIds = members.map(({ userId }) => userId);
  const appearanceOf = await readAppearances(db, { viewerId, athleteIds, place: "game" });
  return {
    ...team,
    members: members.map(({ id, userId }) => ({
      id,
      athlete: appearanceOf(userId),
      isMe: userId === viewerId,
    })),
    championships: await listEntered(db, team.id),
  };
}

export async function createTeam(
  context: CallerContext,
  { name }: { name: string },
): Promise<void> {
  const { db, userId } = context;
  await requirePremium(context, userId, "championships");
  const team = { id: randomUUID(), name, inviteCode: newReadableCode(INVITE_CODE_LENGTH) };
  await db.insertInto("team").values(team).execute();
  await addMember(db, { teamId: team.id, userId, position: 1 });
}

export async function joinTeam(context: CallerContext, { code }: { code: string }): Promise<void> {
  const { db, userId } = context;
  await requirePremium(context, userId, "championships");
  const team = await db
    .selectFrom("team")
    .select("id")
    .where("inviteCode", "=", codeOfTyped(code))
    .executeTakeFirst();
  const members = team ? await listMembers(db, team.id) : [];
  const newest = members.at(-1);
  if (!newest) throw new ApiError(422, "UNKNOWN_INVITATION", "No team has this code.");
  if (members.length >= MAX_TEAM_MEMBERS) {
    throw new ApiError(409, "TEAM_FULL", `A team has at most ${MAX_TEAM_MEMBERS} members.`);
  }
  await addMember(db, { teamId: newest.teamId, userId, position: newest.position + 1 });
}

/** The longest-standing member is the captain, so the team passes on by itself. */
export async function leaveTeam(db: Db, userId: string): Promise<void> {
  const left = await db
    .deleteFrom("teamMember")
    .where("userId", "=", userId)
    .returning("teamId")
    .executeTakeFirst();
  if (!left || (await listMembers(db, left.teamId)).length > 0) return;
  const entry = await db
    .selectFrom("championshipEntry")
    .select("id")
    .where("teamId", "=", left.teamId)
    .limit(1)
    .executeTakeFirst();
  if (!entry) await db.deleteFrom("team").where("id", "=", left.teamId).execute();
}

export async function removeMember(
  { db, userId }: CallerContext,
  { id: membershipId }: { id: string },
): Promise<void> {
  const team = await findTeamOf(db, userId);
  const [captain, ...others] = team ? await listMembers(db, team.id) : [];
  if (captain?.userId !== userId || !others.some(({ id }) => id === membershipId))
    throw notFound("member");
  await db.deleteFrom("teamMember").where("id", "=", membershipId).execute();
  await db
    .updateTable("team")
    .set({ inviteCode: newReadableCode(INVITE_CODE_LENGTH) })
    .where("id", "=", captain.teamId)
    .execute();
}

async function addMember(db: Db, member: Omit<Tables["teamMember"], "id">): Promise<void> {
  if (await findTeamOf(db, member.userId))
    throw new ApiError(409, "IN_A_TEAM", "Leave your team first.");
  await db
    .insertInto("teamMember")
    .values({ ...member, id: randomUUID() })
    .execute();
}

function listMembers(db: Db, teamId: string) {
  return db
    .selectFrom("teamMember")
    .selectAll()
    .where("teamId", "=", teamId)
    .orderBy("position")
    .execute();
}

function listEntered(db: Db, teamId: string) {
  const entries = db
    .selectFrom("championshipEntry")
    .select("championshipId")
    .where("teamId", "=", teamId)
    .where("state", "in", COMPETING_STATES);
  return db
    .selectFrom("championship")
    .select(["id", "name"])
    .where("id", "in", entries)
    .where("state", "!=", "cancelled")
    .orderBy("endAtMs", "desc")
    .limit(SHOWN_CHAMPIONSHIPS)
    .execute();
}
