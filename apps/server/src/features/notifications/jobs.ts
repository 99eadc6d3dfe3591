import { DAY_MS } from "@stomp/rules/time";
import { ROWS_PER_STATEMENT } from "../../db/columns";
import { inBatches, type Job } from "../../jobs/job";

const NOTIFICATION_LIFE_MS = 90 * DAY_MS;

export const forgetOldNotifications: Job = {
  name: "forgetOldNotifications",
  everyMs: DAY_MS,
  run: ({ db, clock }) =>
    inBatches(db, async (db) => {
      const old = db
        .selectFrom("notification")
        .select("id")
        .where("atMs", "<", clock.nowMs() - NOTIFICATION_LIFE_MS)
        .orderBy("atMs")
        .limit(ROWS_PER_STATEMENT);
      const { numDeletedRows } = await db
        .deleteFrom("notification")
        .where("id", "in", old)
        .executeTakeFirstOrThrow();
      return Number(numDeletedRows);
    }),
};
