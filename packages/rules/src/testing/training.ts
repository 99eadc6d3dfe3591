import type { Training } from "../plans/recentRunning";

/** A saved 5 km run in 30 minutes. */
export function buildRun(
  overrides: Partial<Training> & Pick<Training, "day">,
): Training & { startAt: string } {
  return {
    id: overrides.day,
    startAt: `${overrides.day}T08:00:00Z`,
    sport: "run",
    source: "gps",
    status: "saved",
    distanceM: 5000,
    movingS: 1800,
    trainingLoad: 40,
    bestEfforts: [],
    ...overrides,
  };
}
