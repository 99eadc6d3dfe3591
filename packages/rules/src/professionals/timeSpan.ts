import { MINUTE_MS } from "../time";

export type TimeSpan = { startAtMs: number; durationMin: number };

export function endMsOf({ startAtMs, durationMin }: TimeSpan): number {
  return startAtMs + durationMin * MINUTE_MS;
}
