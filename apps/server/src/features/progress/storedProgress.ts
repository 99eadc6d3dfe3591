import { NO_PROGRESS, type Progress } from "@stomp/contract/progress/records";
import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import type { Db } from "../../db/database";
import { findRecord, publishRecord } from "../../records/records";

export async function readProgress(db: Db, userId: string): Promise<Progress> {
  return (await findRecord(db, { userId, kind: "progress", id: SOLE_ID })) ?? NO_PROGRESS;
}

export async function storeProgress(db: Db, userId: string, body: Progress): Promise<void> {
  const { xp, skin } = body;
  await db
    .insertInto("progress")
    .values({ userId, xp, skin })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet({ xp, skin }))
    .execute();
  await publishRecord(db, { userId, kind: "progress", id: SOLE_ID, body });
}
