import { chunksOf, groupBy } from "@stomp/rules/lists";
import type { CellKey } from "@stomp/rules/territory/grid";
import { fadedBeforeMs, standingOf, type Contribution } from "@stomp/rules/territory/shares";
import { DAY_MS, utcDayNumber } from "@stomp/rules/time";
import { ROWS_PER_STATEMENT } from "../../db/columns";
import type { Db } from "../../db/database";
import { inBatches, type Job } from "../../jobs/job";

const DECAY_BATCH_CELLS = 200;

/** The shares that compete in each of the cells: those neither private nor faded. */
export async function readContributions(
  db: Db,
  keys: readonly CellKey[],
  nowMs: number,
): Promise<Map<CellKey, Contribution[]>> {
  const chunks = [];
  for (const chunk of chunksOf(keys, ROWS_PER_STATEMENT)) {
    const shares = await db
      .selectFrom("cellShare")
      .select(["cellKey", "holderId", "metres", "endAtMs"])
      .where("cellKey", "in", chunk)
      .where("endAtMs", ">=", fadedBeforeMs(nowMs))
      .where("isPrivate", "=", 0)
      .execute();
    chunks.push(shares);
  }
  return groupBy(chunks.flat(), (share) => share.cellKey);
}

/** Derives the cells' summaries anew from their shares. */
export async function refreshSummaries(
  db: Db,
  keys: readonly CellKey[],
  nowMs: number,
): Promise<void> {
  for (const chunk of chunksOf([...new Set(keys)], ROWS_PER_STATEMENT)) {
    const contributions = await readContributions(db, chunk, nowMs);
    const summaries = [...contributions].map(([cellKey, shares]) => {
      const { totalWeight, holders } = standingOf(shares, nowMs);
      return {
        cellKey,
        totalWeight,
        holders: JSON.stringify(holders),
        utcDay: utcDayNumber(nowMs),
      };
    });
    await db.deleteFrom("cellSummary").where("cellKey", "in", chunk).execute();
    if (summaries.length > 0) await db.insertInto("cellSummary").values(summaries).execute();
  }
}

export const decayTerritory: Job = {
  name: "decayTerritory",
  everyMs: DAY_MS,
  run: ({ db, clock }) =>
    inBatches(db, async (db) => {
      const nowMs = clock.nowMs();
      const stale = await db
        .selectFrom("cellSummary")
        .select("cellKey")
        .where("utcDay", "<", utcDayNumber(nowMs))
        .limit(DECAY_BATCH_CELLS)
        .execute();
      await refreshSummaries(
        db,
        stale.map(({ cellKey }) => cellKey),
        nowMs,
      );
      return stale.length;
    }),
};
