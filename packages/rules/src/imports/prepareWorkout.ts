import { isGpsSport, isOnFoot, type Sport } from "../activities/sport";
import type { Fix, Track } from "../recording/track";
import { withDeviceDistance } from "./deviceDistance";
import { inferSport } from "./inferSport";
import { countSteps } from "./steps";
import { plainTrackOf, type Workout } from "./workout";

const INDOOR_SPORTS: (Sport | null)[] = ["treadmill", "indoorCycle", "strength"];

/** Turns a workout from anywhere into what the app itself would have recorded. */
export function prepareWorkout(workout: Workout): { sport: Sport; track: Track } {
  const isIndoors = INDOOR_SPORTS.includes(workout.sport);
  const statedM = workout.statedDistanceM ?? 0;
  const track = withDeviceDistance(plainTrackOf(workout), { statedM, isIndoors });
  const sport = workout.sport ?? inferSport(track);
  const steps = isOnFoot(sport) ? countSteps(track.fixes) : [];

  const fixes = track.fixes.map((fix, index): Fix => ({
    ...fix,
    steps: steps[index],
    // Indoors a position is a game's invention or the last one from outside.
    lat: isIndoors ? undefined : fix.lat,
    lon: isIndoors ? undefined : fix.lon,
  }));
  return { sport, track: { ...track, fixes, autoPause: isGpsSport(sport) } };
}
