import type { DayRange } from "@stomp/rules/calendar";
import type { MissionEffort } from "@stomp/rules/progress/missions";
import { addDays } from "@stomp/rules/time";
import { sql } from "kysely";
import type { Db } from "../../db/database";

/** How many of an activity's cells its athlete had not been in before. */
const newCellCount = sql<number>`(
  select count(*) from "cellShare" as visit
  where visit."activityId" = activity.id and not exists (
    select 1 from "cellShare" as earlier
    where earlier."holderId" = visit."holderId" and earlier."cellKey" = visit."cellKey"
      and earlier."endAtMs" < visit."endAtMs"
  )
)`;

export function selectEfforts(db: Db, userId: string) {
  return db
    .selectFrom("activity")
    .select(["sport", "source", "status", "day", "distanceM", "movingS", "ascentM", "captureCount"])
    .where("userId", "=", userId);
}

/** Also gives some of the days around: the index is by start, and an activity's day is local. */
export function selectEffortsAround(db: Db, userId: string, { from, to }: DayRange) {
  return selectEfforts(db, userId)
    .where("startAtMs", ">=", Date.parse(addDays(from, -1)))
    .where("startAtMs", "<", Date.parse(addDays(to, 2)));
}

export function readMissionEfforts(
  db: Db,
  userId: string,
  days: DayRange,
): Promise<MissionEffort[]> {
  return selectEffortsAround(db, userId, days).select(newCellCount.as("newCellCount")).execute();
}
