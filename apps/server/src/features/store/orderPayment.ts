import { referenceOf } from "@stomp/rules/store/order";
import type { ServerContext } from "../../context";
import { startPayment, type PaymentRow } from "../payments/payments";
import { changeOrder, orderHasMovedOn } from "./orderChanges";
import { readOrderRow } from "./orders";
import { reserve } from "./reservations";

export function payOrder(context: ServerContext, userId: string, id: string): Promise<PaymentRow> {
  return startPayment(context, async (db) => {
    const { state, moneyCents, currency } = await readOrderRow(db, { id, userId });
    if (state !== "pending") throw orderHasMovedOn();
    return {
      purpose: "order",
      itemId: id,
      userId,
      amountCents: moneyCents,
      currency,
      description: `Stomp #${referenceOf(id)}`,
    };
  });
}

/** Money that comes after the reservation has lapsed still counts, if the order can be reserved again. */
export async function honourOrder(context: ServerContext, id: string): Promise<boolean> {
  const order = await readOrderRow(context.db, { id });
  const isHeld =
    order.state === "pending" ||
    (order.cancelReason === "lapsed" && (await reserve(context, order)));
  if (isHeld)
    await changeOrder(context, order, {
      state: "paid",
      cancelReason: null,
      paidAtMs: context.clock.nowMs(),
    });
  return isHeld;
}
