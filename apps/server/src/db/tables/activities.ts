import type { Source, Sport } from "@stomp/rules/activities/sport";
import type { ActivityStatus } from "@stomp/rules/activities/summary";
import type { ExportRules } from "../exportRule";

export type ActivitiesTables = {
  /** What queries filter and add up. The whole summary is the `activity` record of the same id. */
  activity: {
    id: string;
    userId: string;
    sport: Sport;
    source: Source;
    status: ActivityStatus;
    day: string;
    startAtMs: number;
    endAtMs: number;
    distanceM: number;
    movingS: number;
    ascentM: number;
    captureCount: number;
    xp: number;
    uploadedAtMs: number;
  };
  activityTrack: { activityId: string; bytes: Uint8Array };
};

export const activitiesExports: ExportRules<ActivitiesTables> = {
  activity: { ownedBy: ["userId"] },
  activityTrack: { notExported: "Tracks are exported as GPX files." },
};
