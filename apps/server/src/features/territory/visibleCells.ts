import type { Bounds } from "@stomp/rules/geo";
import {
  blockLevelFor,
  blocksIn,
  MAX_CELLS_PER_VIEW,
  MAX_VIEW_SPAN_CELLS,
  onePerBlock,
  zOrderRangeOf,
  type BlockLevel,
} from "@stomp/rules/territory/blocks";
import {
  keyRangesIn,
  spanInCells,
  touchesBounds,
  type CellKey,
  type KeyRange,
} from "@stomp/rules/territory/grid";
import type { CellStanding } from "@stomp/rules/territory/shares";
import { sql } from "kysely";
import type { Db } from "../../db/database";
import { rangesTable } from "../../db/lists";
import type { TerritoryTables } from "../../db/tables/territory";
import { selectLiveShares } from "./ownTerritory";
import { unpackHolders, type StoredHolders } from "./storedHolders";

export type View = { viewerId: string; bounds: Bounds; nowMs: number };
export type Summary = CellStanding & { cellKey: CellKey; utcDay: number };
export type OwnShare = Omit<TerritoryTables["cellShare"], "activityId" | "holderId">;
type VisibleCells = { summaries: Summary[]; ownShares: OwnShare[]; blockLevel: BlockLevel | null };

/** Every cell of a view or, where they are too many, one cell for each block. */
export async function readVisibleCells(db: Db, view: View): Promise<VisibleCells> {
  const isNear = spanInCells(view.bounds) <= MAX_VIEW_SPAN_CELLS;
  const [summaries, ownShares] = await Promise.all([
    isNear ? readEverySummary(db, keyRangesIn(view.bounds)) : [],
    readOwnShares(db, view),
  ]);
  const cellCount = new Set(keysOf([...summaries, ...ownShares])).size;
  if (isNear && cellCount <= MAX_CELLS_PER_VIEW) return { summaries, ownShares, blockLevel: null };
  return readBlocks(db, view, ownShares);
}

async function readOwnShares(db: Db, { viewerId, bounds, nowMs }: View): Promise<OwnShare[]> {
  const liveShares = await selectLiveShares(db, viewerId, nowMs)
    .select(["metres", "endAtMs", "isPrivate"])
    .execute();
  return liveShares.filter(({ cellKey }) => touchesBounds(cellKey, bounds));
}

/** A block shows a cell that the viewer holds if it has one, so those never vanish from afar. */
async function readBlocks(db: Db, view: View, ownShares: OwnShare[]): Promise<VisibleCells> {
  const blockLevel = blockLevelFor(view.bounds);
  const blocks = blocksIn(view.bounds, blockLevel).map((block) => zOrderRangeOf(block, blockLevel));
  const summaries = [
    ...(await readFirstSummaries(db, blocks)),
    ...(await readHeldSummaries(db, view)),
  ];

  const summariesByKey = new Map(summaries.map((summary) => [summary.cellKey, summary]));
  const chosenKeys = new Set(onePerBlock(keysOf([...ownShares, ...summaries]), blockLevel));
  return {
    summaries: [...chosenKeys].flatMap((key) => summariesByKey.get(key) ?? []),
    ownShares: ownShares.filter(({ cellKey }) => chosenKeys.has(cellKey)),
    blockLevel,
  };
}

/** They come as one JSON text, since a driver takes far longer to hand over thousands of rows. */
async function readEverySummary(db: Db, keyRanges: KeyRange[]): Promise<Summary[]> {
  const { rows } = await sql<{ list: string | null }>`
    select '[' || string_agg(concat_ws(',', "cellKey", "utcDay", "totalWeight", holders), '],[') || ']' as list
    from (
      select * from ${rangesTable(db, keyRanges)} as span cross join "cellSummary"
      where "cellKey" between span."first" and span."last"
      limit ${MAX_CELLS_PER_VIEW + 1}
    ) as summary`.execute(db);
  const list: [CellKey, number, number, StoredHolders][] = JSON.parse(`[${rows[0]?.list ?? ""}]`);
  return list.map(([cellKey, utcDay, totalWeight, holders]) => ({
    cellKey,
    utcDay,
    totalWeight,
    holders: unpackHolders(holders),
  }));
}

/** One index probe a block, so a country costs the same however many cells are held in it. */
async function readFirstSummaries(db: Db, zOrderRanges: KeyRange[]): Promise<Summary[]> {
  const { rows } = await sql<{ key: number | null }>`
    select (
      select "cellKey" from "cellSummary" where "zOrder" between span."first" and span."last"
      order by "zOrder", "cellKey" limit 1
    ) as "key" from ${rangesTable(db, zOrderRanges)} as span`.execute(db);
  const keyRanges = rows.flatMap(({ key }) => (key === null ? [] : { first: key, last: key }));
  return keyRanges.length > 0 ? readEverySummary(db, keyRanges) : [];
}

async function readHeldSummaries(db: Db, { viewerId, bounds, nowMs }: View): Promise<Summary[]> {
  const held = await db
    .selectFrom("cellSummary")
    .select(["cellKey", "utcDay", "totalWeight", "holders"])
    .where("cellKey", "in", selectLiveShares(db, viewerId, nowMs))
    .where("ownerId", "=", viewerId)
    .orderBy("cellKey")
    .execute();
  return held
    .filter(({ cellKey }) => touchesBounds(cellKey, bounds))
    .map((summary) => ({ ...summary, holders: unpackHolders(JSON.parse(summary.holders)) }));
}

function keysOf(rows: { cellKey: number }[]): number[] {
  return rows.map(({ cellKey }) => cellKey);
}
