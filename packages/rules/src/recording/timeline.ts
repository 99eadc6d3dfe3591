import type { Cut, TrackEvent } from "./track";

/** Time that counts: after the start, not paused by hand, not cut. Both ends belong to it. */
export type Stretch = { fromMs: number; toMs: number };

/** The stretches in order. The last one never ends unless the recording is paused. */
export function activeStretches(
  startAtMs: number,
  events: readonly TrackEvent[],
  cuts: readonly Cut[],
): Stretch[] {
  const breaks = [...manualPauses(events), ...cuts].sort((a, b) => a.fromMs - b.fromMs);
  const stretches: Stretch[] = [];
  let fromMs = startAtMs;
  for (const gap of breaks) {
    if (gap.fromMs > fromMs) stretches.push({ fromMs, toMs: gap.fromMs });
    fromMs = Math.max(fromMs, gap.toMs);
  }
  if (fromMs < Infinity) stretches.push({ fromMs, toMs: Infinity });
  return stretches;
}

export function durationUntilMs(stretches: readonly Stretch[], untilMs: number): number {
  return stretches.reduce(
    (sum, { fromMs, toMs }) => sum + Math.max(0, Math.min(toMs, untilMs) - fromMs),
    0,
  );
}

function manualPauses(events: readonly TrackEvent[]): Cut[] {
  const pauses: Cut[] = [];
  for (const { kind, atMs } of events) {
    const last = pauses.at(-1);
    const isPaused = last?.toMs === Infinity;
    if (kind === "pause" && !isPaused) pauses.push({ fromMs: atMs, toMs: Infinity });
    if (kind === "resume" && isPaused) last.toMs = Math.max(atMs, last.fromMs);
  }
  return pauses;
}
