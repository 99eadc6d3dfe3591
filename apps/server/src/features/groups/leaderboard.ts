import { namedAthleteOf } from "@stomp/contract/account/schemas";
import type { Discipline, Leader } from "@stomp/contract/social/groups";
import { isOnFoot, isRide, SPORTS } from "@stomp/rules/activities/sport";
import { firstDayOfPeriod } from "@stomp/rules/rankings/periods";
import { rankByDistance } from "@stomp/rules/social/leaderboard";
import { sql } from "kysely";
import type { Call } from "../../call";
import { selectSeenAthletes } from "../social/athletes";
import { isSeenBy } from "../social/conditions";
import { readGroupAsMember } from "./readGroups";

const LEADER_COUNT = 50;

type LeaderboardRequest = { id: string; discipline: Discipline };

export async function readLeaderboard(call: Call, request: LeaderboardRequest): Promise<Leader[]> {
  const { db, userId } = call;
  await readGroupAsMember(db, userId, request.id);
  const leaders = rankByDistance(await readWeekTotals(call, request)).filter(
    (total, index) => index < LEADER_COUNT || total.userId === userId,
  );
  if (leaders.length === 0) return [];

  const leadersById = new Map(leaders.map((leader) => [leader.userId, leader]));
  const athletes = await selectSeenAthletes(db, userId)
    .where("user.id", "in", [...leadersById.keys()])
    .orderBy("handle")
    .execute();
  return athletes
    .map((athlete) => ({ ...leadersById.get(athlete.id)!, athlete: namedAthleteOf(athlete) }))
    .sort((a, b) => a.place - b.place);
}

/** Summed member by member, since for a join PostgreSQL would read everybody's activities. */
async function readWeekTotals({ db, userId, nowMs }: Call, { id, discipline }: LeaderboardRequest) {
  const activities = db
    .selectFrom("activity")
    .where("activity.userId", "=", sql.ref<string>("groupMember.userId"))
    .where("startAtMs", ">=", Date.parse(firstDayOfPeriod("week", nowMs)))
    .where("sport", "in", SPORTS.filter(discipline === "ride" ? isRide : isOnFoot))
    .where("status", "=", "saved")
    .where("source", "!=", "manual");
  const totals = await db
    .selectFrom("groupMember")
    .select([
      "userId",
      activities.select(db.fn.sum<number>("distanceM").as("sum")).$asScalar().as("distanceM"),
      activities.select(db.fn.countAll<number>().as("count")).$asScalar().as("activityCount"),
    ])
    .where("groupId", "=", id)
    .where("state", "=", "member")
    .where(isSeenBy(userId, "groupMember.userId"))
    .orderBy("sinceMs")
    .orderBy("userId")
    .execute();
  return totals.filter(({ activityCount }) => activityCount > 0);
}
