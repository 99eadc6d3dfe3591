import type { RecordBody } from "@stomp/contract/records";
import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import { physiologyOn, type Physiology } from "@stomp/rules/activities/body";
import type { Day } from "@stomp/rules/time";
import type { Db } from "../../db/database";
import { findRecord } from "../../records/records";

export async function readPhysiology(db: Db, userId: string, day: Day): Promise<Physiology> {
  const body = await findRecord(db, { userId, kind: "bodyData", id: SOLE_ID });
  return physiologyOn(day, body, await findLatestWeightKg(db, userId));
}

async function findLatestWeightKg(db: Db, userId: string): Promise<number | null> {
  const row = await db
    .selectFrom("record")
    .select("body")
    .where("userId", "=", userId)
    .where("kind", "=", "weight")
    .where("body", "is not", null)
    .where("day", "is not", null)
    .orderBy("day", "desc")
    .limit(1)
    .executeTakeFirst();
  const weight: RecordBody<"weight"> | null = JSON.parse(row?.body ?? "null");
  return weight?.kg ?? null;
}
