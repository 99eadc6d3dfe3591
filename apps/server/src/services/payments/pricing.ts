import * as z from "zod";
import { readVariables, type Environment } from "../../settings";

/** The operator's amounts. Prices, fees and credits are all in this one currency. */
export type Pricing = {
  currency: string;
  shippingCents: number;
  freeShippingFromCents: number;
  referralRewardCents: number;
};

const cents = z.coerce.number().int().min(0).max(10_000_000);

export function readPricing(environment: Environment): Pricing {
  const values = readVariables(environment, {
    CURRENCY: z
      .string()
      .toUpperCase()
      .refine(hasCents, "must be a currency with two decimals, such as EUR")
      .default("EUR"),
    SHIPPING_CENTS: cents.default(490),
    FREE_SHIPPING_FROM_CENTS: cents.default(5000),
    REFERRAL_REWARD_CENTS: cents.min(1).default(500),
  });
  return {
    currency: values.CURRENCY,
    shippingCents: values.SHIPPING_CENTS,
    freeShippingFromCents: values.FREE_SHIPPING_FROM_CENTS,
    referralRewardCents: values.REFERRAL_REWARD_CENTS,
  };
}

function hasCents(currency: string): boolean {
  if (!Intl.supportedValuesOf("currency").includes(currency)) return false;
  return (
    new Intl.NumberFormat("en", { style: "currency", currency }).resolvedOptions()
      .maximumFractionDigits === 2
  );
}
