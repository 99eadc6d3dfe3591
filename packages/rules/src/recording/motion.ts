import { distanceM, METRES_PER_DEGREE } from "../geo";
import type { PathPoint } from "./path";
import type { LocatedFix } from "./track";

const PAUSE_AFTER_MS = 10_000;
const PAUSE_BELOW_MPS = 0.5;
const RESUME_ABOVE_MPS = 1;
const RESUME_DISTANCE_M = 15;
/** How far apart two fixes of a standing phone lie when it states no worse accuracy. */
const JITTER_M = 10;

type Point = PathPoint<LocatedFix>;

/**
 * Turns accepted fixes into a path, leaving out the wandering of a phone that stands still.
 * The last ten seconds stay open to revision, because a pause is back-dated to its beginning.
 */
export class Motion {
  readonly path: Point[] = [];
  /** The points up to this index are final and have been passed to `onSettle`. */
  settledIndex = -1;
  /** The fixes since the stop, which is the path's last point. Null while moving. */
  private standing: LocatedFix[] | null = null;

  constructor(
    private readonly autoPause: boolean,
    private readonly onSettle: (point: Point) => void,
  ) {}

  /** Starts a line that is not joined to the one before. `waitMs` is how long its first fix took. */
  begin(fix: LocatedFix, waitMs: number): void {
    const last = this.path.at(-1);
    const movingMs = (last?.movingMs ?? 0) + this.movingPartMs(waitMs);
    this.path.push({ fix, distanceM: last?.distanceM ?? 0, movingMs, isJoined: false });
    this.standing = null;
    this.settleAll();
  }

  extend(fix: LocatedFix, stepM: number): void {
    if (this.standing) {
      this.standing.push(fix);
    } else {
      this.append(fix, stepM, true);
      this.reviewOpenPoints(fix);
    }
    if (this.standing && hasLeft(this.lastPoint.fix, this.standing)) this.resume(this.standing);
  }

  /** Ends the current line, adding the moments since its last fix. */
  end(atMs: number): void {
    this.lastPoint.movingMs = this.movingMsAt(atMs);
    this.settleAll();
  }

  /** A still phone may send nothing at all, so silence counts as standing. */
  isStandingAt(nowMs: number): boolean {
    return this.standing !== null || nowMs - this.lastPoint.fix.atMs >= PAUSE_AFTER_MS;
  }

  movingMsAt(nowMs: number): number {
    const { movingMs, fix } = this.lastPoint;
    return movingMs + this.movingPartMs(Math.max(0, nowMs - fix.atMs));
  }

  private get lastPoint(): Point {
    return this.path[this.path.length - 1]!;
  }

  private movingPartMs(withoutProgressMs: number): number {
    return this.autoPause && withoutProgressMs >= PAUSE_AFTER_MS ? 0 : withoutProgressMs;
  }

  private append(fix: LocatedFix, stepM: number, isMoving: boolean): void {
    const { path } = this;
    const last = path[path.length - 1]!;
    const movingMs = last.movingMs + (isMoving ? fix.atMs - last.fix.atMs : 0);
    path.push({ fix, distanceM: last.distanceM + stepM, movingMs, isJoined: true });
  }

  private reviewOpenPoints(latest: LocatedFix): void {
    const { path } = this;
    for (;;) {
      const stop = path[this.settledIndex]!.fix;
      const sinceMs = latest.atMs - stop.atMs;
      if (sinceMs < PAUSE_AFTER_MS) return;

      // The progress north or south alone usually settles it, and costs no trigonometry.
      const slowM = (PAUSE_BELOW_MPS * sinceMs) / 1000;
      const isNear =
        Math.abs(latest.lat - stop.lat) * METRES_PER_DEGREE < slowM &&
        distanceM(stop, latest) < slowM;
      if (isNear && this.hasStoodSince(stop, latest)) {
        this.standing = path.splice(this.settledIndex + 1).map((point) => point.fix);
        return;
      }
      this.onSettle(path[++this.settledIndex]!);
    }
  }

  private hasStoodSince(stop: LocatedFix, latest: LocatedFix): boolean {
    const between = this.path.slice(this.settledIndex + 1, -1).map((point) => point.fix);
    const reachM = distanceM(stop, latest) + jitterM(latest);
    const hasTurnedBack = between.some((fix) => distanceM(stop, fix) > reachM);
    const wasStillArriving = speedTowardsMps(latest, stop, between[0] ?? latest) >= PAUSE_BELOW_MPS;
    return !hasTurnedBack && !wasStillArriving;
  }

  private resume(standing: LocatedFix[]): void {
    const stop = this.lastPoint.fix;
    const fixes = [stop, ...standing];
    const isLeavingAt = (index: number) =>
      -speedTowardsMps(stop, fixes[index - 1]!, fixes[index]!) >= PAUSE_BELOW_MPS;
    let departureIndex = fixes.length - 1;
    while (departureIndex > 0 && isLeavingAt(departureIndex)) departureIndex--;

    if (departureIndex > 0) {
      this.append(
        fixes[departureIndex]!,
        creptM(fixes.slice(0, departureIndex + 1)),
        !this.autoPause,
      );
    }
    for (const fix of fixes.slice(departureIndex + 1)) {
      this.append(fix, distanceM(this.lastPoint.fix, fix), true);
    }
    this.standing = null;
    this.settleAll();
  }

  private settleAll(): void {
    while (this.settledIndex < this.path.length - 1) this.onSettle(this.path[++this.settledIndex]!);
  }
}

function hasLeft(stop: LocatedFix, standing: LocatedFix[]): boolean {
  const latest = standing.at(-1)!;
  const awayM = distanceM(stop, latest);
  if (awayM >= Math.max(RESUME_DISTANCE_M, 3 * (latest.accuracyM ?? 0))) return true;
  return awayM > jitterM(latest) && speedMps(standing.at(-2) ?? stop, latest) > RESUME_ABOVE_MPS;
}

/** The distance to credit for fixes that were too slow to count as moving. */
function creptM(fixes: LocatedFix[]): number {
  const [first, last] = [fixes[0]!, fixes.at(-1)!];
  const straightM = distanceM(first, last);
  const walkedM = fixes
    .slice(1)
    .reduce((sum, fix, index) => sum + distanceM(fixes[index]!, fix), 0);
  return Math.min(walkedM, 3 * straightM);
}

function jitterM(fix: LocatedFix): number {
  return Math.max(JITTER_M, 2 * (fix.accuracyM ?? 0));
}

function speedMps(from: LocatedFix, to: LocatedFix): number {
  return (distanceM(from, to) * 1000) / (to.atMs - from.atMs);
}

function speedTowardsMps(target: LocatedFix, from: LocatedFix, to: LocatedFix): number {
  return ((distanceM(from, target) - distanceM(to, target)) * 1000) / (to.atMs - from.atMs);
}
