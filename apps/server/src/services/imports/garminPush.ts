import { sportNamed } from "@stomp/rules/imports/sportNames";
import { pausesBetween, type Sample, type Workout } from "@stomp/rules/imports/workout";
import type { TrackEvent } from "@stomp/rules/recording/track";
import * as z from "zod";

/** The clock and the timer are both rounded to seconds, so they drift apart by less without a stop. */
const MIN_STOP_S = 3;
const EXPORT_PERMISSION = "ACTIVITY_EXPORT";

const reading = z.number().optional().catch(undefined);
const garminId = z.string().regex(/^[\w-]{1,100}$/);

const garminSample = z.object({
  startTimeInSeconds: z.number(),
  latitudeInDegree: reading,
  longitudeInDegree: reading,
  elevationInMeters: reading,
  heartRate: reading,
  speedMetersPerSecond: reading,
  stepsPerMinute: reading,
  totalDistanceInMeters: reading,
  timerDurationInSeconds: reading,
});
type GarminSample = z.infer<typeof garminSample>;

const activityDetail = z.object({
  userId: garminId,
  summaryId: garminId,
  summary: z.object({
    activityName: z.string().nullish(),
    activityType: z.string(),
    isParent: z.boolean().nullish(),
    startTimeInSeconds: z.number(),
    startTimeOffsetInSeconds: reading,
    durationInSeconds: z.number(),
    distanceInMeters: reading,
  }),
  samples: z.array(garminSample).default([]),
  laps: z.array(z.object({ startTimeInSeconds: z.number() })).default([]),
});

const push = z.object({
  // One malformed activity must not cost the other athletes theirs.
  activityDetails: z.array(activityDetail.nullable().catch(null)).default([]),
  deregistrations: z.array(z.object({ userId: garminId })).default([]),
  userPermissionsChange: z
    .array(z.object({ userId: garminId, permissions: z.array(z.string()) }))
    .default([]),
});

type GarminPush = {
  activities: { accountId: string; id: string; workout: Workout }[];
  leftAccountIds: string[];
};

export function readGarminPush(json: string): GarminPush | null {
  const body = push.safeParse(parseJson(json)).data;
  if (!body) return null;
  const withdrawn = body.userPermissionsChange.filter(
    ({ permissions }) => !permissions.includes(EXPORT_PERMISSION),
  );
  return {
    activities: body.activityDetails
      .filter((detail) => detail !== null)
      // The legs of a multisport activity come by themselves as well.
      .filter(({ summary }) => !summary.isParent)
      .map((detail) => ({
        accountId: detail.userId,
        id: detail.summaryId,
        workout: workoutOf(detail),
      })),
    leftAccountIds: [...body.deregistrations, ...withdrawn].map(({ userId }) => userId),
  };
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

function workoutOf({ summary, samples, laps }: z.infer<typeof activityDetail>): Workout {
  const lapEvents = laps
    .slice(1)
    .map((lap): TrackEvent => ({ kind: "lap", atMs: lap.startTimeInSeconds * 1000 }));
  return {
    title: summary.activityName ?? null,
    sport: sportNamed(summary.activityType) ?? "other",
    samples: samples.map(sampleOf),
    events: [...pausesIn(samples), ...lapEvents],
    startAtMs: summary.startTimeInSeconds * 1000,
    endAtMs: (summary.startTimeInSeconds + summary.durationInSeconds) * 1000,
    statedDistanceM: summary.distanceInMeters,
    utcOffsetS: summary.startTimeOffsetInSeconds,
  };
}

function sampleOf(sample: GarminSample): Sample {
  return {
    atMs: sample.startTimeInSeconds * 1000,
    lat: sample.latitudeInDegree,
    lon: sample.longitudeInDegree,
    altitudeM: sample.elevationInMeters,
    speedMps: sample.speedMetersPerSecond,
    heartRateBpm: sample.heartRate || undefined,
    measuredM: sample.totalDistanceInMeters,
    cadenceRpm: sample.stepsPerMinute && sample.stepsPerMinute / 2,
  };
}

/** A pause shows as the clock running on while the timer stands. */
function pausesIn(samples: GarminSample[]): TrackEvent[] {
  const stoppedS = (sample: GarminSample) =>
    sample.startTimeInSeconds - (sample.timerDurationInSeconds ?? NaN);
  return samples.flatMap((after, index) => {
    const before = samples[index - 1];
    const hasStopped = before && stoppedS(after) - stoppedS(before) >= MIN_STOP_S;
    return hasStopped ? pausesBetween([[sampleOf(before)], [sampleOf(after)]]) : [];
  });
}
