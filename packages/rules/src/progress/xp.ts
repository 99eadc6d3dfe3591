export const METRES_PER_XP = 100;
const XP_PER_CAPTURE = 2;
const XP_FOR_LEVEL_ONE = 100;
export const LEVELS_PER_TIER = 10;

export type ActivityXp = { distance: number; cells: number; total: number };

export function activityXp(distanceM: number, captureCount: number): ActivityXp {
  const distance = Math.round(distanceM / METRES_PER_XP);
  const cells = captureCount * XP_PER_CAPTURE;
  return { distance, cells, total: distance + cells };
}

export function levelOf(xp: number): number {
  return Math.floor(Math.sqrt(xp / XP_FOR_LEVEL_ONE));
}

export function xpForLevel(level: number): number {
  return XP_FOR_LEVEL_ONE * level * level;
}

export function tierOf(xp: number): number {
  return Math.floor(levelOf(xp) / LEVELS_PER_TIER);
}

export function levelProgress(xp: number): {
  level: number;
  fraction: number;
  remainingXp: number;
} {
  const level = levelOf(xp);
  const [startXp, nextXp] = [xpForLevel(level), xpForLevel(level + 1)];
  return { level, fraction: (xp - startXp) / (nextXp - startXp), remainingXp: nextXp - xp };
}

/** A score includes the metres inside private zones, so it tells them no more exactly than XP does. */
export function distanceScoreM(distanceM: number): number {
  return Math.round(distanceM / METRES_PER_XP) * METRES_PER_XP;
}
