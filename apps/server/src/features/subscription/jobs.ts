import { MINUTE_MS } from "@stomp/rules/time";
import type { Job } from "../../jobs/job";
import { refreshPurchase } from "./purchases";

const CHECK_EVERY_MS = 10 * MINUTE_MS;

/** A subscriber must not be locked out because the notification of a renewal was lost. */
export const checkEndingPurchases: Job = {
  name: "checkEndingPurchases",
  everyMs: CHECK_EVERY_MS,
  async run(context) {
    const ending = await context.db
      .selectFrom("purchase")
      .select(["store", "id"])
      .where("state", "in", ["active", "grace"])
      .where("endsAtMs", "<=", context.clock.nowMs() + CHECK_EVERY_MS)
      .execute();
    for (const key of ending) {
      await refreshPurchase(context, key).catch((error) =>
        context.logger.error({ error }, "purchase not checked"),
      );
    }
  },
};
