import type { Checkout, Quote } from "@stomp/contract/store/schemas";
import { totalsOf } from "@stomp/rules/store/totals";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { ApiError, notFound } from "../../http/errors";
import { sumCredits } from "../credits/ledger";
import { requirePaymentProvider } from "../payments/payments";
import { listAddresses } from "./addresses";
import { honourOrder } from "./orderPayment";
import type { OrderRow } from "./orders";
import { coverPhoto } from "./productPhotos";
import { reserve } from "./reservations";

/** Reserving costs nothing, so without a limit one account could hold the whole stock. */
const MAX_UNPAID_ORDERS = 3;

export async function quoteCart(
  context: ServerContext,
  userId: string,
  { cart, usesCredits }: Pick<Checkout, "cart" | "usesCredits">,
): Promise<Quote> {
  const { db, pricing, paymentProvider } = context;
  const lines = await priceLines(db, cart);
  const balanceCents = await sumCredits(db, userId);
  const totals = totalsOf(lines, pricing, usesCredits ? balanceCents : 0);
  return {
    ...totals,
    lines,
    balanceCents,
    currency: pricing.currency,
    freeShippingFromCents: pricing.freeShippingFromCents,
    isPayable: totals.moneyCents === 0 || paymentProvider !== null,
  };
}

/** Call it in a transaction, which a refusal rolls back. */
export async function checkOut(
  context: ServerContext,
  userId: string,
  checkout: Checkout,
): Promise<void> {
  const { db } = context;
  const isRepeat = await db
    .selectFrom("order")
    .select("id")
    .where("id", "=", checkout.id)
    .executeTakeFirst();
  if (isRepeat) return;

  await requireFewUnpaidOrders(db, userId);
  const quote = await quoteCart(context, userId, checkout);
  if (quote.lines.length < checkout.cart.length) throw outOfStock();
  if (
    quote.moneyCents !== checkout.shown.moneyCents ||
    quote.creditsCents !== checkout.shown.creditsCents
  ) {
    throw new ApiError(409, "TOTAL_CHANGED", "The prices or your credits have changed.");
  }
  if (quote.moneyCents > 0) requirePaymentProvider(context);

  const order = await addOrder(context, { ...checkout, userId }, quote);
  if (!(await reserve(context, order))) throw outOfStock();
  if (order.moneyCents === 0) await honourOrder(context, order.id);
}

async function priceLines(db: Db, cart: Checkout["cart"]): Promise<Quote["lines"]> {
  if (cart.length === 0) return [];
  const variants = await db
    .selectFrom("productVariant")
    .innerJoin("product", "product.id", "productId")
    .select(["productVariant.id as variantId", "name", "size", "priceCents", "stock", coverPhoto()])
    .where(
      "productVariant.id",
      "in",
      cart.map(({ variantId }) => variantId),
    )
    .where("isListed", "=", 1)
    .execute();
  return cart.flatMap(({ variantId, quantity }) => {
    const variant = variants.find((found) => found.variantId === variantId);
    return variant ? { ...variant, quantity } : [];
  });
}

async function addOrder(
  { db, clock }: ServerContext,
  { id, userId, addressId }: Checkout & { userId: string },
  quote: Quote,
): Promise<OrderRow> {
  const saved = (await listAddresses(db, userId)).find((address) => address.id === addressId);
  if (!saved) throw notFound("address");

  const { currency, itemsCents, shippingCents, creditsCents, moneyCents } = quote;
  const amounts = { currency, itemsCents, shippingCents, creditsCents, moneyCents };
  const order = await db
    .insertInto("order")
    .values({ id, userId, state: "pending", createdAtMs: clock.nowMs(), ...amounts })
    .returningAll()
    .executeTakeFirstOrThrow();

  const lines = quote.lines.map(({ stock, photoId, ...line }) => ({ ...line, orderId: id }));
  await db.insertInto("orderLine").values(lines).execute();
  const { id: savedId, ...address } = saved;
  await db
    .insertInto("orderDelivery")
    .values({ ...address, orderId: id, userId })
    .execute();
  return order;
}

async function requireFewUnpaidOrders(db: Db, userId: string): Promise<void> {
  const unpaid = await db
    .selectFrom("order")
    .select("id")
    .where("userId", "=", userId)
    .where("state", "=", "pending")
    .execute();
  if (unpaid.length >= MAX_UNPAID_ORDERS)
    throw new ApiError(
      409,
      "TOO_MANY_UNPAID_ORDERS",
      `At most ${MAX_UNPAID_ORDERS} orders can await payment.`,
    );
}

function outOfStock(): ApiError {
  return new ApiError(409, "OUT_OF_STOCK", "An item has just sold out.");
}
