export const ORDER_STATES = ["pending", "paid", "shipped", "delivered", "cancelled"] as const;
export type OrderState = (typeof ORDER_STATES)[number];

/** "lapsed" was not paid in time; "refunded" had already left the store. */
export const CANCEL_REASONS = ["byBuyer", "byStore", "lapsed", "refunded"] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export function canCancel(state: OrderState): boolean {
  return state === "pending" || state === "paid";
}

export function hasShipped(state: OrderState): boolean {
  return state === "shipped" || state === "delivered";
}

/** What a buyer quotes to the store. */
export function referenceOf(orderId: string): string {
  return orderId.slice(0, 8).toUpperCase();
}
