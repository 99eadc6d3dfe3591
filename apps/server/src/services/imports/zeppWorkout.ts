import { withHeartRates, type HeartRateReading } from "@stomp/rules/imports/heartRates";
import { sportNamed } from "@stomp/rules/imports/sportNames";
import type { Sample, Workout } from "@stomp/rules/imports/workout";
import type { TrackEvent } from "@stomp/rules/recording/track";
import * as z from "zod";

const UNITS_PER_DEGREE = 1e8;
const NO_ALTITUDE_CM = -2_000_000;

/** Rows end in semicolons and values in commas. An empty value is undefined. */
const series = z
  .string()
  .nullish()
  .transform((text) =>
    (text ?? "")
      .split(";")
      .map((row) => row.split(",").map((value) => (value.trim() ? Number(value) : undefined))),
  );

export const zeppSummary = z.object({
  trackId: z.string(),
  type: z.string(),
  startTime: z.number(),
  endTime: z.number(),
  distance: z.number().optional(),
});

export const zeppDetail = z.object({
  startTime: z.number(),
  samplingTime: series,
  latitudeLongitude: series,
  altitude: series,
  heartRate: series,
  pause: series,
});
type ZeppDetail = z.infer<typeof zeppDetail>;

export function zeppWorkoutOf(summary: z.infer<typeof zeppSummary>, detail: ZeppDetail): Workout {
  return {
    title: null,
    sport: sportNamed(summary.type) ?? "other",
    samples: withHeartRates(positionsOf(detail), heartRatesOf(detail)),
    events: pausesOf(detail),
    startAtMs: summary.startTime * 1000,
    endAtMs: summary.endTime * 1000,
    statedDistanceM: summary.distance,
  };
}

/** Times and positions are differences from the one before. An empty row is a missing fix. */
function positionsOf({
  startTime,
  samplingTime,
  latitudeLongitude,
  altitude,
}: ZeppDetail): Sample[] {
  let [timeS, lat, lon] = [startTime, 0, 0];
  return latitudeLongitude.flatMap(([latStep, lonStep], index) => {
    timeS += samplingTime[index]?.[0] ?? 0;
    if (latStep === undefined || lonStep === undefined) return [];
    lat += latStep;
    lon += lonStep;
    const altitudeCm = altitude[index]?.[0] ?? NO_ALTITUDE_CM;
    return {
      atMs: timeS * 1000,
      lat: lat / UNITS_PER_DEGREE,
      lon: lon / UNITS_PER_DEGREE,
      altitudeM: altitudeCm === NO_ALTITUDE_CM ? undefined : altitudeCm / 100,
    };
  });
}

/** Here an empty time means one second. */
function heartRatesOf({ startTime, heartRate }: ZeppDetail): HeartRateReading[] {
  let [timeS, heartRateBpm] = [startTime, 0];
  return heartRate.flatMap(([stepS = 1, stepBpm]) => {
    if (stepBpm === undefined) return [];
    timeS += stepS;
    heartRateBpm += stepBpm;
    return { atMs: timeS * 1000, heartRateBpm };
  });
}

function pausesOf({ pause }: ZeppDetail): TrackEvent[] {
  return pause.flatMap(([startS, durationS]): TrackEvent[] => {
    if (startS === undefined || durationS === undefined) return [];
    return [
      { kind: "pause", atMs: startS * 1000 },
      { kind: "resume", atMs: (startS + durationS) * 1000 },
    ];
  });
}
