import { isRide, type Sport } from "../activities/sport";
import { distanceM } from "../geo";
import type { LocatedFix } from "./track";

export const MAX_ACCURACY_M = 30;
const MAX_FOOT_SPEED_MPS = 15;
const MAX_RIDE_SPEED_MPS = 30;
/** A fix this far ahead of the last may be a real gap or a wrong timestamp. */
const DOUBTFUL_GAP_MS = 60_000;
/** How many later fixes are heard before a doubtful one is judged. */
const WITNESS_COUNT = 6;

export type ExclusionReason = "accuracy" | "speed" | "time";
export type Exclusion = { fix: LocatedFix; reason: ExclusionReason };

/** `stepM` is the distance from the fix accepted before, or null where the two must not be joined. */
type AcceptFix = (fix: LocatedFix, stepM: number | null) => void;

/**
 * Passes on the believable fixes. One that plainly follows the last accepted fix passes at once.
 * Any other waits for a few more, which show whether it or the accepted one was wrong.
 */
export class FixFilter {
  /** By timestamp, so that a repeated delivery counts once. */
  readonly exclusions = new Map<number, Exclusion>();
  private accepted: LocatedFix | null = null;
  private readonly waiting: LocatedFix[] = [];
  private readonly maxMetresPerMs: number;

  constructor(
    sport: Sport,
    private readonly onAccept: AcceptFix,
  ) {
    this.maxMetresPerMs = (isRide(sport) ? MAX_RIDE_SPEED_MPS : MAX_FOOT_SPEED_MPS) / 1000;
  }

  add(fix: LocatedFix): void {
    // Devices write exactly 0,0 for "no position yet".
    const isVague = (fix.accuracyM ?? 0) > MAX_ACCURACY_M || (fix.lat === 0 && fix.lon === 0);
    if (!isVague && this.waiting.length === 0 && this.acceptIfPlain(fix)) return;

    if (this.accepted && fix.atMs <= this.accepted.atMs) return;
    if (isVague) return this.exclude(fix, "accuracy");
    if (this.isRepeat(fix)) return;

    this.waiting.push(fix);
    this.judgeWaiting(WITNESS_COUNT);
  }

  /** Judges the waiting fixes on the witnesses there are. */
  finish(): void {
    this.judgeWaiting(0);
  }

  private judgeWaiting(neededWitnesses: number): void {
    for (let fix = this.waiting[0]; fix; fix = this.waiting[0]) {
      if (!this.acceptIfPlain(fix)) {
        if (this.waiting.length <= neededWitnesses) return;
        this.judge(fix, this.waiting.slice(1));
      }
      this.waiting.shift();
    }
  }

  private acceptIfPlain(fix: LocatedFix): boolean {
    const { accepted } = this;
    if (!accepted) return false;
    const gapMs = fix.atMs - accepted.atMs;
    const stepM = distanceM(accepted, fix);
    if (gapMs <= 0 || gapMs >= DOUBTFUL_GAP_MS || stepM > gapMs * this.maxMetresPerMs) return false;
    this.accepted = fix;
    this.onAccept(fix, stepM);
    return true;
  }

  private judge(fix: LocatedFix, witnesses: LocatedFix[]): void {
    const { accepted } = this;
    if (witnesses.some((witness) => witness.atMs < fix.atMs)) return this.exclude(fix, "time");
    if (accepted && this.canReach(accepted, fix)) return this.accept(fix, distanceM(accepted, fix));

    const supportCount = witnesses.filter((witness) => this.canReach(fix, witness)).length;
    const startsAfresh = accepted
      ? supportCount * 2 >= WITNESS_COUNT &&
        !witnesses.some((witness) => this.canReach(accepted, witness))
      : supportCount * 2 >= witnesses.length;
    if (startsAfresh) this.accept(fix, null);
    else this.exclude(fix, "speed");
  }

  private canReach(from: LocatedFix, to: LocatedFix): boolean {
    return (
      to.atMs > from.atMs && distanceM(from, to) <= (to.atMs - from.atMs) * this.maxMetresPerMs
    );
  }

  private isRepeat(fix: LocatedFix): boolean {
    const isSame = (other?: LocatedFix) =>
      other?.atMs === fix.atMs && other.lat === fix.lat && other.lon === fix.lon;
    return isSame(this.exclusions.get(fix.atMs)?.fix) || this.waiting.some(isSame);
  }

  private accept(fix: LocatedFix, stepM: number | null): void {
    this.accepted = fix;
    this.onAccept(fix, stepM);
  }

  private exclude(fix: LocatedFix, reason: ExclusionReason): void {
    this.exclusions.set(fix.atMs, { fix, reason });
  }
}
