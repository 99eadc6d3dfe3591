import { awaitsClosing, isRunning, RUNNING_STATES } from "@stomp/rules/championships/championship";
import { MINUTE_MS } from "@stomp/rules/time";
import { inTransaction } from "../../db/transaction";
import type { Job } from "../../jobs/job";
import { championshipOf, readPublished, type Championship, type DbAndClock } from "./championships";
import { checkAllEntries } from "./checks";
import { tellEntrants } from "./entries";
import { countCells, storeCellCounts } from "./scoring";
import { tellOrganiser } from "./tellOrganiser";

export const advanceChampionships: Job = {
  name: "advanceChampionships",
  everyMs: MINUTE_MS,
  async run(context) {
    for (const championship of await listRunning(context)) {
      await inTransaction(context.db, (db) => tellOfNewState({ ...context, db }, championship));
      if (awaitsClosing(championship, context.clock.nowMs()))
        await checkAllEntries(context, championship);
    }
  },
};

export const scoreTerritories: Job = {
  name: "scoreTerritories",
  everyMs: 5 * MINUTE_MS,
  async run(context) {
    for (const championship of await listRunning(context)) {
      if (championship.kind !== "territory" || championship.state === "open") continue;
      const counts = await countCells(context, championship);
      await inTransaction(context.db, async (db) => {
        const { id, state } = await readPublished({ ...context, db }, championship.id);
        if (isRunning(state)) await storeCellCounts(db, id, counts);
      });
    }
  },
};

async function listRunning({ db, clock }: DbAndClock): Promise<Championship[]> {
  const rows = await db
    .selectFrom("championship")
    .selectAll()
    .where("state", "in", RUNNING_STATES)
    .execute();
  return rows.map((row) => championshipOf(row, clock.nowMs()));
}

async function tellOfNewState(context: DbAndClock, championship: Championship): Promise<void> {
  const { id, state } = championship;
  const changed = await context.db
    .updateTable("championship")
    .set({ state })
    .where("id", "=", id)
    .where("state", "in", RUNNING_STATES)
    .where("state", "!=", state)
    .returning("id")
    .executeTakeFirst();
  if (!changed || state === "open") return;
  await tellEntrants(context, championship, state === "live" ? "started" : "ended");
  if (state === "review") await tellOrganiser(context, championship, "close");
}
