import type { Sport } from "../activities/sport";
import { checkTrack, hasPosition, type Fix, type Track, type TrackEvent } from "../recording/track";
import { HOUR_MS } from "../time";
import { ImportError } from "./importError";

/** A stated start or end further than this from every sample comes from a clock that was not set. */
const MAX_UNSAMPLED_MS = 6 * HOUR_MS;

/** `cadenceRpm` counts strides (two steps) or pedal turns, as watches do. */
export type Sample = Fix & { cadenceRpm?: number };

/** An activity as another device or service tells it. */
export type Workout = {
  title: string | null;
  /** Null where the source does not say. */
  sport: Sport | null;
  samples: Sample[];
  events: TrackEvent[];
  startAtMs?: number;
  endAtMs?: number;
  /** The total that the device showed. */
  statedDistanceM?: number;
  /** How far the clock on the athlete's wrist was ahead of UTC. */
  utcOffsetS?: number;
};

/** The samples and pauses as they are, between the workout's start and end. */
export function plainTrackOf(workout: Workout): Track {
  const { samples, events } = workout;
  const firstMs = samples[0]?.atMs ?? workout.startAtMs;
  const lastMs = samples.at(-1)?.atMs ?? workout.endAtMs;
  if (firstMs === undefined || lastMs === undefined) {
    throw new ImportError("NO_POINTS", "The track has no points.");
  }

  const startAtMs = firstMs - believableMs(firstMs - (workout.startAtMs ?? firstMs));
  const endAtMs = lastMs + believableMs((workout.endAtMs ?? lastMs) - lastMs);
  if (startAtMs === endAtMs) {
    throw new ImportError("NO_POINTS", "The track has no points after its start.");
  }
  const track = {
    startAtMs,
    endAtMs,
    autoPause: true,
    fixes: samples.some(hasPosition) ? samples : spanning(samples, startAtMs, endAtMs),
    events: events
      .filter(({ atMs }) => startAtMs <= atMs && atMs <= endAtMs)
      .sort((a, b) => a.atMs - b.atMs),
  };
  checkTrack(track);
  return track;
}

/** Without positions a total is spread over the samples, so they must reach from start to end. */
function spanning(samples: Sample[], startAtMs: number, endAtMs: number): Sample[] {
  const start = samples[0]?.atMs === startAtMs ? [] : [{ atMs: startAtMs }];
  const end = samples.at(-1)?.atMs === endAtMs ? [] : [{ atMs: endAtMs }];
  return [...start, ...samples, ...end];
}

function believableMs(unsampledMs: number): number {
  return unsampledMs > 0 && unsampledMs <= MAX_UNSAMPLED_MS ? unsampledMs : 0;
}

/** The timer was stopped from the end of each stretch of samples to the start of the next. */
export function pausesBetween(stretches: readonly Sample[][]): TrackEvent[] {
  const filled = stretches.filter((samples) => samples.length > 0);
  return filled.slice(1).flatMap((samples, index): TrackEvent[] => {
    const stoppedAtMs = filled[index]!.at(-1)!.atMs;
    return [
      { kind: "pause", atMs: stoppedAtMs },
      { kind: "resume", atMs: Math.max(stoppedAtMs, samples[0]!.atMs) },
    ];
  });
}
