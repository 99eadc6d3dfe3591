import { chunksOf, groupBy } from "@stomp/rules/lists";
import { zOrderOf } from "@stomp/rules/territory/blocks";
import type { CellKey } from "@stomp/rules/territory/grid";
import {
  fadedBeforeMs,
  ownerOf,
  standingOf,
  type CellStanding,
  type Contribution,
} from "@stomp/rules/territory/shares";
import { utcDayNumber } from "@stomp/rules/time";
import { ROWS_PER_STATEMENT } from "../../db/columns";
import type { Db } from "../../db/database";

/** A cell that has left its owner's hands. */
export type Loss = { userId: string; cellKey: CellKey };

/** The shares that compete in each of the cells: those neither private nor faded. */
export async function readContributions(
  db: Db,
  keys: readonly CellKey[],
  nowMs: number,
): Promise<Map<CellKey, Contribution[]>> {
  const chunks = [];
  for (const chunk of chunksOf([...new Set(keys)], ROWS_PER_STATEMENT)) {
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

/** Derives the cells' summaries anew from their shares, and says who lost a cell by that. */
export async function refreshSummaries(
  db: Db,
  keys: readonly CellKey[],
  nowMs: number,
): Promise<Loss[]> {
  return storeSummaries(db, keys, await readContributions(db, keys, nowMs), nowMs);
}

/** The same, for a caller that has the cells' shares at hand. */
export async function storeSummaries(
  db: Db,
  keys: readonly CellKey[],
  contributions: Map<CellKey, Contribution[]>,
  nowMs: number,
): Promise<Loss[]> {
  const losses: Loss[] = [];
  for (const chunk of chunksOf([...new Set(keys)], ROWS_PER_STATEMENT)) {
    const standings = new Map<CellKey, CellStanding>();
    for (const key of chunk) {
      const shares = contributions.get(key);
      if (shares) standings.set(key, standingOf(shares, nowMs));
    }
    const former = await db
      .deleteFrom("cellSummary")
      .where("cellKey", "in", chunk)
      .returning(["cellKey", "ownerId"])
      .execute();
    await insertSummaries(db, standings, nowMs);

    for (const { cellKey, ownerId } of former) {
      const standing = standings.get(cellKey);
      if (ownerId && ownerId !== (standing && ownerOf(standing)))
        losses.push({ userId: ownerId, cellKey });
    }
  }
  return losses;
}

async function insertSummaries(
  db: Db,
  standings: Map<CellKey, CellStanding>,
  nowMs: number,
): Promise<void> {
  const summaries = [...standings].map(([cellKey, standing]) => ({
    cellKey,
    zOrder: zOrderOf(cellKey),
    ownerId: ownerOf(standing),
    totalWeight: standing.totalWeight,
    holders: JSON.stringify(standing.holders),
    utcDay: utcDayNumber(nowMs),
  }));
  if (summaries.length > 0) await db.insertInto("cellSummary").values(summaries).execute();
}
