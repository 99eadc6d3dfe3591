import { setImmediate as yieldToRequests } from "node:timers/promises";
import { namedAthleteOf, type NamedAthlete } from "@stomp/contract/account/schemas";
import { GPS_SPORTS } from "@stomp/rules/activities/sport";
import { linesOf } from "@stomp/rules/recording/path";
import { wereTogether, type Sample } from "@stomp/rules/social/together";
import { clipLines } from "@stomp/rules/territory/zones";
import { DAY_MS } from "@stomp/rules/time";
import { sql } from "kysely";
import type { Db } from "../../db/database";
import { readAnalysedActivity } from "../activities/queries";
import { hasZonesOver, readActiveZones } from "../territory/zones";
import { selectSeenAthletes } from "./athletes";

const MAX_TRACKS_COMPARED = 30;

/** Friends' tracks are clipped first, so that made-up samples learn nothing about their private zones. */
export async function suggestPartners(
  db: Db,
  userId: string,
  samples: Sample[],
): Promise<NamedAthlete[]> {
  if (samples.length === 0) return [];
  const partners = new Map<string, NamedAthlete>();
  for (const { activityId, ...friend } of await listFriendsOutMeanwhile(db, userId, samples)) {
    await yieldToRequests();
    const { analysis } = await readAnalysedActivity(db, { userId: friend.id, id: activityId });
    // An old import has no zones over its start and finish yet.
    if (!(await hasZonesOver(db, friend.id, analysis.endpoints))) continue;
    const lines = clipLines(linesOf(analysis.path), await readActiveZones(db, friend.id));
    if (wereTogether(samples, lines)) partners.set(friend.id, namedAthleteOf(friend));
  }
  return [...partners.values()];
}

function listFriendsOutMeanwhile(db: Db, userId: string, samples: Sample[]) {
  const times = samples.map(({ atMs }) => atMs);
  const [fromMs, toMs] = [Math.min(...times), Math.max(...times)];
  return selectSeenAthletes(db, userId)
    .innerJoin("tie", "tie.toId", "user.id")
    .innerJoin("activity", "activity.userId", "user.id")
    .select("activity.id as activityId")
    .where("tie.fromId", "=", userId)
    .where("tie.kind", "=", "friend")
    .where((activity) => activity.between("startAtMs", fromMs - DAY_MS, toMs))
    .where("endAtMs", ">=", fromMs)
    .where("sport", "in", GPS_SPORTS)
    .orderBy(sql`abs("startAtMs" - ${fromMs})`)
    .limit(MAX_TRACKS_COMPARED)
    .execute();
}
