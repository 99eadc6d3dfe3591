import { sumOf } from "../lists";
import { BEGINNER_MPS, roundedDistanceM } from "./ladder";
import { paceRangeOf, predictedTimeS, type Intensity, type PaceRange } from "./paces";
import type { PlannedSession } from "./plan";

const WALKING_MPS = 1.4;
const OPENING_WALK_S = 300;
const WALK_BREAK_S = 90;
const RUN_TIME_STEP_S = 5;
const TEMPO = { share: 0.5, maxM: 6000 };
const INTERVALS = { share: 0.4, maxM: 5000, minRepeats: 4 };
/** The longest first. */
const REPEAT_SHAPES = [
  { fastM: 1000, recoveryM: 400 },
  { fastM: 800, recoveryM: 400 },
  { fastM: 600, recoveryM: 300 },
  { fastM: 400, recoveryM: 200 },
];
const RACE_PACE_MARGIN = 0.02;

export type StepKind =
  "warmUp" | "easy" | "tempo" | "fast" | "recover" | "coolDown" | "run" | "walk" | "race";

export type Step = {
  kind: StepKind;
  /** In the unit of `measure`. */
  length: number;
  measure: "distanceM" | "movingS";
  /** Null where the step goes by feel. */
  pace: PaceRange | null;
  repeat?: { number: number; count: number };
};

/** What the athlete does in a session. Without a VDOT no step has a pace. */
export function stepsOf(
  { kind, distanceM, repeats = 1 }: PlannedSession,
  vdot: number | null,
): Step[] {
  const paceAt = (intensity: Intensity) => (vdot === null ? null : paceRangeOf(vdot, intensity));
  switch (kind) {
    case "walkRun":
      return walkRunSteps(distanceM, repeats);
    case "easy":
    case "long":
      return [over("easy", distanceM, paceAt("easy"))];
    case "tempo": {
      const tempoM = roundedDistanceM(Math.min(TEMPO.maxM, distanceM * TEMPO.share));
      return withWarmUp([over("tempo", tempoM, paceAt("tempo"))], distanceM);
    }
    case "intervals":
      return withWarmUp(intervalSteps(distanceM, paceAt("intervals")), distanceM);
    case "race":
      return [over("race", distanceM, vdot === null ? null : racePace(vdot, distanceM))];
  }
}

/** Walking included, at a beginner's usual speeds where a step goes by time. */
export function groundCoveredM(steps: readonly Step[]): number {
  return sumOf(steps, ({ kind, length, measure }) => {
    if (measure === "distanceM") return length;
    return Math.round(length * (kind === "walk" ? WALKING_MPS : BEGINNER_MPS));
  });
}

function walkRunSteps(runningM: number, repeats: number): Step[] {
  const runS = Math.round(runningM / BEGINNER_MPS / repeats / RUN_TIME_STEP_S) * RUN_TIME_STEP_S;
  const walk = lasting("walk", OPENING_WALK_S);
  return [walk, ...repeated(repeats, lasting("run", runS), lasting("walk", WALK_BREAK_S)), walk];
}

function intervalSteps(sessionM: number, pace: PaceRange | null): Step[] {
  const allFastM = Math.min(INTERVALS.maxM, sessionM * INTERVALS.share);
  const { fastM, recoveryM } =
    REPEAT_SHAPES.find((shape) => shape.fastM * INTERVALS.minRepeats <= allFastM) ??
    REPEAT_SHAPES.at(-1)!;
  return repeated(
    Math.floor(allFastM / fastM),
    over("fast", fastM, pace),
    over("recover", recoveryM),
  );
}

/** The warm-up and the cool-down share what the work leaves of the session. */
function withWarmUp(work: Step[], sessionM: number): Step[] {
  const halfM = (sessionM - groundCoveredM(work)) / 2;
  return [over("warmUp", halfM), ...work, over("coolDown", halfM)];
}

function repeated(count: number, effort: Step, rest: Step): Step[] {
  const pairs = Array.from({ length: count }, (_, index) =>
    [effort, rest].map((step) => ({ ...step, repeat: { number: index + 1, count } })),
  );
  return pairs.flat().slice(0, -1);
}

function racePace(vdot: number, distanceM: number): PaceRange {
  const speedMps = distanceM / predictedTimeS(vdot, distanceM);
  return { slowMps: speedMps * (1 - RACE_PACE_MARGIN), fastMps: speedMps * (1 + RACE_PACE_MARGIN) };
}

function over(kind: StepKind, metres: number, pace: PaceRange | null = null): Step {
  return { kind, length: metres, measure: "distanceM", pace };
}

function lasting(kind: StepKind, seconds: number): Step {
  return { kind, length: seconds, measure: "movingS", pace: null };
}
