import type { BillingStoreName } from "@stomp/contract/subscription/endpoints";
import type { Environment } from "../../settings";
import { createAppStore } from "./appStore";
import type { BillingStore } from "./billingStore";
import { createGooglePlay } from "./googlePlay";
import type { PaymentProvider } from "./paymentProvider";
import { readPricing, type Pricing } from "./pricing";
import { createStripe } from "./stripe";

export type PaymentsServices = {
  paymentProvider: PaymentProvider | null;
  billingStores: Record<BillingStoreName, BillingStore | null>;
  pricing: Pricing;
};

export function createPaymentsServices(environment: Environment): PaymentsServices {
  return {
    paymentProvider: createStripe(environment),
    billingStores: {
      appStore: createAppStore(environment),
      googlePlay: createGooglePlay(environment),
    },
    pricing: readPricing(environment),
  };
}
