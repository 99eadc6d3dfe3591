import { randomUUID } from "node:crypto";
import type { ApiClient } from "@stomp/contract";
import { activityDetails, type Activity } from "@stomp/contract/activities/schemas";
import type { Track } from "@stomp/rules/recording/track";
import { encodeTrack } from "@stomp/rules/recording/trackFormat";
import { addDays, dayInZone, type Day } from "@stomp/rules/time";
import { instantOf } from "@stomp/rules/wallClock";
import type { CallerContext } from "@stomp/server/context";
import type { RunningServer } from "@stomp/server/server";
import { saveActivity } from "@stomp/server/workflows/activities/saveActivity";
import { TOWN_TIME_ZONE } from "./streets";

/** Each signs in as HANDLE@example.com. */
export type TownAthlete = {
  id: string;
  handle: string;
  isNamed: boolean;
  activities: Activity[];
  api: ApiClient;
  fetch(path: string, init?: RequestInit): Promise<Response>;
};

export type Town = { server: RunningServer; athletes: TownAthlete[] };

export function athleteOf({ athletes }: Town, handle: string): TownAthlete {
  return athletes.find((athlete) => athlete.handle === handle)!;
}

export function townDay({ server }: Town, inDays: number): Day {
  return addDays(dayInZone(server.context.clock.nowMs(), TOWN_TIME_ZONE), inDays);
}

export function townTime(town: Town, inDays: number, hour: number): number {
  return instantOf({ day: townDay(town, inDays), minuteOfDay: hour * 60 }, TOWN_TIME_ZONE);
}

/** Saves the track as if the caller's phone had recorded it. */
export function saveRun(context: CallerContext, track: Track): Promise<Activity> {
  return saveActivity(context, {
    userId: context.userId,
    id: randomUUID(),
    source: "gps",
    timeZone: TOWN_TIME_ZONE,
    details: activityDetails.parse({ sport: "run" }),
    trackBytes: encodeTrack(track),
  });
}
