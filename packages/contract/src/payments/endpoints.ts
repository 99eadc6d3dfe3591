import { oc } from "@orpc/contract";
import { PAYMENT_STATES } from "@stomp/rules/payments/payment";
import * as z from "zod";
import { byId, id } from "../common";

/** The address that brings the payer from the provider's page back to the app. */
export const PAYMENT_RETURN_LINK = "stomp://payment-return";

export const payment = z.object({
  id,
  state: z.enum(PAYMENT_STATES),
  /** The provider's page, where the payer enters a card. */
  url: z.string().nullable(),
});
export type Payment = z.infer<typeof payment>;

export const paymentsEndpoints = {
  /** Asks the provider how the payment stands, and acts on the answer. */
  check: oc.route({ method: "GET", path: "/payments/{id}" }).input(byId).output(payment),
};
