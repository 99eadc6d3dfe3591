import type { Appearance } from "@stomp/contract/account/schemas";
import type { Bounds } from "@stomp/rules/geo";
import { emptyCell, type CellView } from "@stomp/rules/territory/cellView";
import {
  isInRanges,
  keyRangesIn,
  spanInCells,
  type CellKey,
  type KeyRange,
} from "@stomp/rules/territory/grid";
import {
  fadedBeforeMs,
  ownerOf,
  standingOf,
  weightOf,
  type CellStanding,
} from "@stomp/rules/territory/shares";
import { utcDayNumber } from "@stomp/rules/time";
import { sql } from "kysely";
import type { Db } from "../../db/database";
import type { TerritoryTables } from "../../db/tables/territory";
import { ApiError } from "../../http/errors";
import { readAppearances } from "../account/appearance";
import { readContributions } from "./standings";

const MAX_CELLS = 5000;
const MAX_SPAN_CELLS = 2000;

type View = { viewerId: string; bounds: Bounds; nowMs: number };

/** Rivals are indexes into `athletes`, where all anonymous ones share one entry. */
type Viewport = { cells: CellView<number>[]; athletes: Appearance[] };

export async function readViewport(db: Db, { viewerId, bounds, nowMs }: View): Promise<Viewport> {
  if (spanInCells(bounds) > MAX_SPAN_CELLS) throw tooWide();
  const ranges = keyRangesIn(bounds);
  const standings = await readStandings(db, ranges, nowMs);

  const athleteIds = [...standings.values()].flatMap(({ holders }) =>
    holders.map(({ holderId }) => holderId),
  );
  const appearanceOf = await readAppearances(db, { viewerId, athleteIds, place: "game" });
  const athletes = new Map<Appearance, number>();
  const indexOf = (athlete: Appearance) => {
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
  for (const share of await readOwnShares(db, viewerId, ranges, nowMs)) {
    const cell = cells.get(share.cellKey) ?? emptyCell(share.cellKey);
    cells.set(cell.key, {
      ...cell,
      ownWeight: cell.ownWeight + weightOf(share, nowMs),
      isPrivate: share.isPrivate === 1,
    });
  }
  return { cells: [...cells.values()], athletes: [...athletes.keys()] };
}

function ownerAsSeenBy(viewerId: string, standing: CellStanding): CellView<number>["owner"] {
  const ownerId = ownerOf(standing);
  if (ownerId === null) return null;
  return ownerId === viewerId ? "you" : "rival";
}

async function readStandings(
  db: Db,
  ranges: KeyRange[],
  nowMs: number,
): Promise<Map<CellKey, CellStanding>> {
  // The ranges are numbers that the grid computed, so they are safe to write into the statement.
  const spans = sql.raw(ranges.map(({ first, last }) => `(${first}, ${last})`).join(","));
  const { rows } = await sql<TerritoryTables["cellSummary"]>`
    with span ("first", "last") as (values ${spans})
    select "cellSummary".* from span
    cross join "cellSummary" where "cellKey" between span."first" and span."last"
    limit ${MAX_CELLS + 1}`.execute(db);
  if (rows.length > MAX_CELLS) throw tooWide();

  // Just after midnight the decay job has not reached every cell yet.
  const today = utcDayNumber(nowMs);
  const staleKeys = rows.filter(({ utcDay }) => utcDay < today).map(({ cellKey }) => cellKey);
  const staleShares = await readContributions(db, staleKeys, nowMs);

  const standings = new Map<CellKey, CellStanding>();
  // In key order, since the order of storage would tell which cells one activity wrote.
  for (const { cellKey, totalWeight, holders, utcDay } of rows.sort(
    (a, b) => a.cellKey - b.cellKey,
  )) {
    const standing =
      utcDay < today
        ? standingOf(staleShares.get(cellKey) ?? [], nowMs)
        : { totalWeight, holders: JSON.parse(holders) };
    if (standing.totalWeight > 0) standings.set(cellKey, standing);
  }
  return standings;
}

async function readOwnShares(db: Db, userId: string, ranges: KeyRange[], nowMs: number) {
  const shares = await db
    .selectFrom("cellShare")
    .select(["cellKey", "metres", "endAtMs", "isPrivate"])
    .where("holderId", "=", userId)
    .where("endAtMs", ">=", fadedBeforeMs(nowMs))
    .execute();
  return shares.filter(({ cellKey }) => isInRanges(cellKey, ranges));
}

function tooWide(): ApiError {
  return new ApiError(422, "VIEW_TOO_WIDE", "A view can hold at most 5,000 cells. Zoom in.");
}
