import type { Activity } from "@stomp/contract/activities/schemas";
import { isCompetitive } from "@stomp/rules/progress/effort";
import { tierOf } from "@stomp/rules/progress/xp";
import { firstDayOfPeriod, RANKING_PERIODS } from "@stomp/rules/rankings/periods";
import { DAY_MS } from "@stomp/rules/time";
import { ROWS_PER_STATEMENT } from "../../db/columns";
import type { Db } from "../../db/database";
import { inBatches, type Job } from "../../jobs/job";
import type { ActivityChange } from "../activities/activityChange";

type League = { tier: number; region: string | null };

export async function readLeague(db: Db, userId: string): Promise<League> {
  const { xp, region } = await db
    .selectFrom("user")
    .leftJoin("progress", "progress.userId", "user.id")
    .select(["progress.xp", "user.region"])
    .where("user.id", "=", userId)
    .executeTakeFirstOrThrow();
  return { tier: tierOf(xp ?? 0), region };
}

/** Moves an athlete's scores along after their tier or their region has changed. */
export async function followLeague(db: Db, userId: string): Promise<void> {
  await db
    .updateTable("score")
    .set(await readLeague(db, userId))
    .where("userId", "=", userId)
    .execute();
}

export async function updateScores(
  db: Db,
  { userId, before, after, nowMs }: ActivityChange,
): Promise<void> {
  const league = await readLeague(db, userId);
  const takenBack = scoresOf(before, nowMs).map((score) => ({ ...score, xp: -score.xp }));
  for (const scores of [takenBack, scoresOf(after, nowMs)]) {
    if (scores.length === 0) continue;
    await db
      .insertInto("score")
      .values(scores.map((score) => ({ userId, ...league, ...score })))
      .onConflict((conflict) =>
        conflict
          .columns(["userId", "period", "firstDay"])
          .doUpdateSet((row) => ({ xp: row("score.xp", "+", row.ref("excluded.xp")) })),
      )
      .execute();
  }
  if (before)
    await db.deleteFrom("score").where("userId", "=", userId).where("xp", "<=", 0).execute();
}

/** What an activity adds to each period that has not ended. */
function scoresOf(activity: Activity | null, nowMs: number) {
  if (!activity || !isCompetitive(activity) || activity.xp.total === 0) return [];
  return RANKING_PERIODS.map((period) => ({
    period,
    firstDay: firstDayOfPeriod(period, Date.parse(activity.startAt)),
    xp: activity.xp.total,
  })).filter(({ period, firstDay }) => firstDay >= firstDayOfPeriod(period, nowMs));
}

export const forgetEndedScores: Job = {
  name: "forgetEndedScores",
  everyMs: DAY_MS,
  async run({ db, clock }) {
    for (const period of RANKING_PERIODS) {
      const firstDay = firstDayOfPeriod(period, clock.nowMs());
      await inBatches(db, async (db) => {
        const userIds = db
          .selectFrom("score")
          .select("userId")
          .where("period", "=", period)
          .where("firstDay", "<", firstDay)
          .orderBy("firstDay")
          .limit(ROWS_PER_STATEMENT);
        const { numDeletedRows } = await db
          .deleteFrom("score")
          .where("userId", "in", userIds)
          .where("period", "=", period)
          .where("firstDay", "<", firstDay)
          .executeTakeFirstOrThrow();
        return Number(numDeletedRows);
      });
    }
  },
};
