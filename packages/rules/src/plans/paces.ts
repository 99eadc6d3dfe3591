// Daniels and Gilbert's oxygen-power formulas. VDOT is the oxygen uptake that a result implies.

const OXYGEN_COST = { constant: -4.6, linear: 0.182258, square: 0.000104 };
const SHARES_OF_VDOT = {
  easy: { slow: 0.6, fast: 0.74 },
  tempo: { slow: 0.84, fast: 0.89 },
  intervals: { slow: 0.95, fast: 1 },
};
/** The time and the share that can be held for it depend on each other, and settle in a few rounds. */
const PREDICTION_ROUNDS = 12;

export type Intensity = keyof typeof SHARES_OF_VDOT;
export type PaceRange = { slowMps: number; fastMps: number };

export function vdotOf({ distanceM, timeS }: { distanceM: number; timeS: number }): number {
  const { constant, linear, square } = OXYGEN_COST;
  const metresPerMinute = (distanceM * 60) / timeS;
  return (
    (constant + linear * metresPerMinute + square * metresPerMinute ** 2) / shareHeldFor(timeS)
  );
}

export function predictedTimeS(vdot: number, distanceM: number): number {
  let timeS = distanceM / speedMpsAt(vdot);
  for (let round = 0; round < PREDICTION_ROUNDS; round++)
    timeS = distanceM / speedMpsAt(vdot * shareHeldFor(timeS));
  return Math.round(timeS);
}

export function paceRangeOf(vdot: number, intensity: Intensity): PaceRange {
  const { slow, fast } = SHARES_OF_VDOT[intensity];
  return { slowMps: speedMpsAt(vdot * slow), fastMps: speedMpsAt(vdot * fast) };
}

function shareHeldFor(timeS: number): number {
  const minutes = timeS / 60;
  return (
    0.8 + 0.1894393 * Math.exp(-0.012778 * minutes) + 0.2989558 * Math.exp(-0.1932605 * minutes)
  );
}

function speedMpsAt(oxygenUptake: number): number {
  const { constant, linear, square } = OXYGEN_COST;
  const metresPerMinute =
    (Math.sqrt(linear ** 2 - 4 * square * (constant - oxygenUptake)) - linear) / (2 * square);
  return metresPerMinute / 60;
}
