import { isOnFoot, isRide } from "../activities/sport";
import { isCompetitive, type Effort } from "./effort";

export const NO_ACTIVITY_FEATS = {
  activityCount: 0,
  distanceM: 0,
  ascentM: 0,
  captureCount: 0,
  mostCaptures: 0,
  longestOnFootM: 0,
  longestRideM: 0,
};
export const NO_FEATS = { ...NO_ACTIVITY_FEATS, streakDays: 0, missionCount: 0, peakLevel: 0 };

/** An athlete's lifetime sums and bests, which achievements are measured by. */
export type Feats = typeof NO_FEATS;
export type Feat = keyof Feats;
export const FEATS = Object.keys(NO_FEATS) as Feat[];

export const ACHIEVEMENTS = {
  firstStomp: { feat: "activityCount", target: 1 },
  regular: { feat: "activityCount", target: 10 },
  devoted: { feat: "activityCount", target: 50 },
  unstoppable: { feat: "activityCount", target: 250 },
  flagPlanted: { feat: "captureCount", target: 1 },
  landowner: { feat: "captureCount", target: 100 },
  mayor: { feat: "captureCount", target: 1000 },
  empire: { feat: "captureCount", target: 5000 },
  raid: { feat: "mostCaptures", target: 25 },
  landslide: { feat: "mostCaptures", target: 100 },
  highFive: { feat: "longestOnFootM", target: 5000 },
  perfectTen: { feat: "longestOnFootM", target: 10_000 },
  halfMarathon: { feat: "longestOnFootM", target: 21_097 },
  marathon: { feat: "longestOnFootM", target: 42_195 },
  dayTrip: { feat: "longestRideM", target: 40_000 },
  granFondo: { feat: "longestRideM", target: 100_000 },
  outOfTown: { feat: "distanceM", target: 50_000 },
  crossCountry: { feat: "distanceM", target: 250_000 },
  longHaul: { feat: "distanceM", target: 1_000_000 },
  hillSeeker: { feat: "ascentM", target: 1000 },
  everest: { feat: "ascentM", target: 8849 },
  spark: { feat: "streakDays", target: 3 },
  fullWeek: { feat: "streakDays", target: 7 },
  onFire: { feat: "streakDays", target: 14 },
  eternalFlame: { feat: "streakDays", target: 30 },
  recruit: { feat: "missionCount", target: 1 },
  agent: { feat: "missionCount", target: 25 },
  veteran: { feat: "missionCount", target: 100 },
  risingStar: { feat: "peakLevel", target: 5 },
  promoted: { feat: "peakLevel", target: 10 },
} satisfies Record<string, { feat: Feat; target: number }>;

export type Achievement = keyof typeof ACHIEVEMENTS;
export const ACHIEVEMENT_CODES = Object.keys(ACHIEVEMENTS) as Achievement[];

export function withEffort(feats: Feats, effort: Effort): Feats {
  if (!isCompetitive(effort)) return feats;
  const { sport, distanceM, ascentM, captureCount } = effort;
  return {
    ...feats,
    activityCount: feats.activityCount + 1,
    distanceM: feats.distanceM + distanceM,
    ascentM: feats.ascentM + ascentM,
    captureCount: feats.captureCount + captureCount,
    mostCaptures: Math.max(feats.mostCaptures, captureCount),
    longestOnFootM: Math.max(feats.longestOnFootM, isOnFoot(sport) ? distanceM : 0),
    longestRideM: Math.max(feats.longestRideM, isRide(sport) ? distanceM : 0),
  };
}

export function achievementFraction(code: Achievement, feats: Feats): number {
  const { feat, target } = ACHIEVEMENTS[code];
  return Math.min(1, feats[feat] / target);
}

export function earnedAchievements(feats: Feats): Achievement[] {
  return ACHIEVEMENT_CODES.filter((code) => achievementFraction(code, feats) === 1);
}
