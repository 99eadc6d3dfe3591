import type { Rival, Viewport } from "@stomp/contract/territory/endpoints";
import { chunksOf } from "@stomp/rules/lists";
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

  const athleteIds = [...standings.values()].flatMap(({ holders }) =>
    holders.map(({ holderId }) => holderId),
  );
  const appearanceOf = await readAppearances(db, { viewerId, athleteIds, place: "game" });
  const athletes = new Map<Rival, number>();
  const indexOf = (athlete: Rival) => {
    if (!athletes.has(athlete)) athletes.set(athlete, athletes.size);
    return athletes.get(athlete)!;
  };

  const cells = new Map<CellKey, CellView<number>>();
  for (const [key, standing] of standings) {
    const rivals = standing.holders
      .filter(({ holderId }) => holderId !== viewerId)
      .map(({ holderId, weight }) => ({ athlete: indexOf(appearanceOf(holderId)), weight }));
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
    cells: [...cells.values()],
    athletes: await withSkins(db, [...athletes.keys()]),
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
  for (const { cellKey, totalWeight, holders, utcDay } of summaries) {
    const standing =
      utcDay < today
        ? standingOf(staleShares.get(cellKey) ?? [], nowMs)
        : { totalWeight, holders: JSON.parse(holders) };
    if (standing.totalWeight > 0) standings.set(cellKey, standing);
  }
  return standings;
}

async function withSkins(db: Db, athletes: Rival[]): Promise<Rival[]> {
  const namedIds = athletes.flatMap((athlete) => (athlete.kind === "named" ? athlete.id : []));
  const skins = new Map<string, Rival["skin"]>();
  for (const ids of chunksOf(namedIds, ROWS_PER_STATEMENT)) {
    const rows = await db
      .selectFrom("progress")
      .select(["userId", "skin"])
      .where("userId", "in", ids)
      .execute();
    for (const { userId, skin } of rows) skins.set(userId, skin);
  }
  return athletes.map((athlete) =>
    athlete.kind === "named" ? { ...athlete, skin: skins.get(athlete.id) } : athlete,
  );
}
