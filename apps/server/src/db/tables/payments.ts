import type { PaymentState } from "@stomp/rules/payments/payment";
import type { ExportRules } from "../exportRule";

/** What can be paid for. workflows/payments/confirmPayment.ts says what paying does for each. */
export type PaymentPurpose = "order" | "entry";

export type PaymentsTables = {
  /** One attempt to pay for an item. It outlives its payer's account, so that a refund can finish. */
  payment: {
    id: string;
    userId: string | null;
    purpose: PaymentPurpose;
    itemId: string;
    attempt: number;
    description: string;
    amountCents: number;
    currency: string;
    state: PaymentState;
    chargeId: string | null;
    url: string | null;
    createdAtMs: number;
  };
};

export const paymentsExports: ExportRules<PaymentsTables> = {
  payment: { ownedBy: ["userId"], omit: ["chargeId", "url"] },
};
