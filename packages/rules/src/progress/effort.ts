import type { Source, Sport } from "../activities/sport";
import type { ActivityStatus } from "../activities/summary";
import type { Day } from "../time";

/** What the game needs to know of an activity. */
export type Effort = {
  sport: Sport;
  source: Source;
  status: ActivityStatus;
  day: Day;
  distanceM: number;
  movingS: number;
  ascentM: number;
  captureCount: number;
};

/** Whether it counts for rankings, missions and achievements. */
export function isCompetitive({ source, status }: Pick<Effort, "source" | "status">): boolean {
  return status === "saved" && source !== "manual";
}
