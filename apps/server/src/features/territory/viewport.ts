import type { Rival, Viewport } from "@stomp/contract/territory/endpoints";
import { packCell } from "@stomp/contract/territory/packedCell";
import { chunksOf, groupBy } from "@stomp/rules/lists";
import { emptyCell, type CellView } from "@stomp/rules/territory/cellView";
import type { CellKey } from "@stomp/rules/territory/grid";
import { ownerOf, standingOf, weightOf, type CellStanding } from "@stomp/rules/territory/shares";
import { utcDayNumber } from "@stomp/rules/time";
import { ROWS_PER_STATEMENT } from "../../db/columns";
import type { Db } from "../../db/database";
import { readAppearances } from "../account/appearance";
import { readContributions } from "./standings";
import { readVisibleCells, type Summary, type View } from "./visibleCells";

/** Rivals are indexes into `athletes`, where all anonymous ones share one entry. */
export async function readViewport(db: Db, view: View): Promise<Viewport> {
  const { viewerId, nowMs } = view;
  const { summaries, ownShares, blockLevel } = await readVisibleCells(db, view);
  const standings = await standingsOf(db, summaries, nowMs);

  const { athletes, indexOf } = await readRivals(db, viewerId, standings.values());

  const cells = new Map<CellKey, CellView<number>>();
  for (const [key, standing] of standings) {
    const rivals = standing.holders
      .filter(({ holderId }) => holderId !== viewerId)
      .map(({ holderId, weight }) => ({ athlete: indexOf(holderId), weight }));
    const owner = ownerAsSeenBy(viewerId, standing);
    cells.set(key, {
      key,
      owner,
      totalWeight: standing.totalWeight,
      ownWeight: 0,
      isPrivate: false,
      rivals,
    });
  }
  for (const share of ownShares) {
    const cell = cells.get(share.cellKey) ?? emptyCell(share.cellKey);
    cells.set(cell.key, {
      ...cell,
      ownWeight: cell.ownWeight + weightOf(share, nowMs),
      isPrivate: share.isPrivate === 1,
    });
  }
  return {
    cells: Array.from(cells.values(), packCell),
    athletes,
    blockLevel,
  };
}

function ownerAsSeenBy(viewerId: string, standing: CellStanding): CellView<number>["owner"] {
  const ownerId = ownerOf(standing);
  if (ownerId === null) return null;
  return ownerId === viewerId ? "you" : "rival";
}

async function standingsOf(
  db: Db,
  summaries: Summary[],
  nowMs: number,
): Promise<Map<CellKey, CellStanding>> {
  // Just after midnight the decay job has not reached every cell yet.
  const today = utcDayNumber(nowMs);
  const staleKeys = summaries.filter(({ utcDay }) => utcDay < today).map(({ cellKey }) => cellKey);
  const staleShares = await readContributions(db, staleKeys, nowMs);

  const standings = new Map<CellKey, CellStanding>();
  // In key order, since the order of storage would tell which cells one activity wrote.
  summaries.sort((a, b) => a.cellKey - b.cellKey);
  for (const summary of summaries) {
    const { cellKey, utcDay } = summary;
    const standing = utcDay < today ? standingOf(staleShares.get(cellKey) ?? [], nowMs) : summary;
    if (standing.totalWeight > 0) standings.set(cellKey, standing);
  }
  return standings;
}

async function readRivals(db: Db, viewerId: string, standings: Iterable<CellStanding>) {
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

async function readSkins(db: Db, athleteIds: string[]): Promise<Map<string, Rival["skin"]>> {
  const skins = new Map<string, Rival["skin"]>();
  for (const ids of chunksOf(athleteIds, ROWS_PER_STATEMENT)) {
    const rows = await db
      .selectFrom("progress")
      .select(["userId", "skin"])
      .where("userId", "in", ids)
      .execute();
    for (const { userId, skin } of rows) skins.set(userId, skin);
  }
  return skins;
}
