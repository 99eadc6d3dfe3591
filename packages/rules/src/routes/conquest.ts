import { distanceM } from "../geo";
import { CellMeter, type CellMetres } from "../territory/cellMeter";
import type { CellKey } from "../territory/grid";
import { isHeldNextWeek, outcomeOf, type Contribution } from "../territory/shares";
import { isPrivateCell, type Zone } from "../territory/zones";
import { stepsOf, type Lines } from "./course";

export const USUAL_CONQUEST_M = 5000;
export const CONQUEST_RANGE_M = { min: 1000, max: 100_000 };
/** A route is nearby when it passes this close to the athlete. */
export const CONQUEST_REACH_M = 3000;
const LENGTH_TOLERANCE = 0.3;
const SUGGESTION_COUNT = 3;
/** Two routes with more of their cells in common than this are the same outing. */
const MAX_SHARED_FRACTION = 0.7;

type Forecast = {
  crossedKeys: CellKey[];
  capturedKeys: CellKey[];
  /** The athlete's cells that would be lost within a week, and that this keeps. */
  savedKeys: CellKey[];
};

type Ground = {
  athleteId: string;
  contributions: ReadonlyMap<CellKey, Contribution[]>;
  zones: readonly Zone[];
  nowMs: number;
};

export function fittingLengths(wantedM: number): { minM: number; maxM: number } {
  return {
    minM: Math.round(wantedM * (1 - LENGTH_TOLERANCE)),
    maxM: Math.round(wantedM * (1 + LENGTH_TOLERANCE)),
  };
}

export function cellMetresAlong(lines: Lines): CellMetres {
  const meter = new CellMeter();
  for (const [from, to] of stepsOf(lines)) meter.addStep(from, to, distanceM(from, to));
  return meter.read();
}

/** What an activity with these metres would win if it were saved now. */
export function forecastOf(
  cellMetres: CellMetres,
  { athleteId, contributions, zones, nowMs }: Ground,
): Forecast {
  const forecast: Forecast = {
    crossedKeys: [...cellMetres.keys()],
    capturedKeys: [],
    savedKeys: [],
  };
  for (const [key, metres] of cellMetres) {
    if (isPrivateCell(key, zones)) continue;
    const others = contributions.get(key) ?? [];
    const added = { holderId: athleteId, metres, endAtMs: nowMs };
    const lasts = (shares: Contribution[]) => isHeldNextWeek(athleteId, shares, nowMs);
    const outcome = outcomeOf(added, others, nowMs);

    if (outcome === "captured") forecast.capturedKeys.push(key);
    if (outcome === "defended" && !lasts(others) && lasts([...others, added]))
      forecast.savedKeys.push(key);
  }
  return forecast;
}

/** The three different routes that win the most cells. Of equals, the one given first leads. */
export function bestConquests<Candidate extends Forecast>(
  candidates: readonly Candidate[],
): Candidate[] {
  const worthwhile = candidates
    .filter((each) => gainOf(each) > 0)
    .sort((a, b) => gainOf(b) - gainOf(a));
  const best: Candidate[] = [];
  for (const candidate of worthwhile) {
    if (best.length === SUGGESTION_COUNT) break;
    if (!best.some((better) => isSameOuting(candidate, better))) best.push(candidate);
  }
  return best;
}

function gainOf({ capturedKeys, savedKeys }: Forecast): number {
  return capturedKeys.length + savedKeys.length;
}

function isSameOuting({ crossedKeys }: Forecast, other: Forecast): boolean {
  const otherKeys = new Set(other.crossedKeys);
  return (
    crossedKeys.filter((key) => otherKeys.has(key)).length >
    crossedKeys.length * MAX_SHARED_FRACTION
  );
}
