import type { Analysis } from "../recording/analyser";
import type { Physiology } from "./body";
import { caloriesOf } from "./calories";
import { averageBpmOf, heartRateSamplesOf } from "./heartRate";
import type { Sport } from "./sport";
import { trainingLoadOf, type LoadBasis } from "./trainingLoad";

/** What an activity took out of the athlete. */
export type Exertion = {
  calories: number;
  trainingLoad: number;
  loadBasis: LoadBasis;
  avgHeartRateBpm: number | null;
};

export function exertionOf(
  analysis: Analysis,
  { sport, effort }: { sport: Sport; effort?: number | null },
  physiology: Physiology,
): Exertion {
  const { distanceM, movingS, ascentM, path } = analysis;
  const samples = heartRateSamplesOf(path);
  return {
    calories: caloriesOf({ sport, distanceM, movingS, ascentM }, physiology.weightKg),
    ...trainingLoadOf({ sport, movingS, effort }, samples, physiology),
    avgHeartRateBpm: averageBpmOf(samples),
  };
}
