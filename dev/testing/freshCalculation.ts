import { groupBy, sumOf } from "@stomp/rules/lists";
import { activityXp } from "@stomp/rules/progress/xp";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { decodeTrack } from "@stomp/rules/recording/trackFormat";
import { standingOf } from "@stomp/rules/territory/shares";
import { isPrivateCell } from "@stomp/rules/territory/zones";
import { DAY_MS } from "@stomp/rules/time";
import type { Db } from "@stomp/server/db/database";
import { unpackHolders } from "@stomp/server/features/territory/storedHolders";
import { listRecords } from "@stomp/server/records/records";

/** XP, all-time ranking scores and cells, as the server has kept them up to date. */
export async function maintainedTotals(db: Db) {
  const xpByAthlete = (rows) =>
    new Map(rows.filter(({ xp }) => xp > 0).map(({ userId, xp }) => [userId, xp]));
  const summaries = await db.selectFrom("cellSummary").selectAll().execute();
  return {
    xp: xpByAthlete(await db.selectFrom("progress").selectAll().execute()),
    scores: xpByAthlete(
      await db.selectFrom("score").selectAll().where("period", "=", "all").execute(),
    ),
    cells: new Map(
      summaries.map(({ cellKey, totalWeight, holders }) => [
        cellKey,
        { totalWeight, holders: unpackHolders(JSON.parse(holders)) },
      ]),
    ),
  };
}

/** The same, worked out from the tracks, the stored captures, the zones and the missions done. */
export async function freshCalculation(db: Db) {
  const activities = await readAnalysedActivities(db);
  const [xp, scores] = [new Map(), new Map()];
  for (const [userId, own] of groupBy(activities, ({ userId }) => userId)) {
    const missions = (await listRecords(db, { userId, kind: "mission" })).map(({ body }) => body);
    scores.set(
      userId,
      sumOf(own, (activity) => activity.xp),
    );
    xp.set(
      userId,
      scores.get(userId) +
        sumOf(missions, ({ progress, target, rewardXp }) => (progress >= target ? rewardXp : 0)),
    );
  }

  const summaries = await db.selectFrom("cellSummary").selectAll().execute();
  const asOfMs = new Map(summaries.map(({ cellKey, utcDay }) => [cellKey, utcDay * DAY_MS]));
  const sharesByCell = groupBy(
    activities.flatMap(({ shares }) => shares),
    ({ cellKey }) => cellKey,
  );
  const cells = new Map(
    [...sharesByCell].map(([key, shares]) => [
      key,
      standingOf(shares, asOfMs.get(key) ?? Date.now()),
    ]),
  );
  return { xp, scores, cells };
}

async function readAnalysedActivities(db: Db) {
  const zones = groupBy(await db.selectFrom("zone").selectAll().execute(), ({ userId }) => userId);
  const rows = await db
    .selectFrom("activity")
    .innerJoin("activityTrack", "activityTrack.activityId", "activity.id")
    .innerJoin("activityOutcome", "activityOutcome.activityId", "activity.id")
    .select(["activity.userId", "sport", "bytes", "outcomes"])
    .execute();
  return rows.map(({ userId, sport, bytes, outcomes }) => {
    const { distanceM, cellMetres, endAtMs } = analyseTrack(decodeTrack(bytes), sport);
    const captureCount = JSON.parse(outcomes).filter(
      ([, outcome]) => outcome === "captured",
    ).length;
    const shares = [...cellMetres]
      .filter(([cellKey]) => !isPrivateCell(cellKey, zones.get(userId)))
      .map(([cellKey, metres]) => ({ cellKey, metres, endAtMs, holderId: userId }));
    return { userId, shares, xp: activityXp(Math.round(distanceM), captureCount).total };
  });
}
