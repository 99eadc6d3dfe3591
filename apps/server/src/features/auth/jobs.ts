import { HOUR_MS } from "@stomp/rules/time";
import type { Job } from "../../jobs/job";
import { SESSION_IDLE_LIFE_MS } from "./sessions";

export const forgetExpiredSignIns: Job = {
  name: "forgetExpiredSignIns",
  everyMs: HOUR_MS,
  async run({ db, clock }) {
    const nowMs = clock.nowMs();
    await db.deleteFrom("emailCode").where("expiresAtMs", "<=", nowMs).execute();
    await db
      .deleteFrom("session")
      .where("usedAtMs", "<=", nowMs - SESSION_IDLE_LIFE_MS)
      .execute();
  },
};
