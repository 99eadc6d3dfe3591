import type { PathPoint } from "./path";
import type { Stretch } from "./timeline";
import type { Fix } from "./track";

/** Steps that come after a longer silence are a lump, which says nothing of when they were taken. */
const MAX_STEP_GAP_MS = 30_000;

/** Adds up a device's own running counts, its distance and its steps, over the active stretches. */
export class Odometer {
  /** The path by measured distance, for a track without positions. */
  readonly path: (PathPoint & { steps: number })[] = [];
  distanceM = 0;
  steps = 0;
  steppingMs = 0;
  private lastAtMs = -Infinity;
  private lastMeasuredM = 0;
  private lastSteps = 0;
  private stretchFromMs: number | null = null;
  private movingMs = 0;

  /** `stretch` is the one that the fix lies in, if any. */
  add(fix: Fix, stretch: Stretch | null): void {
    if (fix.atMs <= this.lastAtMs) return;
    const measuredM = Math.max(fix.measuredM ?? 0, this.lastMeasuredM);
    const steps = Math.max(fix.steps ?? 0, this.lastSteps);

    if (stretch) {
      // What was counted up to the very start of a stretch belongs to the break before it.
      if (fix.atMs > stretch.fromMs) {
        this.distanceM += measuredM - this.lastMeasuredM;
        this.steps += steps - this.lastSteps;
        const gapMs = fix.atMs - this.lastAtMs;
        if (steps > this.lastSteps && gapMs <= MAX_STEP_GAP_MS) this.steppingMs += gapMs;
      }
      this.movingMs += fix.atMs - Math.max(this.lastAtMs, stretch.fromMs);
      const isJoined = stretch.fromMs === this.stretchFromMs;
      const { distanceM, movingMs } = this;
      this.path.push({ fix, distanceM, movingMs, isJoined, steps: this.steps });
      this.stretchFromMs = stretch.fromMs;
    }
    this.lastAtMs = fix.atMs;
    this.lastMeasuredM = measuredM;
    this.lastSteps = steps;
  }
}
