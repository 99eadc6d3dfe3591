import { orderChanged, orderToShip } from "@stomp/contract/store/notifications";
import type { Tracking } from "@stomp/contract/store/schemas";
import { canCancel, hasShipped, type CancelReason } from "@stomp/rules/store/order";
import type { CallerContext, ServerContext } from "../../context";
import { ApiError } from "../../http/errors";
import { notify } from "../../notifications/notify";
import { notifyRole } from "../account/notifyRole";
import { oweRefund } from "../payments/payments";
import { readOrderRow, type OrderRow } from "./orders";
import { returnCredits, returnStock } from "./reservations";

export function orderHasMovedOn(): ApiError {
  return new ApiError(409, "ORDER_MOVED_ON", "The order is no longer in a state that allows this.");
}

/** Tells the operators of a paid order, and the buyer of every change that they did not make. */
export async function changeOrder(
  context: ServerContext,
  order: OrderRow,
  changes: Partial<OrderRow> & Pick<OrderRow, "state">,
): Promise<void> {
  await context.db.updateTable("order").set(changes).where("id", "=", order.id).execute();
  const nowMs = context.clock.nowMs();
  if (changes.state === "paid") await notifyRole(context.db, orderToShip, { role: "store", nowMs });
  if (!order.userId || changes.cancelReason === "byBuyer") return;
  await notify(context.db, orderChanged, {
    userIds: [order.userId],
    params: { id: order.id, state: changes.state },
    nowMs,
  });
}

/** Shipping an order again corrects its tracking. */
export async function shipOrder(
  context: ServerContext,
  { id, ...tracking }: Tracking & { id: string },
): Promise<void> {
  const order = await readOrderRow(context.db, { id });
  if (order.state !== "paid" && order.state !== "shipped") throw orderHasMovedOn();
  await context.db.updateTable("orderDelivery").set(tracking).where("orderId", "=", id).execute();
  if (order.state === "paid")
    await changeOrder(context, order, { state: "shipped", shippedAtMs: context.clock.nowMs() });
}

export async function deliverOrder(context: ServerContext, { id }: { id: string }): Promise<void> {
  const order = await readOrderRow(context.db, { id });
  if (order.state !== "shipped") throw orderHasMovedOn();
  await changeOrder(context, order, { state: "delivered", deliveredAtMs: context.clock.nowMs() });
}

export async function cancelOwnOrder(
  context: CallerContext,
  { id }: { id: string },
): Promise<void> {
  const order = await readOrderRow(context.db, { id, userId: context.userId });
  if (!canCancel(order.state)) throw orderHasMovedOn();
  await cancelOrder(context, order, "byBuyer");
}

export async function refundOrder(context: ServerContext, { id }: { id: string }): Promise<void> {
  const order = await readOrderRow(context.db, { id });
  if (order.state === "cancelled") throw orderHasMovedOn();
  await cancelOrder(context, order, hasShipped(order.state) ? "refunded" : "byStore");
}

/** For an account that is being deleted, which leaves no address to ship to. */
export async function cancelUnshippedOrders(context: ServerContext, userId: string): Promise<void> {
  const orders = await context.db
    .selectFrom("order")
    .selectAll()
    .where("userId", "=", userId)
    .execute();
  for (const order of orders.filter(({ state }) => canCancel(state)))
    await cancelOrder(context, order, "byBuyer");
}

export async function cancelOrder(
  context: ServerContext,
  order: OrderRow,
  cancelReason: CancelReason,
): Promise<void> {
  if (!hasShipped(order.state)) await returnStock(context.db, order);
  await returnCredits(context, order);
  await oweRefund(context.db, { purpose: "order", itemId: order.id });
  await changeOrder(context, order, { state: "cancelled", cancelReason });
}
