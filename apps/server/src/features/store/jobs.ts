import { RESERVATION_MS } from "@stomp/rules/payments/payment";
import { MINUTE_MS } from "@stomp/rules/time";
import { inBatches, type Job } from "../../jobs/job";
import { cancelOrder } from "./orderChanges";

const ORDERS_PER_BATCH = 20;

export const releaseUnpaidOrders: Job = {
  name: "releaseUnpaidOrders",
  everyMs: MINUTE_MS,
  run: (context) =>
    inBatches(context.db, async (db) => {
      const lapsed = await db
        .selectFrom("order")
        .selectAll()
        .where("state", "=", "pending")
        .where("createdAtMs", "<=", context.clock.nowMs() - RESERVATION_MS)
        .limit(ORDERS_PER_BATCH)
        .execute();
      for (const order of lapsed) await cancelOrder({ ...context, db }, order, "lapsed");
      return lapsed.length;
    }),
};
