import { HOUR_MS, MINUTE_MS } from "../time";

const OFFLINE_LIFE_MS = 72 * HOUR_MS;
/** Phones correct their own clocks by less than this. */
const CLOCK_CORRECTION_MS = 5 * MINUTE_MS;

/** When the server last confirmed the subscription, and the latest time seen since, by the phone's clock. */
export type Confirmation = { confirmedAtMs: number; seenAtMs: number; holds: boolean };

export function confirmedAt(nowMs: number): Confirmation {
  return { confirmedAtMs: nowMs, seenAtMs: nowMs, holds: true };
}

/** A clock that was wound back no longer tells the age, so that ends the confirmation too. */
export function ageConfirmation(
  { confirmedAtMs, seenAtMs, holds }: Confirmation,
  nowMs: number,
): Confirmation {
  const isWoundBack = nowMs < seenAtMs - CLOCK_CORRECTION_MS;
  return {
    confirmedAtMs,
    seenAtMs: Math.max(seenAtMs, nowMs),
    holds: holds && !isWoundBack && nowMs - confirmedAtMs < OFFLINE_LIFE_MS,
  };
}
