import { randomUUID } from "node:crypto";
import type { CreditReason } from "@stomp/contract/credits/endpoints";
import type { ServerContext } from "../../context";
import type { Db, Tables } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";

export type Entry = { userId: string; amountCents: number; reason: CreditReason };

/** The balance, or with a reason the part of it that came that way. */
export async function sumCredits(db: Db, userId: string, reason?: CreditReason): Promise<number> {
  let query = db
    .selectFrom("creditEntry")
    .select(db.fn.sum<number | null>("amountCents").as("cents"))
    .where("userId", "=", userId);
  if (reason) query = query.where("reason", "=", reason);
  return (await query.executeTakeFirstOrThrow()).cents ?? 0;
}

/** Whoever spends reads the balance in the same transaction. */
export async function addCreditEntry(
  { db, clock }: Pick<ServerContext, "db" | "clock">,
  entry: Entry,
): Promise<void> {
  if (entry.amountCents === 0) return;
  await db
    .insertInto("creditEntry")
    .values({ ...entry, id: randomUUID(), createdAtMs: clock.nowMs() })
    .execute();
}

export function listCreditEntries(
  db: Db,
  userId: string,
  cursor?: string,
): Promise<Page<Tables["creditEntry"]>> {
  const entries = db.selectFrom("creditEntry").selectAll().where("userId", "=", userId);
  return newestFirstPage(entries, { time: "createdAtMs", id: "id" }, cursor);
}
