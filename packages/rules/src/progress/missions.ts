import { sumOf } from "../lists";
import { addDays, mondayOf, utcDayNumber, type Day } from "../time";
import { isCompetitive, type Effort } from "./effort";
import { dayLogOf, isActiveDay } from "./streak";

export const MISSION_KINDS = ["distance", "time", "climb", "days", "capture", "explore"] as const;
type MissionKind = (typeof MISSION_KINDS)[number];

export const MISSION_PERIODS = ["day", "week"] as const;
type MissionPeriod = (typeof MISSION_PERIODS)[number];

export type Mission = {
  kind: MissionKind;
  period: MissionPeriod;
  firstDay: Day;
  lastDay: Day;
  /** In metres, seconds, days or cells, by kind. */
  target: number;
  progress: number;
  rewardXp: number;
  doneOn: Day | null;
};

/** `newCellCount` is how many of its cells the athlete had never been in. */
export type MissionEffort = Effort & { newCellCount: number };

const SIZING_WEEKS = 4;
export const SIZING_DAYS = SIZING_WEEKS * 7;

type KindRule = {
  measure(efforts: readonly MissionEffort[]): number;
  /** Targets are multiples of this. */
  step: number;
  /** The target as a share of what the athlete usually does. Weekly load rises gently. */
  stretch: number;
  least: Record<MissionPeriod, number>;
  most?: number;
};

const totalOf =
  (field: "distanceM" | "movingS" | "ascentM" | "captureCount" | "newCellCount") =>
  (efforts: readonly MissionEffort[]) =>
    sumOf(efforts, (effort) => effort[field]);

const KIND_RULES: Record<MissionKind, KindRule> = {
  distance: {
    measure: totalOf("distanceM"),
    step: 500,
    stretch: 1.05,
    least: { day: 2000, week: 6000 },
  },
  time: { measure: totalOf("movingS"), step: 300, stretch: 1.05, least: { day: 1200, week: 3600 } },
  climb: { measure: totalOf("ascentM"), step: 10, stretch: 1.05, least: { day: 20, week: 50 } },
  days: {
    measure: (efforts) => [...dayLogOf(efforts, new Map()).values()].filter(isActiveDay).length,
    step: 1,
    stretch: 1.2,
    least: { day: 1, week: 2 },
    // No mission asks for a week without rest.
    most: 6,
  },
  // Fresh ground gets scarcer the more of it the athlete has covered.
  capture: {
    measure: totalOf("captureCount"),
    step: 5,
    stretch: 0.9,
    least: { day: 10, week: 25 },
  },
  explore: {
    measure: totalOf("newCellCount"),
    step: 5,
    stretch: 0.7,
    least: { day: 10, week: 25 },
  },
};

/** Each period deals one mission from each of its lists, in rotation. */
const DECKS: Record<MissionPeriod, { kinds: MissionKind[]; rewardXp: number }[]> = {
  day: [
    { kinds: ["capture", "explore"], rewardXp: 30 },
    { kinds: ["distance", "time", "distance"], rewardXp: 20 },
  ],
  week: [
    { kinds: ["explore", "capture"], rewardXp: 100 },
    { kinds: ["distance"], rewardXp: 80 },
    { kinds: ["days", "time", "days", "climb"], rewardXp: 60 },
  ],
};

/** The missions of the period that holds the day, sized to the four weeks before that period. */
export function dealMissions(
  period: MissionPeriod,
  day: Day,
  efforts: readonly MissionEffort[],
): Mission[] {
  const [firstDay, lengthDays] = period === "day" ? [day, 1] : [mondayOf(day), 7];
  const recent = countedBetween(efforts, addDays(firstDay, -SIZING_DAYS), addDays(firstDay, -1));
  const outingDays = new Set(recent.map((effort) => effort.day)).size;
  const periodCount = period === "day" ? Math.max(1, outingDays) : SIZING_WEEKS;
  const turn = Math.floor(utcDayNumber(Date.parse(firstDay)) / lengthDays);

  return DECKS[period].map(({ kinds, rewardXp }) => {
    const kind = kinds[turn % kinds.length]!;
    const target = targetOf(
      KIND_RULES[kind],
      period,
      KIND_RULES[kind].measure(recent) / periodCount,
    );
    const lastDay = addDays(firstDay, lengthDays - 1);
    return { kind, period, firstDay, lastDay, target, rewardXp, progress: 0, doneOn: null };
  });
}

/** The mission as these activities leave it, which may be undone again. */
export function judgeMission(mission: Mission, efforts: readonly MissionEffort[]): Mission {
  const { kind, firstDay, lastDay, target } = mission;
  const progressBy = (day: Day) => KIND_RULES[kind].measure(countedBetween(efforts, firstDay, day));
  const days = countedBetween(efforts, firstDay, lastDay).map(({ day }) => day);
  const doneOn = [...new Set(days)].sort().find((day) => progressBy(day) >= target) ?? null;
  return { ...mission, progress: progressBy(lastDay), doneOn };
}

export function missionState(
  { doneOn, lastDay }: Mission,
  today: Day,
): "open" | "done" | "expired" {
  if (doneOn) return "done";
  return lastDay < today ? "expired" : "open";
}

export function missionIdOf({ period, firstDay, kind }: Mission): string {
  return `${period}-${firstDay}-${kind}`;
}

function targetOf(
  { step, stretch, least, most = Infinity }: KindRule,
  period: MissionPeriod,
  usual: number,
): number {
  return Math.min(most, Math.max(least[period], Math.round((usual * stretch) / step) * step));
}

function countedBetween(efforts: readonly MissionEffort[], from: Day, to: Day): MissionEffort[] {
  return efforts.filter(
    (effort) => isCompetitive(effort) && from <= effort.day && effort.day <= to,
  );
}
