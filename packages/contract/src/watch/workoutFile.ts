import type { Workout } from "@stomp/rules/imports/workout";
import { hasPosition, type Fix, type TrackEvent } from "@stomp/rules/recording/track";
import { readLine } from "./lines";
import { workoutLine } from "./messages";

export type WatchWorkout = { activityId: string; userId?: string; workout: Workout };

/** Null where the first line cannot be read. A damaged line after it costs only itself. */
export function readWorkoutFile(text: string): WatchWorkout | null {
  // What follows the last line break was cut off, as by a flat battery.
  const wholeLines = text.split("\n").slice(0, -1);
  const [header, ...lines] = wholeLines.map((line) => readLine(workoutLine, line));
  if (header?.type !== "workout") return null;

  const samples: Fix[] = [];
  const events: TrackEvent[] = [];
  for (const line of lines) {
    if (line?.type === "event") events.push({ kind: line.kind, atMs: line.atMs });
    if (line?.type === "sample") {
      const { type, ...sample } = line;
      samples.push(sample);
    }
  }

  const { activityId, userId, sport, startAtMs } = header;
  const statedDistanceM = samples.at(-1)?.measuredM;
  const workout = { title: null, sport, startAtMs, events, statedDistanceM };
  return { activityId, userId, workout: { ...workout, samples: preferPositions(samples) } };
}

/** A watch counts its distance in lumps. Positions spread the total more evenly over the splits. */
function preferPositions(samples: Fix[]): Fix[] {
  return samples.some(hasPosition) ? samples.map(({ measuredM, ...sample }) => sample) : samples;
}
