import type { OwnTerritory, VisitedCells } from "@stomp/contract/territory/endpoints";
import type { Bounds } from "@stomp/rules/geo";
import { blockLevelFor, MAX_CELLS_PER_VIEW, onePerBlock } from "@stomp/rules/territory/blocks";
import { cellAt, touchesBounds } from "@stomp/rules/territory/grid";
import { fadedBeforeMs, isHeldNextWeek, ownerOf, standingOf } from "@stomp/rules/territory/shares";
import type { Db } from "../../db/database";
import { readContributions } from "./standings";

/** The cell of each share of the athlete's that has not faded. */
export function selectLiveShares(db: Db, userId: string, nowMs: number) {
  return selectShares(db, userId).where("endAtMs", ">=", fadedBeforeMs(nowMs));
}

export async function readOwnTerritory(
  db: Db,
  userId: string,
  nowMs: number,
): Promise<OwnTerritory> {
  const shares = await selectLiveShares(db, userId, nowMs).execute();
  const cells = await readContributions(
    db,
    shares.map(({ cellKey }) => cellKey),
    nowMs,
  );

  const territory: OwnTerritory = { heldKeys: [], fadingKeys: [] };
  for (const [key, contributions] of cells) {
    if (ownerOf(standingOf(contributions, nowMs)) !== userId) continue;
    territory.heldKeys.push(key);
    if (!isHeldNextWeek(userId, contributions, nowMs)) territory.fadingKeys.push(key);
  }
  return territory;
}

export async function readVisitedCells(
  db: Db,
  userId: string,
  bounds: Bounds,
): Promise<VisitedCells> {
  const visited = selectShares(db, userId).distinct();
  const { totalCount } = await db
    .selectFrom(visited.as("visited"))
    .select(db.fn.countAll<number>().as("totalCount"))
    .executeTakeFirstOrThrow();
  const inRows = await visited
    .where("cellKey", ">=", cellAt({ lat: bounds.south, lon: -180 }))
    .where("cellKey", "<=", cellAt({ lat: bounds.north, lon: 180 }))
    .execute();
  const keys = inRows.map(({ cellKey }) => cellKey).filter((key) => touchesBounds(key, bounds));
  if (keys.length <= MAX_CELLS_PER_VIEW) return { totalCount, keys, blockLevel: null };

  const blockLevel = blockLevelFor(bounds);
  return { totalCount, keys: onePerBlock(keys, blockLevel), blockLevel };
}

function selectShares(db: Db, userId: string) {
  return db.selectFrom("cellShare").select("cellKey").where("holderId", "=", userId);
}
