import { COMPETING_STATES, RUNNING_STATES } from "@stomp/rules/championships/championship";
import type { Db } from "../../db/database";
import { isManagedBy } from "./championships";

type AthleteNow = { userId: string; nowMs: number };

/** Those that the athlete can share a position with. */
export function listLiveChampionships(
  db: Db,
  athlete: AthleteNow,
): Promise<{ id: string; name: string }[]> {
  return selectLive(db, athlete)
    .where("entry.state", "in", COMPETING_STATES)
    .orderBy("endAtMs")
    .execute();
}

/** Its entrants and its organiser may, while it is live. */
export async function mayWatchChampionship(
  db: Db,
  { championshipId, ...athlete }: AthleteNow & { championshipId: string },
): Promise<boolean> {
  const watched = await selectLive(db, athlete)
    .where("championship.id", "=", championshipId)
    .where((row) => row("entry.state", "in", COMPETING_STATES).or(isManagedBy(athlete.userId)))
    .executeTakeFirst();
  return watched !== undefined;
}

function selectLive(db: Db, { userId, nowMs }: AthleteNow) {
  return db
    .selectFrom("championship")
    .leftJoin("championshipEntry as entry", (join) =>
      join.onRef("entry.championshipId", "=", "championship.id").on("entry.userId", "=", userId),
    )
    .select(["championship.id", "name"])
    .where("championship.state", "in", RUNNING_STATES)
    .where("startAtMs", "<=", nowMs)
    .where("endAtMs", ">", nowMs);
}
