/** GPS altitude wobbles by several metres, so it is averaged over about this many fixes. */
const SMOOTHING_FIXES = 8;
/** A change of direction smaller than this is taken for noise. */
const MIN_SWING_M = 5;

export class Climb {
  ascentM = 0;
  private fixCount = 0;
  private smoothM = 0;
  /** The highest altitude of the current climb, or the lowest of the current descent. */
  private extremeM = 0;
  private isClimbing = false;

  /** Forgets the altitude, so that a lift taken during a pause is no climb. */
  restart(): void {
    this.fixCount = 0;
    this.isClimbing = false;
  }

  add(altitudeM: number): void {
    this.fixCount++;
    this.smoothM += (altitudeM - this.smoothM) / Math.min(this.fixCount, SMOOTHING_FIXES);
    if (this.fixCount <= SMOOTHING_FIXES / 2) this.extremeM = this.smoothM;

    const riseM = this.smoothM - this.extremeM;
    if (Math.abs(riseM) >= MIN_SWING_M) this.isClimbing = riseM > 0;
    if (this.isClimbing !== riseM > 0) return;
    if (this.isClimbing) this.ascentM += riseM;
    this.extremeM = this.smoothM;
  }
}
