import { isUnsettled, RESERVATION_MS, type ChargeStatus } from "@stomp/rules/payments/payment";
import type { Clock } from "@stomp/rules/time";
import type { NewCharge, PaymentProvider } from "@stomp/server/services/payments/paymentProvider";
import * as z from "zod";

const STATUS_AFTER = { approve: "paid", reject: "failed", delay: "processing" } as const;
export type Outcome = keyof typeof STATUS_AFTER;

type FakeCharge = NewCharge & { status: ChargeStatus; isRefunded: boolean };

export type FakePayments = PaymentProvider & {
  /** By the id of their payment, which is their own too. */
  charges: Map<string, FakeCharge>;
  /** Decides one charge, or all that are waiting. No webhook follows. */
  decide(outcome: Outcome, chargeId?: string): void;
};

export function createFakePayments(clock: Clock): FakePayments {
  const charges = new Map<string, FakeCharge>();
  return {
    charges,
    decide(outcome, chargeId) {
      for (const [id, charge] of charges) {
        if (id === (chargeId ?? id) && isUnsettled(charge.status))
          charge.status = STATUS_AFTER[outcome];
      }
    },
    async createCharge(charge) {
      const chargeId = charge.paymentId;
      if (!charges.has(chargeId))
        charges.set(chargeId, { ...charge, status: "open", isRefunded: false });
      return { chargeId, url: `https://payments.example/${chargeId}` };
    },
    async getStatus(chargeId) {
      const charge = charges.get(chargeId);
      if (!charge) return "expired";
      if (charge.status === "open" && clock.nowMs() >= charge.createdAtMs + RESERVATION_MS)
        charge.status = "expired";
      return charge.status;
    },
    async refund(chargeId) {
      const charge = charges.get(chargeId);
      if (charge) charge.isRefunded = true;
    },
    readWebhook: async (request) =>
      z.object({ chargeId: z.string() }).safeParse(await request.json().catch(() => null)).data ??
      null,
  };
}
