import type { Position } from "../geo";
import { DAY_MS } from "../time";

export const MAX_FIXES = 250_000;
const MAX_EVENTS = 10_000;
const MAX_DURATION_MS = 366 * DAY_MS;
/** Nearer the poles a 150 m grid has no meaning. */
const MAX_LATITUDE = 89;
const MAX_SENSOR_VALUE = 1e7;

/** One sample of the sensors. Only its time is always known. */
export type Fix = {
  atMs: number;
  lat?: number;
  lon?: number;
  accuracyM?: number;
  speedMps?: number;
  altitudeM?: number;
  heartRateBpm?: number;
  /** Steps since the start. */
  steps?: number;
  mocked?: boolean;
  /** Distance since the start by a treadmill's or a device's own measure. */
  measuredM?: number;
};

export type LocatedFix = Fix & Position;

export const TRACK_EVENT_KINDS = ["pause", "resume", "lap"] as const;
export type TrackEvent = { atMs: number; kind: (typeof TRACK_EVENT_KINDS)[number] };

/** The original recording. It never changes; edits are cuts laid over it. */
export type Track = {
  startAtMs: number;
  endAtMs: number;
  autoPause: boolean;
  /** In order of arrival, so that every analysis sees what the live screen saw. */
  fixes: Fix[];
  events: TrackEvent[];
};

/** A stretch of time that an edit hides. The fixes at its two ends stay. */
export type Cut = { fromMs: number; toMs: number };

/** A track, or a file that should hold one, that cannot be used. The message names the cause. */
export class TrackError extends Error {}

export function hasPosition(fix: Fix): fix is LocatedFix {
  return fix.lat !== undefined && fix.lon !== undefined;
}

export function checkFixCount(count: number): void {
  if (count > MAX_FIXES) throw new TrackError("A track can have at most 250,000 points.");
}

/** Refuses what no device can have recorded. Merely poor fixes are left to the filter. */
export function checkTrack({ startAtMs, endAtMs, fixes, events }: Track): void {
  if (fixes.length === 0) throw new TrackError("The track has no points.");
  checkFixCount(fixes.length);
  if (events.length > MAX_EVENTS) {
    throw new TrackError("A track can have at most 10,000 pauses and laps.");
  }
  if (!(startAtMs >= 0)) throw new TrackError("The track has no valid start time.");
  if (!(endAtMs >= startAtMs)) throw new TrackError("The track ends before it starts.");

  const isNearStart = (atMs: number) => Math.abs(atMs - startAtMs) <= MAX_DURATION_MS;
  if (!isNearStart(endAtMs) || !events.every((event) => isNearStart(event.atMs))) {
    throw new TrackError("A track can last at most a year.");
  }
  const faultyIndex = fixes.findIndex((fix) => !isPossible(fix));
  if (faultyIndex >= 0) {
    throw new TrackError(`Point ${faultyIndex + 1} has an impossible coordinate or reading.`);
  }
}

function isPossible(fix: Fix): boolean {
  return (
    isWithin(fix.atMs, Number.MAX_SAFE_INTEGER) &&
    isWithin(fix.lat, MAX_LATITUDE) &&
    isWithin(fix.lon, 180) &&
    isWithin(fix.accuracyM, MAX_SENSOR_VALUE) &&
    isWithin(fix.speedMps, MAX_SENSOR_VALUE) &&
    isWithin(fix.altitudeM, MAX_SENSOR_VALUE) &&
    isWithin(fix.heartRateBpm, MAX_SENSOR_VALUE) &&
    isWithin(fix.steps, MAX_SENSOR_VALUE) &&
    isWithin(fix.measuredM, MAX_SENSOR_VALUE)
  );
}

function isWithin(value: number | undefined, limit: number): boolean {
  return value === undefined || Math.abs(value) <= limit;
}
