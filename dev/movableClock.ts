import type { Clock } from "@stomp/rules/time";

/** Runs at the real pace, and can be moved forward. */
export type MovableClock = Clock & {
  readonly offsetMs: number;
  advance(durationMs: number): void;
  /** Does nothing if that moment has passed. */
  advanceTo(atMs: number): void;
};

export function createMovableClock(offsetMs = 0, baseNowMs: () => number = Date.now): MovableClock {
  return {
    get offsetMs() {
      return offsetMs;
    },
    nowMs: () => baseNowMs() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
    advanceTo(atMs) {
      offsetMs = Math.max(offsetMs, atMs - baseNowMs());
    },
  };
}

/** Stands still until it is moved. */
export function createStoppedClock(atMs: number): MovableClock {
  return createMovableClock(0, () => atMs);
}
