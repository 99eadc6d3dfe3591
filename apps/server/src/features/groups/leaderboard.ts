import { namedAthleteOf } from "@stomp/contract/account/schemas";
import type { Discipline, Leader } from "@stomp/contract/social/groups";
import { isOnFoot, isRide, SPORTS } from "@stomp/rules/activities/sport";
import { firstDayOfPeriod } from "@stomp/rules/rankings/periods";
import { rankByDistance } from "@stomp/rules/social/leaderboard";
import type { Call } from "../../call";
import { selectSeenAthletes } from "../social/athletes";
import { readGroupAsMember } from "./readGroups";

const LEADER_COUNT = 50;

export async function readLeaderboard(
  { db, userId, nowMs }: Call,
  { id, discipline }: { id: string; discipline: Discipline },
): Promise<Leader[]> {
  await readGroupAsMember(db, userId, id);
  const totals = await selectSeenAthletes(db, userId)
    .innerJoin("groupMember", "groupMember.userId", "user.id")
    .innerJoin("activity", "activity.userId", "user.id")
    .select(({ fn }) => [
      fn.sum<number>("distanceM").as("distanceM"),
      fn.countAll<number>().as("activityCount"),
    ])
    .where("groupId", "=", id)
    .where("state", "=", "member")
    .where("startAtMs", ">=", Date.parse(firstDayOfPeriod("week", nowMs)))
    .where("sport", "in", SPORTS.filter(discipline === "ride" ? isRide : isOnFoot))
    .where("status", "=", "saved")
    .where("source", "!=", "manual")
    .groupBy("user.id")
    .orderBy("handle")
    .execute();
  return rankByDistance(totals)
    .filter((total, index) => index < LEADER_COUNT || total.id === userId)
    .map((total) => ({ ...total, athlete: namedAthleteOf(total) }));
}
