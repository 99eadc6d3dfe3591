import { oc } from "@orpc/contract";
import { SUBSCRIPTION_STATES } from "@stomp/rules/subscription/subscription";
import * as z from "zod";

/** The monthly subscription's product id, in both stores. */
export const MONTHLY_PRODUCT_ID = "stomp.monthly";

export const billingStoreName = z.enum(["appStore", "googlePlay"]);
export type BillingStoreName = z.infer<typeof billingStoreName>;

const subscription = z.object({
  state: z.enum(SUBSCRIPTION_STATES),
  endsAtMs: z.int(),
  willRenew: z.boolean(),
  /** The stores whose purchases this server can validate. */
  stores: z.array(billingStoreName),
});
export type SubscriptionReply = z.infer<typeof subscription>;

export const subscriptionEndpoints = {
  get: oc.route({ method: "GET", path: "/subscription" }).output(subscription),
  redeem: oc
    .route({ method: "POST", path: "/subscription/receipts" })
    .input(
      z.object({
        store: billingStoreName,
        receipt: z
          .string()
          .max(20_000)
          .regex(/^[!-~]+$/, "Not a receipt"),
      }),
    )
    .output(subscription),
};
