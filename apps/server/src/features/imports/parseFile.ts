import type { FileRoute } from "@stomp/files/fileContent";
import { readActivityFile } from "@stomp/files/readActivityFile";
import type { Sport } from "@stomp/rules/activities/sport";
import { ImportError, type SkipCode } from "@stomp/rules/imports/importError";
import { prepareWorkout } from "@stomp/rules/imports/prepareWorkout";
import type { Workout } from "@stomp/rules/imports/workout";
import { TrackError } from "@stomp/rules/recording/track";
import { encodeTrack } from "@stomp/rules/recording/trackFormat";

export type Refusal = { code: SkipCode; reason: string };
export type ParsedActivity = {
  title: string | null;
  sport: Sport;
  utcOffsetS?: number;
  trackBytes: Uint8Array;
};
export type ParsedFile = { activities: ParsedActivity[]; refusals: Refusal[]; route?: FileRoute };

const NO_TIMES: Refusal = {
  code: "NO_TIMES",
  reason: "The track has no times, so it is a route and not an activity.",
};

/** Runs in a worker thread. An error's class does not cross threads, so refusals are returned. */
export function parseFile(bytes: Uint8Array): ParsedFile {
  try {
    const content = readActivityFile(bytes);
    if ("route" in content) return { activities: [], refusals: [NO_TIMES], route: content.route };
    return parseWorkouts(content.workouts);
  } catch (error) {
    return { activities: [], refusals: [refusalOf(error)] };
  }
}

export function parseWorkouts(workouts: Workout[]): ParsedFile {
  const parsed: ParsedFile = { activities: [], refusals: [] };
  for (const workout of workouts) {
    try {
      const { title, utcOffsetS } = workout;
      const { sport, track } = prepareWorkout(workout);
      parsed.activities.push({ title, sport, utcOffsetS, trackBytes: encodeTrack(track) });
    } catch (error) {
      parsed.refusals.push(refusalOf(error));
    }
  }
  return parsed;
}

/** Throws again whatever is not the file's fault. */
export function refusalOf(error: unknown): Refusal {
  if (error instanceof ImportError) return { code: error.code, reason: error.message };
  if (error instanceof TrackError) return { code: "IMPOSSIBLE_TRACK", reason: error.message };
  throw error;
}
