import type { Order, OrderSummary } from "@stomp/contract/store/schemas";
import { groupBy } from "@stomp/rules/lists";
import type { OrderState } from "@stomp/rules/store/order";
import type { Db, Tables } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { findLatestPayment } from "../payments/payments";
import { coverPhoto } from "./productPhotos";

export type OrderRow = Tables["order"];

/** Only the operator asks without a `userId`. */
type OrderKey = { id: string; userId?: string };

export async function readOrderRow(db: Db, key: OrderKey): Promise<OrderRow> {
  const order = await db
    .selectFrom("order")
    .selectAll()
    .where((row) => row.and(key))
    .executeTakeFirst();
  if (!order) throw notFound("order");
  return order;
}

export async function readOrder(db: Db, key: OrderKey): Promise<Order> {
  const order = await readOrderRow(db, key);
  const delivery = await db
    .selectFrom("orderDelivery")
    .selectAll()
    .where("orderId", "=", order.id)
    .executeTakeFirst();
  return {
    ...order,
    lines: await listLines(db, [order.id]),
    delivery: delivery ?? null,
    payment: await findLatestPayment(db, { purpose: "order", itemId: order.id }),
  };
}

export async function listOrders(
  db: Db,
  filter: { userId: string } | { state: OrderState },
  cursor?: string,
): Promise<Page<OrderSummary>> {
  const query = db
    .selectFrom("order")
    .selectAll()
    .where((row) => row.and(filter));
  const { items, nextCursor } = await newestFirstPage(
    query,
    { time: "createdAtMs", id: "id" },
    cursor,
  );
  const lines = await listLines(
    db,
    items.map(({ id }) => id),
  );
  const linesByOrder = groupBy(lines, ({ orderId }) => orderId);
  return {
    items: items.map((order) => ({ ...order, lines: linesByOrder.get(order.id) ?? [] })),
    nextCursor,
  };
}

async function listLines(db: Db, orderIds: string[]) {
  if (orderIds.length === 0) return [];
  return db
    .selectFrom("orderLine")
    .selectAll()
    .select((line) =>
      line
        .selectFrom("productVariant")
        .select(coverPhoto())
        .whereRef("productVariant.id", "=", "variantId")
        .as("photoId"),
    )
    .where("orderId", "in", orderIds)
    .orderBy("name")
    .orderBy("size")
    .execute();
}
