import type { Refusal } from "@stomp/contract/imports/schemas";
import type { FileRoute } from "@stomp/files/fileContent";
import { readActivityFile } from "@stomp/files/readActivityFile";
import { isGpsSport, type Sport } from "@stomp/rules/activities/sport";
import { ImportError } from "@stomp/rules/imports/importError";
import { prepareWorkout } from "@stomp/rules/imports/prepareWorkout";
import type { Workout } from "@stomp/rules/imports/workout";
import { checkTrack, TrackError } from "@stomp/rules/recording/track";
import { encodeTrack } from "@stomp/rules/recording/trackFormat";

/** What an archive's index says about one of its files. */
export type Listing = Pick<Workout, "title" | "sport">;
export type FileToParse = { bytes: Uint8Array; listing?: Listing };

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
export function parseFile({ bytes, listing }: FileToParse): ParsedFile {
  try {
    const content = readActivityFile(bytes);
    if ("route" in content) return { activities: [], refusals: [NO_TIMES], route: content.route };
    const { workouts } = content;
    return parseWorkouts(
      listing && workouts.length === 1 ? [asListed(workouts[0]!, listing)] : workouts,
    );
  } catch (error) {
    return refusedFile(error);
  }
}

export function parseWorkouts(workouts: Workout[]): ParsedFile {
  const parsed: ParsedFile = { activities: [], refusals: [] };
  for (const workout of workouts) {
    try {
      const { title, utcOffsetS } = workout;
      const { sport, track } = prepareWorkout(workout);
      checkTrack(track);
      parsed.activities.push({ title, sport, utcOffsetS, trackBytes: encodeTrack(track) });
    } catch (error) {
      parsed.refusals.push(refusalOf(error));
    }
  }
  return parsed;
}

export function refusedFile(error: unknown): ParsedFile {
  return { activities: [], refusals: [refusalOf(error)] };
}

/** Throws again whatever is not the file's fault. */
export function refusalOf(error: unknown): Refusal {
  if (error instanceof ImportError) return { code: error.code, reason: error.message };
  if (error instanceof TrackError) return { code: "IMPOSSIBLE_TRACK", reason: error.message };
  throw error;
}

/** The index has the athlete's corrections, but it calls a treadmill run a run. */
function asListed(workout: Workout, listing: Listing): Workout {
  const knowsBetter = workout.sport !== null && !isGpsSport(workout.sport);
  const sport = knowsBetter ? workout.sport : (listing.sport ?? workout.sport);
  return { ...workout, sport, title: listing.title ?? workout.title };
}
