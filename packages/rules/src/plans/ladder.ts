import { GOALS } from "./goals";
import type { PlanRequest } from "./plan";

export const MIN_RUN_M = 2000;
export const BEGINNER_MPS = 2.2;
const DISTANCE_STEP_M = 500;
const WALK_RUN_STAGES = [
  { runMinutes: 1, repeats: 7 },
  { runMinutes: 2, repeats: 5 },
  { runMinutes: 3, repeats: 5 },
  { runMinutes: 5, repeats: 4 },
  { runMinutes: 7, repeats: 3 },
  { runMinutes: 12, repeats: 2 },
];
const AFTER_WALK_RUN = { longM: 3000, easyM: 3000 };
/** Those who already run far aim this much further. */
const LONG_RUN_AMBITION = 1.4;
/** With time in hand, a long run starts no higher than this share of the goal's longest. */
const MAX_OPENING_SHARE = 0.7;
const COMFORTABLE_GROWTH_M = 1500;
const MAX_EASY_SHARE_OF_LONG = 0.8;
/** From one rung to the next, and over the whole plan. */
const MAX_EASY_GROWTH = { step: 1.1, totalM: 3500 };

export type RunRung = { kind: "run"; longM: number; easyM: number };
/** The size of one full week. */
export type Rung = RunRung | { kind: "walkRun"; distanceM: number; repeats: number };

/** Weeks that grow from what the athlete runs now towards what the goal needs. */
export function ladderOf(request: PlanRequest, rungCount: number): Rung[] {
  if (request.longestM >= MIN_RUN_M) return runRungs(request, presentRunsOf(request), rungCount);

  const walkRuns = WALK_RUN_STAGES.slice(0, rungCount).map(({ runMinutes, repeats }): Rung => ({
    kind: "walkRun",
    distanceM: Math.round(runMinutes * 60 * repeats * BEGINNER_MPS),
    repeats,
  }));
  return [...walkRuns, ...runRungs(request, AFTER_WALK_RUN, rungCount - walkRuns.length)];
}

export function roundedDistanceM(metres: number): number {
  return Math.round(metres / DISTANCE_STEP_M) * DISTANCE_STEP_M;
}

type Runs = Omit<RunRung, "kind">;

/** The present weekly distance, shared out over the chosen days. */
function presentRunsOf({ goalM, longestM, weeklyM, weekdays }: PlanRequest): Runs {
  const easyCount = weekdays.length - 1;
  const leftForLongM = Math.max(weeklyM, longestM) - easyCount * MIN_RUN_M;
  const longM = Math.min(longestM, Math.max(leftForLongM, AFTER_WALK_RUN.longM));
  const maxEasyM =
    Math.min(longM, GOALS[goalM].longRunM.max * MAX_OPENING_SHARE) * MAX_EASY_SHARE_OF_LONG;
  return { longM, easyM: clamp((weeklyM - longM) / easyCount, MIN_RUN_M, maxEasyM) };
}

function runRungs({ goalM }: PlanRequest, present: Runs, count: number): RunRung[] {
  const { longRunM, easyRunM } = GOALS[goalM];
  const peakLongM = clamp(present.longM * LONG_RUN_AMBITION, longRunM.usual, longRunM.max);
  const highestOpeningM = Math.max(
    longRunM.max * MAX_OPENING_SHARE,
    peakLongM - COMFORTABLE_GROWTH_M * (count - 1),
  );
  const firstLongM = Math.min(present.longM, highestOpeningM);
  const firstEasyM = present.easyM;
  const highestEasyM = Math.min(
    firstEasyM + MAX_EASY_GROWTH.totalM,
    peakLongM * MAX_EASY_SHARE_OF_LONG,
  );
  const peakEasyM = clamp(easyRunM, firstEasyM, highestEasyM);

  const rungs: RunRung[] = [];
  let previous = { longM: firstLongM, easyM: firstEasyM };
  for (let index = 0; index < count; index++) {
    const progress = index / Math.max(1, count - 1);
    const longM = roundedDistanceM(firstLongM + (peakLongM - firstLongM) * progress);
    const easyM = firstEasyM + (peakEasyM - firstEasyM) * progress;
    previous = {
      longM: Math.min(longM, longestAfterM(previous.longM)),
      easyM: Math.min(easyM, previous.easyM * MAX_EASY_GROWTH.step),
    };
    rungs.push({ kind: "run", ...previous });
  }
  return rungs;
}

/** A run may pass the longest before it by 10% or 2 km, or by 1 km while that is under 5 km. */
function longestAfterM(longestM: number): number {
  const growthM = longestM < 5000 ? 1000 : Math.max(2000, longestM * 0.1);
  return Math.floor((longestM + growthM) / DISTANCE_STEP_M) * DISTANCE_STEP_M;
}

/** The minimum wins where the two conflict. */
function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}
