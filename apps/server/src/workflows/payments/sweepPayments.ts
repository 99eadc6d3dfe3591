import { isUnsettled, PAYMENT_STATES } from "@stomp/rules/payments/payment";
import { MINUTE_MS } from "@stomp/rules/time";
import type { Job } from "../../jobs/job";
import { confirmPayment } from "./confirmPayment";

/** Settles the payments whose webhook never came, and sends the refunds that are due. */
export const sweepPayments: Job = {
  name: "sweepPayments",
  everyMs: MINUTE_MS,
  async run(context) {
    const waiting = await context.db
      .selectFrom("payment")
      .selectAll()
      .where("state", "in", [...PAYMENT_STATES.filter(isUnsettled), "refundDue"])
      .execute();
    for (const payment of waiting) {
      await confirmPayment(context, payment).catch((error) =>
        context.logger.error({ error }, "payment not settled"),
      );
    }
  },
};
