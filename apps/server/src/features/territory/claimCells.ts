import type { CellMetres } from "@stomp/rules/territory/cellMeter";
import type { CellKey } from "@stomp/rules/territory/grid";
import { countOutcomes, fadedBeforeMs, outcomeOf } from "@stomp/rules/territory/shares";
import type { CellOutcome, Contribution, OutcomeCounts } from "@stomp/rules/territory/shares";
import { isPrivateCell, type Zone } from "@stomp/rules/territory/zones";
import { toFlag } from "../../db/columns";
import type { Db } from "../../db/database";
import { insertRows } from "../../db/lists";
import type { TerritoryTables } from "../../db/tables/territory";
import { ApiError } from "../../http/errors";
import { recordLosses } from "./recordLosses";
import { readContributions, refreshSummaries, storeSummaries } from "./standings";

/** About 2,500 km without crossing its own track. */
const MAX_CELLS_PER_ACTIVITY = 20_000;

type Claim = {
  activityId: string;
  userId: string;
  cellMetres: CellMetres;
  endAtMs: number;
  activeZones: Zone[];
};
type ShareRow = TerritoryTables["cellShare"];
type Outcomes = Map<CellKey, CellOutcome>;

/** Replaces an activity's metres on the map, and says what they come to. */
export async function claimCells(db: Db, claim: Claim, nowMs: number): Promise<OutcomeCounts> {
  const { activityId, userId, cellMetres, endAtMs, activeZones } = claim;
  if (cellMetres.size > MAX_CELLS_PER_ACTIVITY) {
    throw new ApiError(422, "BAD_TRACK", "An activity can cross at most 20,000 cells.");
  }
  const shares = [...cellMetres].map(([cellKey, metres]): ShareRow => {
    const isPrivate = toFlag(isPrivateCell(cellKey, activeZones));
    return { activityId, cellKey, holderId: userId, metres, endAtMs, isPrivate };
  });

  const liveShares = endAtMs < fadedBeforeMs(nowMs) ? [] : shares;
  const competing = liveShares.filter(({ isPrivate }) => !isPrivate);

  const keys = [
    ...(await deleteShares(db, activityId)),
    ...competing.map(({ cellKey }) => cellKey),
  ];
  const contributions = await readContributions(db, keys, nowMs);
  const outcomes =
    (await findOutcomes(db, activityId)) ??
    (await fixOutcomes(db, claim, outcomesOf(liveShares, contributions, nowMs)));

  if (shares.length > 0) await insertRows(db, "cellShare", shares).execute();
  for (const share of competing)
    contributions.set(share.cellKey, [...(contributions.get(share.cellKey) ?? []), share]);
  const losses = await storeSummaries(db, keys, contributions, nowMs);
  await recordLosses(
    db,
    losses.filter((loss) => loss.userId !== userId),
    "taken",
  );
  return countOutcomes(shares.flatMap(({ cellKey }) => outcomes.get(cellKey) ?? []));
}

export async function releaseCells(db: Db, activityId: string, nowMs: number): Promise<void> {
  await refreshSummaries(db, await deleteShares(db, activityId), nowMs);
  await db.deleteFrom("activityOutcome").where("activityId", "=", activityId).execute();
}

async function deleteShares(db: Db, activityId: string): Promise<CellKey[]> {
  const shares = await db
    .deleteFrom("cellShare")
    .where("activityId", "=", activityId)
    .returning("cellKey")
    .execute();
  return shares.map(({ cellKey }) => cellKey);
}

async function findOutcomes(db: Db, activityId: string): Promise<Outcomes | null> {
  const row = await db
    .selectFrom("activityOutcome")
    .select("outcomes")
    .where("activityId", "=", activityId)
    .executeTakeFirst();
  return row ? new Map(JSON.parse(row.outcomes)) : null;
}

function outcomesOf(
  shares: ShareRow[],
  others: Map<CellKey, Contribution[]>,
  nowMs: number,
): Outcomes {
  return new Map(
    shares.map((share) => [
      share.cellKey,
      share.isPrivate ? "private" : outcomeOf(share, others.get(share.cellKey) ?? [], nowMs),
    ]),
  );
}

/** Captures are decided once, so that a rival's late upload changes nobody's XP. */
async function fixOutcomes(
  db: Db,
  { activityId, userId }: Claim,
  outcomes: Outcomes,
): Promise<Outcomes> {
  if (outcomes.size > 0) {
    await db
      .insertInto("activityOutcome")
      .values({ activityId, userId, outcomes: JSON.stringify([...outcomes]) })
      .execute();
  }
  return outcomes;
}
