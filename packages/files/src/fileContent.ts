import type { Position } from "@stomp/rules/geo";
import { ImportError } from "@stomp/rules/imports/importError";
import type { Sample, Workout } from "@stomp/rules/imports/workout";
import { hasPosition } from "@stomp/rules/recording/track";

/** A line to follow, which nobody has recorded. */
export type FileRoute = { title: string | null; points: (Position & { altitudeM?: number })[] };

/** A multisport file holds a workout for each leg. */
export type FileContent = { workouts: Workout[] } | { route: FileRoute };

/** Samples that all have the same fields are much faster to go through. */
export function blankSample(): Sample {
  return {
    atMs: NaN,
    lat: undefined,
    lon: undefined,
    accuracyM: undefined,
    speedMps: undefined,
    altitudeM: undefined,
    heartRateBpm: undefined,
    steps: undefined,
    measuredM: undefined,
    cadenceRpm: undefined,
  };
}

export function hasTime({ atMs }: Sample): boolean {
  return !Number.isNaN(atMs);
}

export function routeOf(title: string | null, samples: Sample[]): FileContent {
  const points = samples
    .filter(hasPosition)
    .filter(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180)
    .map(({ lat, lon, altitudeM }) => ({ lat, lon, altitudeM }));
  if (points.length < 2) throw new ImportError("NO_POINTS", "The track has no points.");
  return { route: { title, points } };
}
