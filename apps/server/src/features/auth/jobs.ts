import { HOUR_MS, MINUTE_MS } from "@stomp/rules/time";
import type { Job } from "../../jobs/job";
import { SESSION_IDLE_LIFE_MS } from "./sessions";

export const forgetExpiredSignIns: Job = {
  name: "forgetExpiredSignIns",
  everyMs: HOUR_MS,
  async run({ db, clock }) {
    const nowMs = clock.nowMs();
    for (const table of ["emailCode", "nonce", "spentToken"] as const) {
      await db.deleteFrom(table).where("expiresAtMs", "<=", nowMs).execute();
    }
    await db
      .deleteFrom("session")
      .where("usedAtMs", "<=", nowMs - SESSION_IDLE_LIFE_MS)
      .execute();
  },
};

/** Apple requires this when an account is deleted. One that fails is tried again next time. */
export const revokeProviderTokens: Job = {
  name: "revokeProviderTokens",
  everyMs: 10 * MINUTE_MS,
  async run({ db, clock, identityProviders, logger }) {
    for (const { id, provider, token } of await db.selectFrom("revocation").selectAll().execute()) {
      try {
        await identityProviders[provider]?.revoke?.(token, clock.nowMs());
        await db.deleteFrom("revocation").where("id", "=", id).execute();
      } catch (error) {
        logger.warn({ error, provider }, "token not revoked");
      }
    }
  },
};
