import { HALF_MARATHON_M, MARATHON_M } from "../activities/bestEfforts";
import type { GoalM } from "./plan";

type Goal = {
  /** The longest training run: the least that makes the race sensible, the usual aim, and the most. */
  longRunM: { required: number; usual: number; max: number };
  /** What the other runs grow to. */
  easyRunM: number;
  /** The size of each taper week against the peak, the race's week last. */
  taper: number[];
};

export const GOALS: Record<GoalM, Goal> = {
  5000: { longRunM: { required: 4000, usual: 5000, max: 14_000 }, easyRunM: 6000, taper: [0.6] },
  10_000: {
    longRunM: { required: 8000, usual: 10_000, max: 18_000 },
    easyRunM: 7000,
    taper: [0.6],
  },
  [HALF_MARATHON_M]: {
    longRunM: { required: 16_000, usual: 19_000, max: 24_000 },
    easyRunM: 9000,
    taper: [0.7, 0.5],
  },
  [MARATHON_M]: {
    longRunM: { required: 28_000, usual: 32_000, max: 32_000 },
    easyRunM: 12_000,
    taper: [0.75, 0.55, 0.45],
  },
};
