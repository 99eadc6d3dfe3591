import { randomUUID } from "node:crypto";
import { isUnsettled, type PaymentState } from "@stomp/rules/payments/payment";
import type { ServerContext } from "../../context";
import type { Db, Tables } from "../../db/database";
import { inTransaction } from "../../db/transaction";
import { ApiError, notFound } from "../../http/errors";
import type { PaymentProvider } from "../../services/payments/paymentProvider";

export const PAYMENT_RETURN_PATH = "/payment-return";

export type PaymentRow = Tables["payment"];
type PaidItem = Pick<PaymentRow, "purpose" | "itemId">;
type Bill = PaidItem & Pick<PaymentRow, "userId" | "description" | "amountCents" | "currency">;

export function requirePaymentProvider({ paymentProvider }: ServerContext): PaymentProvider {
  if (!paymentProvider)
    throw new ApiError(409, "PAYMENTS_UNAVAILABLE", "This server takes no payments.");
  return paymentProvider;
}

/**
 * Returns the page on which to pay for an item. While one attempt can still bring money, no other
 * is started. `readBill` runs in the same transaction, and refuses an item that awaits no payment.
 */
export async function startPayment(
  context: ServerContext,
  readBill: (db: Db) => Promise<Bill>,
): Promise<PaymentRow> {
  const provider = requirePaymentProvider(context);
  const payment = await inTransaction(context.db, async (db) =>
    findOrAddAttempt(db, await readBill(db), context.clock.nowMs()),
  );
  if (payment.chargeId) return payment;

  const withoutCharge = context.db
    .updateTable("payment")
    .where("id", "=", payment.id)
    .where("state", "=", "open")
    .where("chargeId", "is", null);
  try {
    const charge = await provider.createCharge({
      ...payment,
      paymentId: payment.id,
      returnUrl: context.settings.publicUrl + PAYMENT_RETURN_PATH,
    });
    await withoutCharge.set(charge).execute();
  } catch (error) {
    // Nobody was given this attempt's page, so it can never be paid.
    await withoutCharge.set({ state: "expired" }).execute();
    throw error;
  }
  return readPayment(context.db, payment.id);
}

async function findOrAddAttempt(db: Db, bill: Bill, createdAtMs: number): Promise<PaymentRow> {
  const latest = await findLatestPayment(db, bill);
  if (latest && isUnsettled(latest.state)) return latest;
  return db
    .insertInto("payment")
    .values({
      ...bill,
      id: randomUUID(),
      attempt: (latest?.attempt ?? 0) + 1,
      state: "open",
      createdAtMs,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Call it in the transaction that cancels the item. The sweep returns the money, and retries until it has. */
export async function oweRefund(db: Db, { purpose, itemId }: PaidItem): Promise<void> {
  await db
    .updateTable("payment")
    .set({ state: "refundDue" })
    .where("purpose", "=", purpose)
    .where("itemId", "=", itemId)
    .where("state", "=", "paid")
    .execute();
}

export async function findLatestPayment(
  db: Db,
  { purpose, itemId }: PaidItem,
): Promise<PaymentRow | null> {
  const latest = await db
    .selectFrom("payment")
    .selectAll()
    .where("purpose", "=", purpose)
    .where("itemId", "=", itemId)
    .orderBy("attempt", "desc")
    .limit(1)
    .executeTakeFirst();
  return latest ?? null;
}

export function readPayment(db: Db, id: string): Promise<PaymentRow> {
  return db.selectFrom("payment").selectAll().where("id", "=", id).executeTakeFirstOrThrow();
}

export function readOwnPayment(db: Db, userId: string, id: string): Promise<PaymentRow> {
  return db
    .selectFrom("payment")
    .selectAll()
    .where("id", "=", id)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow(() => notFound("payment"));
}

export function findPaymentOfCharge(db: Db, chargeId: string): Promise<PaymentRow | undefined> {
  return db.selectFrom("payment").selectAll().where("chargeId", "=", chargeId).executeTakeFirst();
}

export async function setPaymentState(db: Db, id: string, state: PaymentState): Promise<void> {
  await db.updateTable("payment").set({ state }).where("id", "=", id).execute();
}
