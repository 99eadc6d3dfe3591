import { DAY_MS } from "../time";

export const TRIAL_DAYS = 14;

export const SUBSCRIPTION_STATES = ["trial", "active", "grace", "expired"] as const;

export type Subscription = {
  state: (typeof SUBSCRIPTION_STATES)[number];
  /** When this state ends or ended, unless a renewal comes first. */
  endsAtMs: number;
  willRenew: boolean;
};

/** The purchase that lasts longest stands. Without one, the trial does. */
export function subscriptionAt(
  nowMs: number,
  { signedUpAtMs, purchases }: { signedUpAtMs: number; purchases: Subscription[] },
): Subscription {
  const [longest] = purchases
    .filter(({ state, endsAtMs }) => state !== "expired" && endsAtMs > nowMs)
    .sort((a, b) => b.endsAtMs - a.endsAtMs);
  if (longest) return longest;

  const endsAtMs = signedUpAtMs + TRIAL_DAYS * DAY_MS;
  return { state: nowMs < endsAtMs ? "trial" : "expired", endsAtMs, willRenew: false };
}

/** A day that has begun counts as a whole one. */
export function trialDaysLeft({ endsAtMs }: Subscription, nowMs: number): number {
  return Math.min(TRIAL_DAYS, Math.max(0, Math.ceil((endsAtMs - nowMs) / DAY_MS)));
}
