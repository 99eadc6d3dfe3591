import { MIN_CHARGE_CENTS } from "@stomp/rules/payments/payment";
import { COUNTRIES } from "@stomp/rules/store/countries";
import { CANCEL_REASONS, ORDER_STATES } from "@stomp/rules/store/order";
import * as z from "zod";
import { id, integerIn, text } from "../common";
import { payment } from "../payments/endpoints";
import { definePreference } from "../sync/preference";

export const PRICE_CENTS = { min: MIN_CHARGE_CENTS, max: 1_000_000 };
export const STOCK = { min: 0, max: 100_000 };
export const MAX_PRODUCT_PHOTOS = 6;
export const MAX_SIZES = 20;
export const MAX_CART_LINES = 30;
export const MAX_QUANTITY = 10;

function areDistinct(values: string[]): boolean {
  return new Set(values).size === values.length;
}

const stock = integerIn(STOCK);

export const productDraft = z.object({
  id,
  name: text(80).min(1),
  description: text(2000),
  priceCents: integerIn(PRICE_CENTS),
  isListed: z.boolean(),
  photoIds: z.array(id).max(MAX_PRODUCT_PHOTOS).refine(areDistinct, "A photo is given twice"),
  variants: z
    .array(
      z.object({
        id,
        size: text(20),
        stock,
        seenStock: stock.describe(
          "The stock when editing began, so that sales made meanwhile still count",
        ),
      }),
    )
    .min(1)
    .max(MAX_SIZES)
    .refine(
      (variants) =>
        areDistinct(variants.map(({ id }) => id)) &&
        areDistinct(variants.map(({ size }) => size.toLowerCase())),
      "A size is given twice",
    ),
});
export type ProductDraft = z.infer<typeof productDraft>;

export const product = z.object({
  id,
  name: z.string(),
  description: z.string(),
  priceCents: z.int(),
  currency: z.string(),
  isListed: z.boolean(),
  photoIds: z.array(id),
  /** A product without sizes has one variant, whose size is empty. */
  variants: z.array(z.object({ id, size: z.string(), stock: z.int() })),
});
export type Product = z.infer<typeof product>;

export const cart = z
  .array(z.object({ variantId: id, quantity: z.int().min(1).max(MAX_QUANTITY) }))
  .max(MAX_CART_LINES)
  .refine(
    (lines) => areDistinct(lines.map(({ variantId }) => variantId)),
    "An item is given twice",
  );
export type Cart = z.infer<typeof cart>;

/** The cart holds no prices, so it can follow the athlete from phone to phone as a preference. */
export const cartPreference = definePreference("cart", cart, []);

const line = z.object({
  variantId: id,
  name: z.string(),
  size: z.string(),
  photoId: id.nullable(),
  priceCents: z.int(),
  quantity: z.int(),
});
export type Line = z.infer<typeof line>;

const totals = z.object({
  currency: z.string(),
  itemsCents: z.int(),
  shippingCents: z.int(),
  creditsCents: z.int(),
  moneyCents: z.int(),
});

export const quote = totals.extend({
  /** Without the items that are no longer sold. */
  lines: z.array(line.extend({ stock: z.int() })),
  balanceCents: z.int(),
  freeShippingFromCents: z.int(),
  /** False if money is due and the server has no payment provider. */
  isPayable: z.boolean(),
});
export type Quote = z.infer<typeof quote>;

export const address = z.object({
  recipient: text(80).min(1),
  line1: text(120).min(1),
  line2: text(120),
  city: text(80).min(1),
  postcode: text(20).min(1),
  country: z
    .string()
    .refine((code) => COUNTRIES.some((country) => country.code === code), "Unknown country"),
});
export type Address = z.infer<typeof address>;

export const savedAddress = address.extend({ id });
export type SavedAddress = z.infer<typeof savedAddress>;

export const tracking = z.object({ carrier: text(40).min(1), trackingCode: text(60).min(1) });
export type Tracking = z.infer<typeof tracking>;

export const orderSummary = totals.extend({
  id,
  state: z.enum(ORDER_STATES),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  lines: z.array(line),
  createdAtMs: z.int(),
  paidAtMs: z.int().nullable(),
  shippedAtMs: z.int().nullable(),
  deliveredAtMs: z.int().nullable(),
});
export type OrderSummary = z.infer<typeof orderSummary>;

export const order = orderSummary.extend({
  /** Null once the buyer's account is deleted. */
  delivery: address
    .extend({ carrier: z.string().nullable(), trackingCode: z.string().nullable() })
    .nullable(),
  payment: payment.nullable(),
});
export type Order = z.infer<typeof order>;

export const checkout = z.object({
  id: id.describe("Chosen by the phone. Sent again, it returns the same order."),
  cart: cart.min(1),
  usesCredits: z.boolean(),
  addressId: id,
  shown: totals
    .pick({ creditsCents: true, moneyCents: true })
    .describe("What the buyer agreed to. It sets no price."),
});
export type Checkout = z.infer<typeof checkout>;
