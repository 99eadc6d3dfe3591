import type { Rival, Viewport } from "@stomp/contract/territory/endpoints";
import { packCell } from "@stomp/contract/territory/packedCell";
import { groupBy } from "@stomp/rules/lists";
import type { Skin } from "@stomp/rules/progress/skins";
import { emptyCell, type CellView } from "@stomp/rules/territory/cellView";
import type { CellKey } from "@stomp/rules/territory/grid";
import { ownerOf, standingOf, weightOf, type CellStanding } from "@stomp/rules/territory/shares";
import { utcDayNumber } from "@stomp/rules/time";
import type { Db } from "../../db/database";
import { isAnyOf } from "../../db/lists";
import { readAppearances } from "../account/appearance";
import { readContributions } from "./standings";
import { readVisibleCells, type OwnShare, type Summary, type View } from "./visibleCells";

/** Rivals are indexes into `athletes`, where all anonymous ones share one entry. */
export async function readViewport(db: Db, view: View): Promise<Viewport> {
  const { viewerId, nowMs } = view;
  const { summaries, ownShares, blockLevel } = await readVisibleCells(db, view);
  const standings = await bringUpToDate(db, summaries, nowMs);
  // In key order, since the order of storage would tell which cells one activity wrote.
  standings.sort((a, b) => a.cellKey - b.cellKey);
  const { athletes, indexOf } = await readRivals(db, viewerId, standings);

  const ownCells = cellsOfShares(ownShares, nowMs);
  const cells = standings.map((standing) => {
    const { cellKey: key, totalWeight, holders } = standing;
    const { ownWeight, isPrivate } = ownCells.get(key) ?? emptyCell(key);
    const rivals = holders
      .filter(({ holderId }) => holderId !== viewerId)
      .map(({ holderId, weight }) => ({ athlete: indexOf(holderId), weight }));
    const owner = ownerAsSeenBy(viewerId, standing);
    return packCell({ key, owner, totalWeight, ownWeight, isPrivate, rivals });
  });
  // What is left are private cells in which nobody competes.
  for (const { cellKey } of standings) ownCells.delete(cellKey);
  return { cells: [...cells, ...Array.from(ownCells.values(), packCell)], athletes, blockLevel };
}

function cellsOfShares(shares: OwnShare[], nowMs: number): Map<CellKey, CellView<number>> {
  const cells = new Map<CellKey, CellView<number>>();
  for (const share of shares) {
    const cell = cells.get(share.cellKey) ?? emptyCell(share.cellKey);
    cell.ownWeight += weightOf(share, nowMs);
    cell.isPrivate = share.isPrivate === 1;
    cells.set(cell.key, cell);
  }
  return cells;
}

function ownerAsSeenBy(viewerId: string, standing: CellStanding): CellView<number>["owner"] {
  const ownerId = ownerOf(standing);
  if (ownerId === null) return null;
  return ownerId === viewerId ? "you" : "rival";
}

/** Just after midnight the decay job has not reached every cell yet. */
async function bringUpToDate(db: Db, summaries: Summary[], nowMs: number): Promise<Summary[]> {
  const today = utcDayNumber(nowMs);
  const current = summaries.filter(({ utcDay }) => utcDay >= today);
  const staleKeys = summaries.filter(({ utcDay }) => utcDay < today).map(({ cellKey }) => cellKey);
  for (const [cellKey, shares] of await readContributions(db, staleKeys, nowMs))
    current.push({ cellKey, utcDay: today, ...standingOf(shares, nowMs) });
  return current;
}

async function readRivals(db: Db, viewerId: string, standings: CellStanding[]) {
  const athleteIds = new Set<string>();
  for (const { holders } of standings) for (const { holderId } of holders) athleteIds.add(holderId);
  athleteIds.delete(viewerId);
  const [appearanceOf, skins] = await Promise.all([
    readAppearances(db, { viewerId, athleteIds, place: "game" }),
    readSkins(db, [...athleteIds]),
  ]);

  const athletes: Rival[] = [];
  const indexes = new Map<string, number>();
  for (const [athlete, ids] of groupBy([...athleteIds], appearanceOf)) {
    for (const id of ids) indexes.set(id, athletes.length);
    athletes.push(athlete.kind === "named" ? { ...athlete, skin: skins.get(athlete.id) } : athlete);
  }
  return { athletes, indexOf: (athleteId: string) => indexes.get(athleteId)! };
}

async function readSkins(db: Db, athleteIds: string[]): Promise<Map<string, Skin>> {
  const rows = await db
    .selectFrom("progress")
    .select(["userId", "skin"])
    .where(isAnyOf(db, "userId", athleteIds))
    .execute();
  return new Map(rows.map(({ userId, skin }) => [userId, skin]));
}
