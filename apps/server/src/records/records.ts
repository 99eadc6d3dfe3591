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
export function storeRecord(
  db: Db,
  userId: string,
  record: WireRecord,
  write?: Write,
): Promise<void> {
  return storeRecords(db, userId, [record], write);
}

/** The same for a few different records at once. */
export async function storeRecords(
  db: Db,
  userId: string,
  records: WireRecord[],
  write?: Write,
): Promise<void> {
  if (records.length === 0) return;
  const counter = await db
    .insertInto("recordCounter")
    .values({ userId, version: records.length })
    .onConflict((conflict) =>
      conflict
        .column("userId")
        .doUpdateSet((row) => ({ version: row("recordCounter.version", "+", records.length) })),
    )
    .returning("version")
    .executeTakeFirstOrThrow();

  const firstVersion = counter.version - records.length + 1;
  const rows = records.map(({ kind, id, day, body }, index) => ({
    userId,
    kind,
    id,
    day: body === null ? null : day,
    body: body === null ? null : JSON.stringify(body),
    version: firstVersion + index,
    ...(write ?? NO_WRITE),
  }));
  await db
    .insertInto("record")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["userId", "kind", "id"]).doUpdateSet((row) => ({
        day: row.ref("excluded.day"),
        body: row.ref("excluded.body"),
        version: row.ref("excluded.version"),
        ...write,
      })),
    )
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
