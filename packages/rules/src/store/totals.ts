import { sumOf } from "../lists";
import { MIN_CHARGE_CENTS } from "../payments/payment";

type ShippingTerms = { shippingCents: number; freeShippingFromCents: number };
type PricedLine = { priceCents: number; quantity: number };

/** `moneyCents` is what is left to pay after the credits. */
export type Totals = {
  itemsCents: number;
  shippingCents: number;
  creditsCents: number;
  moneyCents: number;
};

export function totalsOf(
  lines: PricedLine[],
  terms: ShippingTerms,
  offeredCreditsCents: number,
): Totals {
  const itemsCents = sumOf(lines, ({ priceCents, quantity }) => priceCents * quantity);
  const shippingCents = itemsCents >= terms.freeShippingFromCents ? 0 : terms.shippingCents;
  const totalCents = itemsCents + shippingCents;
  const creditsCents = usableCredits(totalCents, offeredCreditsCents);
  return { itemsCents, shippingCents, creditsCents, moneyCents: totalCents - creditsCents };
}

/** Credits cover everything, or else leave enough for a card to be charged. */
function usableCredits(totalCents: number, offeredCents: number): number {
  if (offeredCents >= totalCents) return totalCents;
  return Math.max(0, Math.min(offeredCents, totalCents - MIN_CHARGE_CENTS));
}
