import { groupBy } from "@stomp/rules/lists";
import { zOrderOf } from "@stomp/rules/territory/blocks";
import type { CellKey } from "@stomp/rules/territory/grid";
import {
  fadedBeforeMs,
  ownerOf,
  standingOf,
  type Contribution,
} from "@stomp/rules/territory/shares";
import { utcDayNumber } from "@stomp/rules/time";
import type { Db, Tables } from "../../db/database";
import { insertRows, isAnyOf } from "../../db/lists";
import { packHolders } from "./storedHolders";

type SummaryRow = Tables["cellSummary"];

/** A cell that has left its owner's hands. */
export type Loss = { userId: string; cellKey: CellKey };

/** The shares that compete in each of the cells: those neither private nor faded. */
export async function readContributions(
  db: Db,
  keys: readonly CellKey[],
  nowMs: number,
): Promise<Map<CellKey, Contribution[]>> {
  if (keys.length === 0) return new Map();
  const shares = await db
    .selectFrom("cellShare")
    .select(["cellKey", "holderId", "metres", "endAtMs"])
    .where(isAnyOf(db, "cellKey", keys))
    .where("endAtMs", ">=", fadedBeforeMs(nowMs))
    .where("isPrivate", "=", 0)
    .execute();
  return groupBy(shares, (share) => share.cellKey);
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
  if (keys.length === 0) return [];
  const former = await db
    .selectFrom("cellSummary")
    .select(["cellKey", "ownerId"])
    .where(isAnyOf(db, "cellKey", keys))
    .execute();

  const summaries = Array.from(contributions, ([key, shares]) => summaryOf(key, shares, nowMs));
  await upsertSummaries(db, summaries);
  const emptyKeys = keys.filter((key) => !contributions.has(key));
  if (emptyKeys.length > 0)
    await db
      .deleteFrom("cellSummary")
      .where(isAnyOf(db, "cellKey", emptyKeys))
      .execute();

  const ownerIds = new Map(summaries.map(({ cellKey, ownerId }) => [cellKey, ownerId]));
  return former.flatMap(({ cellKey, ownerId }) =>
    ownerId && ownerId !== ownerIds.get(cellKey) ? { userId: ownerId, cellKey } : [],
  );
}

function summaryOf(cellKey: CellKey, shares: Contribution[], nowMs: number): SummaryRow {
  const standing = standingOf(shares, nowMs);
  return {
    cellKey,
    zOrder: zOrderOf(cellKey),
    ownerId: ownerOf(standing),
    totalWeight: standing.totalWeight,
    holders: JSON.stringify(packHolders(standing.holders)),
    utcDay: utcDayNumber(nowMs),
  };
}

async function upsertSummaries(db: Db, summaries: SummaryRow[]): Promise<void> {
  if (summaries.length === 0) return;
  // Rivals that lock cells in the same order cannot deadlock, and neighbours are stored together.
  const inKeyOrder = [...summaries].sort((a, b) => a.cellKey - b.cellKey);
  await insertRows(db, "cellSummary", inKeyOrder)
    .onConflict((conflict) =>
      conflict.column("cellKey").doUpdateSet(({ ref }) => ({
        ownerId: ref("excluded.ownerId"),
        totalWeight: ref("excluded.totalWeight"),
        holders: ref("excluded.holders"),
        utcDay: ref("excluded.utcDay"),
      })),
    )
    .execute();
}
