import { isOnFoot, type Sport } from "./sport";

const KCAL_PER_ML_OXYGEN = 0.005;
/** One MET. */
const RESTING_ML_PER_KG_MINUTE = 3.5;
/** The ACSM's oxygen cost of a metre along and a metre up, in millilitres a kilogram. */
const WALKING_COST = { along: 0.1, up: 1.8 };
const RUNNING_COST = { along: 0.2, up: 0.9 };
const MIN_RUNNING_MPS = 2;
const METS: Record<Sport, number> = {
  run: 9,
  treadmill: 9,
  walk: 3.5,
  hike: 6,
  cycle: 7,
  indoorCycle: 7,
  swim: 6,
  strength: 4,
  other: 5,
};
const RIDE_METS = [
  { fromMps: 8.9, mets: 16 },
  { fromMps: 7.2, mets: 12 },
  { fromMps: 6.3, mets: 10 },
  { fromMps: 5.4, mets: 8 },
  { fromMps: 4.5, mets: 7 },
  { fromMps: 0, mets: 4 },
];

type Work = { sport: Sport; distanceM: number; movingS: number; ascentM: number };

/** Kilocalories used while moving, those of resting included. */
export function caloriesOf(work: Work, weightKg: number): number {
  return Math.round(oxygenMlPerKg(work) * weightKg * KCAL_PER_ML_OXYGEN);
}

function oxygenMlPerKg({ sport, distanceM, movingS, ascentM }: Work): number {
  const restingMl = (RESTING_ML_PER_KG_MINUTE * movingS) / 60;
  if (distanceM === 0) return restingMl * METS[sport];

  const speedMps = distanceM / movingS;
  if (sport === "cycle")
    return restingMl * RIDE_METS.find(({ fromMps }) => speedMps >= fromMps)!.mets;
  if (!isOnFoot(sport)) return restingMl * METS[sport];
  const cost = speedMps >= MIN_RUNNING_MPS ? RUNNING_COST : WALKING_COST;
  return restingMl + distanceM * cost.along + ascentM * cost.up;
}
