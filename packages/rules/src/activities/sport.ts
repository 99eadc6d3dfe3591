export const GPS_SPORTS = ["run", "walk", "hike", "cycle"] as const;
export const SPORTS = [
  ...GPS_SPORTS,
  "treadmill",
  "indoorCycle",
  "swim",
  "strength",
  "other",
] as const;
export type Sport = (typeof SPORTS)[number];

export const SOURCES = [
  "gps",
  "treadmill",
  "manual",
  "watch",
  "file",
  "garmin",
  "zepp",
  "health",
] as const;
export type Source = (typeof SOURCES)[number];

/** Only these capture cells. A virtual ride is an `indoorCycle`, whatever positions it states. */
export function isGpsSport(sport: Sport): boolean {
  return GPS_SPORTS.some((gpsSport) => gpsSport === sport);
}

export function isRide(sport: Sport): boolean {
  return sport === "cycle" || sport === "indoorCycle";
}

export function isOnFoot(sport: Sport): boolean {
  return sport === "run" || sport === "walk" || sport === "hike" || sport === "treadmill";
}

export function isRun(sport: Sport): boolean {
  return sport === "run" || sport === "treadmill";
}
