import { SUBSCRIPTION_STATES } from "@stomp/rules/subscription/subscription";
import type { PaymentsServices } from "@stomp/server/services/payments/paymentsServices";
import { readPricing } from "@stomp/server/services/payments/pricing";
import * as z from "zod";
import { createFakeBillingStore } from "./fakeBillingStore";
import { createFakePayments } from "./fakePayments";
import type { StandInTools } from "./standIn";

const decision = z.object({
  outcome: z.enum(["approve", "reject", "delay"]),
  chargeId: z.string().optional(),
});
const purchaseChange = z.object({ state: z.enum(SUBSCRIPTION_STATES), willRenew: z.boolean() });

export function createPaymentsStandIns({ clock, controls }: StandInTools): PaymentsServices {
  const paymentProvider = createFakePayments(clock);
  const appStore = createFakeBillingStore(clock);

  controls.post("/payments", async (http) => {
    const { outcome, chargeId } = decision.parse(await http.req.json());
    paymentProvider.decide(outcome, chargeId);
    return http.json({});
  });
  controls.post("/purchases", async (http) => {
    appStore.change(purchaseChange.parse(await http.req.json()));
    return http.json({});
  });

  return {
    paymentProvider,
    billingStores: { appStore, googlePlay: null },
    pricing: readPricing({}),
  };
}
