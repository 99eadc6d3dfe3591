import type { RecordBody, RecordKind } from "@stomp/contract/records";
import type { WireRecord } from "@stomp/contract/sync/endpoints";
import type { Day } from "@stomp/rules/time";
import type { Db } from "../db/database";
import { announceRecords } from "../realtime/announceRecords";
import type { Write } from "./lastWrite";

const NO_WRITE: Write = { updatedAtMs: 0, writerId: null, sequence: 0 };

export type RecordKey<Kind = RecordKind> = { userId: string; kind: Kind; id: string };
export type StoredRecord<Kind extends RecordKind> = {
  id: string;
  day: Day | null;
  body: RecordBody<Kind>;
};

/** Hands a record to the athlete's phones at their next pull. A null body deletes it. */
export function publishRecord<Kind extends RecordKind>(
  db: Db,
  {
    userId,
    kind,
    id,
    day = null,
    body,
  }: RecordKey<Kind> & { day?: Day | null; body: RecordBody<Kind> | null },
  write?: Write,
): Promise<void> {
  return storeRecord(db, userId, { kind, id, day, body }, write);
}

/** Call it inside a transaction: a pull must never see a version before the ones below it. */
export async function storeRecord(
  db: Db,
  userId: string,
  record: WireRecord,
  write?: Write,
): Promise<void> {
  const { version } = await db
    .insertInto("recordCounter")
    .values({ userId, version: 1 })
    .onConflict((conflict) =>
      conflict
        .column("userId")
        .doUpdateSet((row) => ({ version: row("recordCounter.version", "+", 1) })),
    )
    .returning("version")
    .executeTakeFirstOrThrow();

  const body = record.body === null ? null : JSON.stringify(record.body);
  const changes = { day: body === null ? null : record.day, body, version, ...write };
  await db
    .insertInto("record")
    .values({ userId, kind: record.kind, id: record.id, ...NO_WRITE, ...changes })
    .onConflict((conflict) => conflict.columns(["userId", "kind", "id"]).doUpdateSet(changes))
    .execute();
  announceRecords(db, userId);
}

/** The stored row, also of a deleted record. */
export function findRecordRow(db: Db, { userId, kind, id }: RecordKey<string>) {
  return db
    .selectFrom("record")
    .selectAll()
    .where("userId", "=", userId)
    .where("kind", "=", kind)
    .where("id", "=", id)
    .executeTakeFirst();
}

export async function findRecord<Kind extends RecordKind>(
  db: Db,
  key: RecordKey<Kind>,
): Promise<RecordBody<Kind> | null> {
  const row = await findRecordRow(db, key);
  return JSON.parse(row?.body ?? "null");
}

/** An athlete's records of one kind, the latest day first. */
export async function listRecords<Kind extends RecordKind>(
  db: Db,
  { userId, kind, days }: { userId: string; kind: Kind; days?: { from: Day; to: Day } },
): Promise<StoredRecord<Kind>[]> {
  let query = db
    .selectFrom("record")
    .select(["id", "day", "body"])
    .where("userId", "=", userId)
    .where("kind", "=", kind)
    .where("body", "is not", null)
    .orderBy("day", "desc");
  if (days) query = query.where("day", ">=", days.from).where("day", "<=", days.to);
  return (await query.execute()).map(({ id, day, body }) => ({ id, day, body: JSON.parse(body!) }));
}
