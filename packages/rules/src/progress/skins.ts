export const SKINS = [
  "classic",
  "ember",
  "ocean",
  "orchid",
  "chalk",
  "lagoon",
  "sunset",
  "neon",
  "aurora",
  "gold",
] as const;
export type Skin = (typeof SKINS)[number];

export const SKIN_UNLOCK_LEVELS: Record<Skin, number> = {
  classic: 0,
  ember: 1,
  ocean: 2,
  orchid: 3,
  chalk: 4,
  lagoon: 5,
  sunset: 7,
  neon: 10,
  aurora: 15,
  gold: 20,
};

/** It goes by the highest level ever reached, so deleting an activity locks nothing again. */
export function isSkinUnlocked(skin: Skin, peakLevel: number): boolean {
  return SKIN_UNLOCK_LEVELS[skin] <= peakLevel;
}
