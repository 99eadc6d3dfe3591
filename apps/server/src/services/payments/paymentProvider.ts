import type { ChargeStatus } from "@stomp/rules/payments/payment";

export type NewCharge = {
  paymentId: string;
  amountCents: number;
  currency: string;
  description: string;
  createdAtMs: number;
  returnUrl: string;
};

export interface PaymentProvider {
  /** Asked again for the same payment, it returns the same charge. */
  createCharge(charge: NewCharge): Promise<{ chargeId: string; url: string }>;
  getStatus(chargeId: string): Promise<ChargeStatus>;
  /** Refunds in full. Safe to repeat. */
  refund(chargeId: string): Promise<void>;
  /** Null if the provider did not send it. Some are about no charge. */
  readWebhook(request: Request): Promise<{ chargeId: string | null } | null>;
}
