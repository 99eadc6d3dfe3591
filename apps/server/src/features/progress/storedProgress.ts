import { NO_PROGRESS, type Progress } from "@stomp/contract/progress/records";
import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import type { Mission } from "@stomp/rules/progress/missions";
import type { Db } from "../../db/database";
import { findRecord, storeRecords } from "../../records/records";
import { recordOfMission } from "./missions";

export async function readProgress(db: Db, userId: string): Promise<Progress> {
  return (await findRecord(db, { userId, kind: "progress", id: SOLE_ID })) ?? NO_PROGRESS;
}

export async function storeProgress(
  db: Db,
  userId: string,
  body: Progress,
  changedMissions: Mission[] = [],
): Promise<void> {
  const { xp, skin } = body;
  await db
    .insertInto("progress")
    .values({ userId, xp, skin })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet({ xp, skin }))
    .execute();
  const record = { kind: "progress", id: SOLE_ID, day: null, body };
  await storeRecords(db, userId, [...changedMissions.map(recordOfMission), record]);
}
