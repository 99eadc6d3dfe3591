import { isUnsettled, RESERVATION_MS, type ChargeStatus } from "@stomp/rules/payments/payment";
import type { ServerContext } from "../../context";
import type { PaymentPurpose } from "../../db/tables/payments";
import { inTransaction } from "../../db/transaction";
import { honourEntry } from "../../features/championships/joining";
import {
  readPayment,
  requirePaymentProvider,
  setPaymentState,
  type PaymentRow,
} from "../../features/payments/payments";
import { honourOrder } from "../../features/store/orderPayment";

/** Grants an item whose money has arrived, inside the transaction. False, if it no longer can be, refunds it. */
type Honour = (context: ServerContext, itemId: string) => Promise<boolean>;

const HONOUR_BY_PURPOSE: Record<PaymentPurpose, Honour> = {
  order: honourOrder,
  entry: honourEntry,
};

/** Only the provider's own answer counts, so it is safe to call at any time and any number of times. */
export async function confirmPayment(
  context: ServerContext,
  payment: PaymentRow,
): Promise<PaymentRow> {
  if (isUnsettled(payment.state)) {
    const status = await askProvider(context, payment);
    if (status !== payment.state)
      await inTransaction(context.db, (db) => recordStatus({ ...context, db }, payment.id, status));
  }
  return refundIfDue(context, await readPayment(context.db, payment.id));
}

async function askProvider(
  context: ServerContext,
  { chargeId, createdAtMs }: PaymentRow,
): Promise<ChargeStatus> {
  if (chargeId) return requirePaymentProvider(context).getStatus(chargeId);
  // The charge is being made, or the server stopped while it was.
  return context.clock.nowMs() < createdAtMs + RESERVATION_MS ? "open" : "expired";
}

async function recordStatus(
  context: ServerContext,
  id: string,
  status: ChargeStatus,
): Promise<void> {
  const { state, purpose, itemId } = await readPayment(context.db, id);
  if (!isUnsettled(state)) return;
  const isUnwanted = status === "paid" && !(await HONOUR_BY_PURPOSE[purpose](context, itemId));
  await setPaymentState(context.db, id, isUnwanted ? "refundDue" : status);
}

async function refundIfDue(context: ServerContext, payment: PaymentRow): Promise<PaymentRow> {
  if (payment.state !== "refundDue" || !payment.chargeId) return payment;
  await requirePaymentProvider(context).refund(payment.chargeId);
  await setPaymentState(context.db, payment.id, "refunded");
  return { ...payment, state: "refunded" };
}
