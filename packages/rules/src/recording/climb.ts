/** GPS altitude wobbles by several metres, so it is averaged over about this many fixes. */
const SMOOTHING_FIXES = 8;
const SETTLING_FIXES = SMOOTHING_FIXES / 2;
/** A smaller change of direction is taken for noise. A barometer needs the least, raw GPS the most. */
const SWING_RANGE_M = { least: 2, most: 5 };
const SWING_PER_ROUGHNESS = 3;
const ROUGHNESS_FIXES = 60;

export class Climb {
  ascentM = 0;
  private fixCount = 0;
  private smoothM = 0;
  private lastM = 0;
  private lastStepM = 0;
  /** How much one step differs from the next, on average. A steady slope has none. */
  private roughnessM = SWING_RANGE_M.most / SWING_PER_ROUGHNESS;
  /** The highest altitude of the current climb, or the lowest of the current descent. */
  private extremeM = 0;
  private isClimbing = false;

  /** Forgets the altitude, so that a lift taken during a pause is no climb. */
  restart(): void {
    this.fixCount = 0;
    this.isClimbing = false;
  }

  add(altitudeM: number): void {
    const stepM = this.fixCount === 0 ? 0 : altitudeM - this.lastM;
    this.roughnessM += (Math.abs(stepM - this.lastStepM) - this.roughnessM) / ROUGHNESS_FIXES;
    this.lastM = altitudeM;
    this.lastStepM = stepM;

    if (this.fixCount < SMOOTHING_FIXES) this.fixCount++;
    const smoothM = this.smoothM + (altitudeM - this.smoothM) / this.fixCount;
    this.smoothM = smoothM;
    if (this.fixCount <= SETTLING_FIXES) this.extremeM = smoothM;

    const riseM = smoothM - this.extremeM;
    const isRising = riseM > 0;
    if (isRising !== this.isClimbing && !this.isRealSwing(isRising ? riseM : -riseM)) return;
    this.isClimbing = isRising;
    if (isRising) this.ascentM += riseM;
    this.extremeM = smoothM;
  }

  private isRealSwing(swingM: number): boolean {
    const { least, most } = SWING_RANGE_M;
    return swingM >= least && swingM >= Math.min(most, SWING_PER_ROUGHNESS * this.roughnessM);
  }
}
