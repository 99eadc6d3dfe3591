import type { LocalDb, Sql } from "../device/localDb";
import type { Refusal } from "./failure";

/** A write that queues something names this topic, which starts a sync. */
export const OUTBOX = "outbox";

export type OutboxKey = { kind: string; id: string };

/** Says that a thing has changed. What is sent is its state at the time of sending. */
export type OutboxItem = OutboxKey & {
  sequence: number;
  editedAtMs: number;
  /** Why the server refused it for good. */
  refusal: string | null;
  refusalCode: string | null;
};

/** A later edit replaces the item under a new number, so a reply to the earlier one cannot clear it. */
export function queueUpload(sql: Sql, { kind, id }: OutboxKey, nowMs: number): Promise<unknown> {
  return sql.run("INSERT OR REPLACE INTO outbox (kind, id, editedAtMs) VALUES (?, ?, ?)", [
    kind,
    id,
    nowMs,
  ]);
}

export function listOutbox(db: LocalDb): Promise<OutboxItem[]> {
  return db.read("SELECT * FROM outbox ORDER BY sequence");
}

export async function isQueued(sql: Sql, { kind, id }: OutboxKey): Promise<boolean> {
  return (await sql.run("SELECT 1 FROM outbox WHERE kind = ? AND id = ?", [kind, id])).length > 0;
}

export function removeFromOutbox(sql: Sql, item: OutboxItem): Promise<unknown> {
  return sql.run("DELETE FROM outbox WHERE sequence = ?", [item.sequence]);
}

/** Null lets the item be sent again. */
export function setRefusal(sql: Sql, item: OutboxItem, refusal: Refusal | null): Promise<unknown> {
  return sql.run("UPDATE outbox SET refusal = ?, refusalCode = ? WHERE sequence = ?", [
    refusal?.reason ?? null,
    refusal?.code ?? null,
    item.sequence,
  ]);
}
