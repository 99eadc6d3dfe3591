import { recordKinds, type RecordBody, type RecordKind } from "@stomp/contract/records";
import type { WireRecord } from "@stomp/contract/sync/endpoints";
import type { Day } from "@stomp/rules/time";
import type { Device } from "../device/device";
import type { LocalDb, Sql, SqlValue } from "../device/localDb";
import type { LocalData } from "./localData";
import { OUTBOX, queueUpload } from "./outbox";

export type SyncState = "synced" | "queued" | "refused";

export type LocalRecord<Kind extends RecordKind> = {
  id: string;
  day: Day | null;
  body: RecordBody<Kind>;
  syncState: SyncState;
};

/** A null body deletes the record. */
export type RecordChange<Kind extends RecordKind = RecordKind> = {
  [Each in Kind]: { kind: Each; id: string; day?: Day | null; body: RecordBody<Each> | null };
}[Kind];

export type RecordFilter = { days?: { from: Day; to: Day }; limit?: number };

export type RecordWriter = LocalData & { device: Pick<Device, "clock"> };

/** The changes and their outbox items commit together. */
export async function saveRecords(
  { write, device }: RecordWriter,
  changes: RecordChange[],
): Promise<void> {
  await write([OUTBOX, ...changes.map(({ kind }) => kind)], async (sql) => {
    for (const change of changes) await stageRecord(sql, change, device.clock.nowMs());
  });
}

/** For a write that changes other tables too. Its topics must include the kind and `OUTBOX`. */
export async function stageRecord(
  sql: Sql,
  { kind, id, day = null, body }: RecordChange,
  nowMs: number,
): Promise<void> {
  await storeRecord(sql, { kind, id, day, body: body && recordKinds[kind].schema.parse(body) });
  await queueUpload(sql, { kind, id }, nowMs);
}

export function storeRecord(sql: Sql, { kind, id, day, body }: WireRecord): Promise<unknown> {
  if (body === null) return sql.run("DELETE FROM record WHERE kind = ? AND id = ?", [kind, id]);
  return sql.run("INSERT OR REPLACE INTO record VALUES (?, ?, ?, ?)", [
    kind,
    id,
    day,
    JSON.stringify(body),
  ]);
}

export async function findRecord<Kind extends RecordKind>(
  db: LocalDb,
  kind: Kind,
  id: string,
): Promise<LocalRecord<Kind> | null> {
  const [record] = await selectRecords(db, kind, "AND id = ?", [id]);
  return record ?? null;
}

export async function findRecords<Kind extends RecordKind>(
  db: LocalDb,
  kind: Kind,
  ids: string[],
): Promise<Map<string, LocalRecord<Kind>>> {
  const isWanted = "AND id IN (SELECT value FROM json_each(?))";
  const records = await selectRecords(db, kind, isWanted, [JSON.stringify(ids)]);
  return new Map(records.map((record) => [record.id, record]));
}

/** The latest day first. */
export function listRecords<Kind extends RecordKind>(
  db: LocalDb,
  kind: Kind,
  { days, limit = -1 }: RecordFilter = {},
): Promise<LocalRecord<Kind>[]> {
  const order = "ORDER BY day DESC LIMIT ?";
  if (!days) return selectRecords(db, kind, order, [limit]);
  return selectRecords(db, kind, `AND day BETWEEN ? AND ? ${order}`, [days.from, days.to, limit]);
}

export async function findFirstDay(db: LocalDb, kinds: string[]): Promise<Day | null> {
  const [first] = await db.read<{ day: Day | null }>(
    "SELECT min(day) AS day FROM record WHERE kind IN (SELECT value FROM json_each(?))",
    [JSON.stringify(kinds)],
  );
  return first?.day ?? null;
}

async function selectRecords<Kind extends RecordKind>(
  db: LocalDb,
  kind: Kind,
  clauses: string,
  values: SqlValue[],
): Promise<LocalRecord<Kind>[]> {
  const rows = await db.read<Omit<LocalRecord<Kind>, "body"> & { body: string }>(
    `SELECT id, day, body,
       CASE WHEN sequence IS NULL THEN 'synced' WHEN refusal IS NULL THEN 'queued' ELSE 'refused' END AS syncState
     FROM record LEFT JOIN outbox USING (kind, id) WHERE kind = ? ${clauses}`,
    [kind, ...values],
  );
  return rows.map((row) => ({ ...row, body: JSON.parse(row.body) }));
}
