import { setImmediate as yieldToRequests } from "node:timers/promises";
import { chunksOf } from "@stomp/rules/lists";
import { MINUTE_MS } from "@stomp/rules/time";
import { sql } from "kysely";
import { ROWS_PER_STATEMENT } from "../../db/columns";
import type { Db, Tables } from "../../db/database";
import { inTransaction } from "../../db/transaction";
import type { Job } from "../../jobs/job";
import { selectScores, type Board } from "./boards";

// Counting everyone ahead would grow with the ranking, and a counter that uploads kept would make
// them wait for each other. So a job counts down to each mark, and a read counts on from there.

const ATHLETES_BETWEEN_MARKS = 1000;

type Mark = Tables["rankMark"];

/** Those who have passed the nearest mark since it was set are missed until it is set again. */
export async function countAhead(db: Db, board: Board, xp: number): Promise<number> {
  const mark = db
    .selectFrom("rankMark")
    .where("board", "=", nameOf(board))
    .where("xp", ">", xp)
    .orderBy("xp")
    .limit(1);
  const { markedCount, count } = await selectScores(db, board)
    .select([mark.select("athleteCount").as("markedCount"), db.fn.countAll<number>().as("count")])
    .where("xp", ">", xp)
    .where("xp", "<", sql<number>`coalesce(${mark.select("xp")}, ${Number.MAX_SAFE_INTEGER})`)
    .executeTakeFirstOrThrow();
  return (markedCount ?? 0) + count;
}

export const markRankings: Job = {
  name: "markRankings",
  everyMs: 5 * MINUTE_MS,
  async run({ db }) {
    // The scores are read outside the transaction, which would otherwise conflict with every upload.
    const marks: Mark[] = [];
    for (const board of await listLongBoards(db)) {
      await yieldToRequests();
      marks.push(...(await readMarks(db, board)));
    }
    await inTransaction(db, async (db) => {
      await db.deleteFrom("rankMark").execute();
      for (const chunk of chunksOf(marks, ROWS_PER_STATEMENT))
        await db.insertInto("rankMark").values(chunk).execute();
    });
  },
};

async function listLongBoards(db: Db): Promise<Board[]> {
  const columns = ["period", "firstDay", "tier"] as const;
  const long = db.selectFrom("score").having(db.fn.countAll(), ">", ATHLETES_BETWEEN_MARKS);
  const worldwide = await long.select(columns).groupBy(columns).execute();
  const regional = await long
    .select(["region", ...columns])
    .where("region", "is not", null)
    .groupBy(["region", ...columns])
    .execute();
  return [...worldwide, ...regional];
}

async function readMarks(db: Db, board: Board): Promise<Mark[]> {
  const ties = await selectScores(db, board)
    .select(["xp", db.fn.countAll<number>().as("count")])
    .groupBy("xp")
    .orderBy("xp", "desc")
    .execute();
  const marks: Mark[] = [];
  let athleteCount = 0;
  for (const { xp, count } of ties) {
    athleteCount += count;
    if (athleteCount - (marks.at(-1)?.athleteCount ?? 0) >= ATHLETES_BETWEEN_MARKS)
      marks.push({ board: nameOf(board), xp, athleteCount });
  }
  return marks;
}

function nameOf({ period, firstDay, tier, region = "world" }: Board): string {
  return `${period} ${firstDay} ${tier} ${region}`;
}
