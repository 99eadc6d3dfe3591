import type { Step } from "./steps";

/** The measured pace lags, and the legs need a moment too. */
const SETTLING_S = 25;
const MIN_ADVICE_GAP_S = 60;
/** GPS pace wobbles by about this much. */
const PACE_TOLERANCE = 0.03;

export type Progress = { distanceM: number; movingS: number; speedMps: number };
export type PaceAdvice = "tooFast" | "tooSlow";

/** Where a guided session stands. Past the last step it is complete. */
export type GuideState = {
  stepIndex: number;
  stepStart: Omit<Progress, "speedMps">;
  advisedAtS: number | null;
};

export const GUIDE_START: GuideState = {
  stepIndex: 0,
  stepStart: { distanceM: 0, movingS: 0 },
  advisedAtS: null,
};

/** Null while there is nothing new to say. */
export function nextCue(
  steps: readonly Step[],
  state: GuideState,
  progress: Progress,
): { cue: "nextStep" | PaceAdvice; state: GuideState } | null {
  const step = steps[state.stepIndex];
  if (!step) return null;
  const { distanceM, movingS } = progress;
  if (remainderOf(step, state, progress) === 0) {
    return {
      cue: "nextStep",
      state: {
        stepIndex: state.stepIndex + 1,
        stepStart: { distanceM, movingS },
        advisedAtS: null,
      },
    };
  }

  const advice = paceAdviceOf(step, state, progress);
  const hasJustAdvised = state.advisedAtS !== null && movingS - state.advisedAtS < MIN_ADVICE_GAP_S;
  return advice && !hasJustAdvised
    ? { cue: advice, state: { ...state, advisedAtS: movingS } }
    : null;
}

/** In the step's own measure. */
export function remainderOf(
  { length, measure }: Step,
  { stepStart }: GuideState,
  progress: Progress,
): number {
  return Math.max(0, length - (progress[measure] - stepStart[measure]));
}

export function paceAdviceOf(
  { pace, kind }: Step,
  { stepStart }: GuideState,
  { movingS, speedMps }: Progress,
): PaceAdvice | null {
  if (!pace || speedMps === 0 || movingS - stepStart.movingS < SETTLING_S) return null;
  if (speedMps > pace.fastMps * (1 + PACE_TOLERANCE)) return "tooFast";
  // An easy run cannot be too easy.
  return kind !== "easy" && speedMps < pace.slowMps * (1 - PACE_TOLERANCE) ? "tooSlow" : null;
}
