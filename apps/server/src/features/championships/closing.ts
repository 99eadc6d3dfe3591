import { championshipChanged } from "@stomp/contract/championships/notifications";
import { awaitsClosing, type ChampionshipKind } from "@stomp/rules/championships/championship";
import { winsPrize } from "@stomp/rules/championships/scores";
import { chunksOf } from "@stomp/rules/lists";
import { stringify } from "csv-stringify/sync";
import type { CallerContext } from "../../context";
import { ROWS_PER_STATEMENT } from "../../db/columns";
import type { Db } from "../../db/database";
import { inTransaction } from "../../db/transaction";
import { ApiError } from "../../http/errors";
import { notify } from "../../notifications/notify";
import { notInThisState, readManaged, type Championship, type DbAndClock } from "./championships";
import { checkAllEntries } from "./checks";
import { tellEntrants } from "./entries";
import { setState } from "./organise";
import { countCells, storeCellCounts } from "./scoring";
import { isLineOf, listCompetitors, readLines, showLines } from "./standings";

const SCORE_COLUMNS: Record<ChampionshipKind, string> = {
  distance: "distance_m",
  team: "distance_m",
  territory: "cells",
  weightLoss: "percent_lost",
};

export async function closeChampionship(context: CallerContext, id: string): Promise<void> {
  const championship = await readClosable(context, id);
  await checkAllEntries(context, championship);
  await requireFlagsDecided(context.db, id);
  const cellCounts = championship.kind === "territory" && (await countCells(context, championship));

  await inTransaction(context.db, async (db) => {
    // Other requests ran while the entries were checked and the cells counted.
    await readClosable({ ...context, db }, id);
    await requireFlagsDecided(db, id);
    if (cellCounts) await storeCellCounts(db, id, cellCounts);
    await freezeResults(db, championship);
    await tellEntrants({ ...context, db }, championship, "closed");
    await tellWinners({ ...context, db }, championship);
  });
}

export async function exportResults(context: CallerContext, id: string): Promise<string> {
  const { db, userId } = context;
  const championship = await readManaged(context, id);
  const standings = await showLines(
    db,
    { userId, teamId: null },
    await readLines(db, championship),
  );
  const rows = standings.map(({ place, competitor, score }) => [place, competitor.name, score]);
  const header = ["place", "name", SCORE_COLUMNS[championship.kind]];
  // Without the byte order mark, Excel garbles accented names.
  return stringify([header, ...rows], { bom: true, escape_formulas: true });
}

export async function readClosable(context: CallerContext, id: string): Promise<Championship> {
  const championship = await readManaged(context, id);
  if (!awaitsClosing(championship, context.clock.nowMs())) throw notInThisState(championship);
  return championship;
}

async function requireFlagsDecided(db: Db, championshipId: string): Promise<void> {
  const undecided = await db
    .selectFrom("championshipEntry")
    .select("id")
    .where("championshipId", "=", championshipId)
    .where((entry) =>
      entry("state", "=", "flagged").or(entry.and({ state: "valid", isChecked: 0 })),
    )
    .limit(1)
    .executeTakeFirst();
  if (undecided) throw new ApiError(409, "FLAGS_UNDECIDED", "Every flag must be decided first.");
}

async function freezeResults(db: Db, championship: Championship): Promise<void> {
  const lines = await readLines(db, championship);
  const results = lines.map((line, position) => ({
    ...line,
    position,
    championshipId: championship.id,
  }));
  for (const chunk of chunksOf(results, ROWS_PER_STATEMENT))
    await db.insertInto("championshipResult").values(chunk).execute();
  await setState(db, championship.id, "closed");
}

export async function listWinnerIds(db: Db, championship: Championship): Promise<string[]> {
  const lines = await readLines(db, championship);
  const winningLines = lines.filter((line) => winsPrize(line, championship.prizePlaces));
  return (await listCompetitors(db, championship.id))
    .filter((entrant) => winningLines.some((line) => isLineOf(entrant, line)))
    .map(({ userId }) => userId);
}

async function tellWinners({ db, clock }: DbAndClock, championship: Championship): Promise<void> {
  const { id, name } = championship;
  await notify(db, championshipChanged, {
    userIds: await listWinnerIds(db, championship),
    params: { id, name, event: "won" },
    nowMs: clock.nowMs(),
  });
}
