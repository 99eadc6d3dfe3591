import { SPORTS, type Sport } from "@stomp/rules/activities/sport";
import { withHeartRates, type HeartRateReading } from "@stomp/rules/imports/heartRates";
import type { Sample, Workout } from "@stomp/rules/imports/workout";
import type { TrackEvent } from "@stomp/rules/recording/track";
import type * as HealthConnectLibrary from "react-native-health-connect";
import type {
  ExerciseSessionRecord,
  ReadRecordsOptions,
  RecordResult,
} from "react-native-health-connect";
import type { OwnWorkout } from "../../device/imports";

export type HealthConnect = typeof HealthConnectLibrary;
export type SessionRecord = RecordResult<"ExerciseSession">;

/** A record may hold about a megabyte. */
const MAX_ROUTE_POINTS = 10_000;

const EXERCISE_TYPES: Record<Sport, keyof HealthConnect["ExerciseType"]> = {
  run: "RUNNING",
  walk: "WALKING",
  hike: "HIKING",
  cycle: "BIKING",
  treadmill: "RUNNING_TREADMILL",
  indoorCycle: "BIKING_STATIONARY",
  swim: "SWIMMING_POOL",
  strength: "STRENGTH_TRAINING",
  other: "OTHER_WORKOUT",
};

export function between(
  fromMs: number,
  toMs: number,
): { operator: "between"; startTime: string; endTime: string } {
  return {
    operator: "between",
    startTime: new Date(fromMs).toISOString(),
    endTime: new Date(toMs).toISOString(),
  };
}

/** The library declares a numeric enum here, but the name is what arrives. */
export function hasLockedRoute({ exerciseRoute }: SessionRecord): boolean {
  return String(exerciseRoute?.type) === "CONSENT_REQUIRED";
}

/** A session's distance and heart rates are records of their own, by the same app at the same time. */
export async function workoutOf(
  library: HealthConnect,
  session: SessionRecord,
  granted: string[],
): Promise<Workout> {
  const [startAtMs, endAtMs] = [Date.parse(session.startTime), Date.parse(session.endTime)];
  const origin = session.metadata?.dataOrigin;
  const filter = {
    timeRangeFilter: between(startAtMs, endAtMs),
    dataOriginFilter: origin ? [origin] : [],
  };
  const total = granted.includes("Distance")
    ? await library.aggregateRecord({ recordType: "Distance", ...filter })
    : null;
  const heartRates = granted.includes("HeartRate") ? await readHeartRates(library, filter) : [];
  return {
    title: session.title ?? null,
    sport: sportOf(library, session.exerciseType),
    samples: withHeartRates(
      positionsOf(session),
      heartRates.filter(({ atMs }) => startAtMs <= atMs && atMs <= endAtMs),
    ),
    events: pausesOf(library, session),
    startAtMs,
    endAtMs,
    statedDistanceM: total?.DISTANCE.inMeters,
  };
}

export function sessionRecordOf(
  library: HealthConnect,
  { id, sport, startAtMs, endAtMs, route }: OwnWorkout,
): ExerciseSessionRecord {
  const { startTime, endTime } = between(startAtMs, endAtMs);
  const keepEvery = Math.ceil(route.length / MAX_ROUTE_POINTS);
  // The library demands all three lengths, and Health Connect refuses a point at the very end.
  const metres = (value = 0) => ({ value, unit: "meters" }) as const;
  const points = route
    .filter(({ atMs }, index) => index % keepEvery === 0 && startAtMs <= atMs && atMs < endAtMs)
    .map((fix) => ({
      time: new Date(fix.atMs).toISOString(),
      latitude: fix.lat,
      longitude: fix.lon,
      altitude: metres(fix.altitudeM),
      horizontalAccuracy: metres(fix.accuracyM),
      verticalAccuracy: metres(),
    }));
  return {
    recordType: "ExerciseSession",
    exerciseType: library.ExerciseType[EXERCISE_TYPES[sport]],
    startTime,
    endTime,
    exerciseRoute: { route: points },
    // The client id makes a second insert of the same activity change nothing.
    metadata: {
      clientRecordId: id,
      recordingMethod: library.RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    },
  };
}

function sportOf({ ExerciseType }: HealthConnect, exerciseType: number): Sport {
  if (exerciseType === ExerciseType.SWIMMING_OPEN_WATER) return "swim";
  return SPORTS.find((sport) => ExerciseType[EXERCISE_TYPES[sport]] === exerciseType) ?? "other";
}

function positionsOf({ exerciseRoute }: SessionRecord): Sample[] {
  return (exerciseRoute?.route ?? []).map((point) => ({
    atMs: Date.parse(point.time),
    lat: point.latitude,
    lon: point.longitude,
    accuracyM: metresOf(point.horizontalAccuracy),
    altitudeM: metresOf(point.altitude),
  }));
}

/** Unlike its declared type, a length that was read has `inMeters`, which is zero where unknown. */
function metresOf(length: object = {}): number | undefined {
  return ("inMeters" in length && Number(length.inMeters)) || undefined;
}

function pausesOf(
  { ExerciseSegmentType }: HealthConnect,
  { segments = [] }: SessionRecord,
): TrackEvent[] {
  return segments
    .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
    .flatMap(({ startTime, endTime }): TrackEvent[] => [
      { kind: "pause", atMs: Date.parse(startTime) },
      { kind: "resume", atMs: Date.parse(endTime) },
    ]);
}

async function readHeartRates(
  library: HealthConnect,
  filter: ReadRecordsOptions,
): Promise<HeartRateReading[]> {
  const readings: HeartRateReading[] = [];
  let pageToken: string | undefined;
  do {
    const page = await library.readRecords("HeartRate", { ...filter, pageToken });
    for (const { time, beatsPerMinute } of page.records.flatMap(({ samples }) => samples)) {
      readings.push({ atMs: Date.parse(time), heartRateBpm: beatsPerMinute });
    }
    pageToken = page.pageToken;
  } while (pageToken);
  return readings.sort((a, b) => a.atMs - b.atMs);
}
