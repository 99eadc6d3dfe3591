import { DAY_MS, type Clock } from "@stomp/rules/time";
import type { BillingStore, StorePurchase } from "@stomp/server/services/payments/billingStore";
import * as z from "zod";

const PERIOD_MS = 30 * DAY_MS;

export type FakeBillingStore = BillingStore & {
  /** Changes every purchase made until now. */
  change(changes: Partial<StorePurchase>): void;
};

/** Its receipts are "ACCOUNT_TIME", as the fake billing writes them. They renew every 30 days. */
export function createFakeBillingStore(clock: Clock): FakeBillingStore {
  let latest = { atMs: 0, changes: {} };
  return {
    change(changes) {
      latest = { atMs: clock.nowMs(), changes };
    },
    purchaseIdOf: async (receipt) => receipt,
    async readPurchase(purchaseId) {
      const [, accountId, time] = purchaseId.match(/^(.+)_(\d+)$/) ?? [];
      if (!accountId) return null;
      const boughtAtMs = Number(time);
      const renewalCount = Math.max(0, Math.floor((clock.nowMs() - boughtAtMs) / PERIOD_MS));
      return {
        state: "active",
        endsAtMs: boughtAtMs + (renewalCount + 1) * PERIOD_MS,
        willRenew: true,
        accountId,
        isPaid: true,
        replacesId: null,
        ...(boughtAtMs <= latest.atMs && latest.changes),
      };
    },
    readNotification: async (request) =>
      z.object({ purchaseId: z.string() }).safeParse(await request.json().catch(() => null)).data ??
      null,
  };
}
