import { sumOf } from "../lists";
import { DAY_MS, utcDayNumber } from "../time";

export const DECAY_DAYS = 30;
const OWNER_MIN_PERCENT = 40;
const PARTIAL_MIN_PERCENT = 10;

/** The metres that one activity put into one cell. */
export type Contribution = { holderId: string; metres: number; endAtMs: number };

/**
 * Weights are metres times the days that they have left. They are whole numbers, so thresholds
 * and ties come out the same in whatever order they are added.
 */
export type Share = { holderId: string; weight: number };

/** `holders` are those with partial domain or more, the strongest first. */
export type CellStanding = { totalWeight: number; holders: Share[] };

export function weightOf(
  { metres, endAtMs }: Omit<Contribution, "holderId">,
  nowMs: number,
): number {
  const ageDays = Math.max(0, utcDayNumber(nowMs) - utcDayNumber(endAtMs));
  return metres * Math.max(0, DECAY_DAYS - ageDays);
}

export function metresOfWeight(weight: number): number {
  return weight / DECAY_DAYS;
}

/** Activities that ended before this moment have faded completely. */
export function fadedBeforeMs(nowMs: number): number {
  return (utcDayNumber(nowMs) - DECAY_DAYS + 1) * DAY_MS;
}

type DatedShare = Share & { sinceMs: number };

export function standingOf(contributions: readonly Contribution[], nowMs: number): CellStanding {
  const shares = new Map<string, DatedShare>();
  for (const contribution of contributions) {
    const { holderId, endAtMs } = contribution;
    const weight = weightOf(contribution, nowMs);
    if (weight === 0) continue;
    const share = shares.get(holderId) ?? { holderId, weight: 0, sinceMs: endAtMs };
    share.weight += weight;
    share.sinceMs = Math.min(share.sinceMs, endAtMs);
    shares.set(holderId, share);
  }

  const totalWeight = sumOf(shares.values(), ({ weight }) => weight);
  const holders = [...shares.values()]
    .filter(({ weight }) => isPartialDomain(weight, totalWeight))
    .sort(strongestFirst)
    .map(({ holderId, weight }) => ({ holderId, weight }));
  return { totalWeight, holders };
}

/** A tie goes to whoever's activity ended first. */
function strongestFirst(a: DatedShare, b: DatedShare): number {
  return b.weight - a.weight || a.sinceMs - b.sinceMs || (a.holderId < b.holderId ? -1 : 1);
}

export function ownerOf({ totalWeight, holders: [strongest] }: CellStanding): string | null {
  return strongest && isEnoughToOwn(strongest.weight, totalWeight) ? strongest.holderId : null;
}

/** Whether the holder would own the cell in a week if nobody passed through it until then. */
export function isHeldNextWeek(
  holderId: string,
  contributions: readonly Contribution[],
  nowMs: number,
): boolean {
  return ownerOf(standingOf(contributions, nowMs + 7 * DAY_MS)) === holderId;
}

export function isEnoughToOwn(weight: number, totalWeight: number): boolean {
  return weight * 100 >= totalWeight * OWNER_MIN_PERCENT;
}

export function isPartialDomain(weight: number, totalWeight: number): boolean {
  return weight * 100 >= totalWeight * PARTIAL_MIN_PERCENT;
}

/** `defended` cells were the athlete's already. `private` ones compete with nobody. */
export type CellOutcome = "captured" | "defended" | "contested" | "private";
export type OutcomeCounts = Record<CellOutcome, number>;

export function outcomeOf(
  added: Contribution,
  others: readonly Contribution[],
  nowMs: number,
): CellOutcome {
  const owns = (contributions: readonly Contribution[]) =>
    ownerOf(standingOf(contributions, nowMs)) === added.holderId;
  if (!owns([...others, added])) return "contested";
  return owns(others) ? "defended" : "captured";
}

export function countOutcomes(outcomes: Iterable<CellOutcome>): OutcomeCounts {
  const counts = { captured: 0, defended: 0, contested: 0, private: 0 };
  for (const outcome of outcomes) counts[outcome]++;
  return counts;
}

/** The fresh metres that would make a share the owner's. */
export function metresToOwn(
  ownWeight: number,
  strongestRivalWeight: number,
  totalWeight: number,
): number {
  const toLead = strongestRivalWeight - ownWeight + 1;
  const toThreshold =
    (totalWeight * OWNER_MIN_PERCENT - ownWeight * 100) / (100 - OWNER_MIN_PERCENT);
  return Math.ceil(metresOfWeight(Math.max(0, toLead, toThreshold)));
}
