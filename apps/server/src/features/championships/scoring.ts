import { setImmediate as yieldToRequests } from "node:timers/promises";
import { COMPETING_STATES, RUNNING_STATES } from "@stomp/rules/championships/championship";
import { weightLossScore } from "@stomp/rules/championships/weightLoss";
import { chunksOf, groupBy, sumOf } from "@stomp/rules/lists";
import { distanceScoreM } from "@stomp/rules/progress/xp";
import type { CellKey } from "@stomp/rules/territory/grid";
import {
  fadedBeforeMs,
  ownerOf,
  standingOf,
  type Contribution,
} from "@stomp/rules/territory/shares";
import type { Db } from "../../db/database";
import { isAnyOf } from "../../db/lists";
import type { ActivityChange } from "../activities/activityChange";
import { championshipOf, type Championship, type DbAndClock } from "./championships";
import { updateEntry, type Participation } from "./entries";
import { listDecisiveSubmissions, listEnteredActivities, weightChangeOf } from "./evidence";

const CELLS_BETWEEN_YIELDS = 200;

/** The number of cells that each entry owns, by the entry's id. */
type CellCounts = Map<string, number>;

/** Follows a change to an activity in each championship whose window it touches. */
export async function updateEntries(
  db: Db,
  { userId, before, after, nowMs }: ActivityChange,
): Promise<void> {
  const versions = [before, after].filter((activity) => activity !== null);
  const entries = await db
    .selectFrom("championshipEntry")
    .innerJoin("championship", "championship.id", "championshipId")
    .selectAll("championshipEntry")
    .where("userId", "=", userId)
    .where("championship.state", "in", RUNNING_STATES)
    .where("startAtMs", "<", Math.max(...versions.map(({ endAt }) => Date.parse(endAt))))
    .where("endAtMs", ">", Math.min(...versions.map(({ startAt }) => Date.parse(startAt))))
    .execute();
  for (const entry of entries) {
    const row = await db
      .selectFrom("championship")
      .selectAll()
      .where("id", "=", entry.championshipId)
      .executeTakeFirstOrThrow();
    await updateEntry(db, entry.id, { isChecked: 0 });
    await updateScore(db, { entry, championship: championshipOf(row, nowMs) });
  }
}

/** Territory depends on all entrants at once, so `countCells` scores that. */
export async function updateScore(db: Db, participation: Participation): Promise<void> {
  const { championship, entry } = participation;
  if (championship.kind === "weightLoss") {
    const change = weightChangeOf(participation, await listDecisiveSubmissions(db, entry.id));
    await updateEntry(db, entry.id, { score: change ? weightLossScore(change) : 0 });
  } else if (championship.kind !== "territory") {
    const totalM = sumOf(await listCounted(db, participation), ({ distanceM }) => distanceM);
    await updateEntry(db, entry.id, { score: distanceScoreM(totalM) });
  }
}

/** Plays the map among the entrants alone. It yields as it goes, so call it outside a transaction. */
export async function countCells(
  { db, clock }: DbAndClock,
  championship: Championship,
): Promise<CellCounts> {
  const atMs = Math.min(clock.nowMs(), championship.endAtMs);
  const cells = await readContestedCells(db, championship, atMs);
  const counts: CellCounts = new Map();
  for (const batch of chunksOf([...cells.values()], CELLS_BETWEEN_YIELDS)) {
    for (const contributions of batch) {
      const entryId = ownerOf(standingOf(contributions, atMs));
      if (entryId) counts.set(entryId, (counts.get(entryId) ?? 0) + 1);
    }
    await yieldToRequests();
  }
  return counts;
}

export async function storeCellCounts(
  db: Db,
  championshipId: string,
  counts: CellCounts,
): Promise<void> {
  const entries = db.updateTable("championshipEntry").where("championshipId", "=", championshipId);
  await entries.set({ score: 0 }).execute();
  for (const [score, entryIds] of groupBy(counts.keys(), (entryId) => counts.get(entryId))) {
    await entries
      .set({ score })
      .where(isAnyOf(db, "id", entryIds))
      .execute();
  }
}

async function readContestedCells(
  db: Db,
  championship: Championship,
  atMs: number,
): Promise<Map<CellKey, Contribution[]>> {
  const entries = await db
    .selectFrom("championshipEntry")
    .selectAll()
    .where("championshipId", "=", championship.id)
    .where("state", "in", COMPETING_STATES)
    .execute();
  const cells = new Map<CellKey, Contribution[]>();
  for (const entry of entries) {
    for (const { cellKey, metres, endAtMs } of await listPublicShares(
      db,
      { championship, entry },
      atMs,
    )) {
      const contributions = cells.get(cellKey) ?? [];
      contributions.push({ holderId: entry.id, metres, endAtMs });
      cells.set(cellKey, contributions);
    }
    await yieldToRequests();
  }
  return cells;
}

/** Metres in private cells compete with nobody, so no score gives them away. */
async function listPublicShares(db: Db, participation: Participation, atMs: number) {
  const countedIds = new Set((await listCounted(db, participation)).map(({ id }) => id));
  const shares = await db
    .selectFrom("cellShare")
    .select(["activityId", "cellKey", "metres", "endAtMs"])
    .where("holderId", "=", participation.entry.userId)
    .where("endAtMs", ">=", Math.max(participation.championship.startAtMs, fadedBeforeMs(atMs)))
    .where("isPrivate", "=", 0)
    .execute();
  return shares.filter(({ activityId }) => countedIds.has(activityId));
}

async function listCounted(db: Db, participation: Participation) {
  return (await listEnteredActivities(db, participation)).filter(
    ({ verdict }) => verdict === "counted",
  );
}
