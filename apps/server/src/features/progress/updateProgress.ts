import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import type { Db } from "../../db/database";
import { publishRecord } from "../../records/records";
import type { ActivityChange } from "../activities/activityChange";

/** Brings an athlete's XP up to date after an activity was saved, edited or deleted. */
export async function updateProgress(
  db: Db,
  { userId, before, after }: ActivityChange,
): Promise<void> {
  const gainedXp = (after?.xp.total ?? 0) - (before?.xp.total ?? 0);
  const body = await db
    .insertInto("progress")
    .values({ userId, xp: gainedXp })
    .onConflict((conflict) =>
      conflict.column("userId").doUpdateSet((row) => ({ xp: row("progress.xp", "+", gainedXp) })),
    )
    .returning("xp")
    .executeTakeFirstOrThrow();
  await publishRecord(db, { userId, kind: "progress", id: SOLE_ID, body });
}
