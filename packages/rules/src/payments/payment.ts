import { MINUTE_MS } from "../time";

/** How long stock or a place is held for someone who has yet to pay. */
export const RESERVATION_MS = 30 * MINUTE_MS;

/** Card processors refuse very small charges. */
export const MIN_CHARGE_CENTS = 100;

/** After "declined" the same page takes another card. After "failed" a new payment is needed. */
const CHARGE_STATUSES = ["open", "declined", "processing", "paid", "failed", "expired"] as const;
export type ChargeStatus = (typeof CHARGE_STATUSES)[number];

export const PAYMENT_STATES = [...CHARGE_STATUSES, "refundDue", "refunded"] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

/** Money may still arrive. */
export function isUnsettled(state: PaymentState): boolean {
  return state === "open" || state === "declined" || state === "processing";
}
