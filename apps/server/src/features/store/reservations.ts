import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { addCreditEntry, sumCredits } from "../credits/ledger";
import type { OrderRow } from "./orders";

/** Takes the order's stock and credits, if all of them are there. */
export async function reserve(
  context: ServerContext,
  { id, userId, creditsCents }: OrderRow,
): Promise<boolean> {
  const { db } = context;
  if (!userId || !(await isInStock(db, id)) || (await sumCredits(db, userId)) < creditsCents)
    return false;
  await moveStock(db, id, "-");
  await addCreditEntry(context, { userId, amountCents: -creditsCents, reason: "order" });
  return true;
}

export function returnStock(db: Db, order: OrderRow): Promise<void> {
  return moveStock(db, order.id, "+");
}

export async function returnCredits(
  context: ServerContext,
  { userId, creditsCents }: OrderRow,
): Promise<void> {
  if (userId)
    await addCreditEntry(context, { userId, amountCents: creditsCents, reason: "orderCancelled" });
}

async function isInStock(db: Db, orderId: string): Promise<boolean> {
  const lines = await db
    .selectFrom("orderLine")
    .leftJoin("productVariant", "productVariant.id", "variantId")
    .select(["quantity", "stock"])
    .where("orderId", "=", orderId)
    .execute();
  return lines.every(({ quantity, stock }) => quantity <= (stock ?? 0));
}

async function moveStock(db: Db, orderId: string, sign: "+" | "-"): Promise<void> {
  await db
    .updateTable("productVariant")
    .from("orderLine")
    .set((row) => ({ stock: row("stock", sign, row.ref("orderLine.quantity")) }))
    .whereRef("orderLine.variantId", "=", "productVariant.id")
    .where("orderLine.orderId", "=", orderId)
    .execute();
}
