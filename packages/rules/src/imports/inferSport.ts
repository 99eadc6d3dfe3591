import { fastestKilometreMps } from "../activities/flags";
import type { Sport } from "../activities/sport";
import { analyseTrack } from "../recording/analyser";
import type { Track } from "../recording/track";

const RIDE_KILOMETRE_MPS = 6;
const RUN_AVERAGE_MPS = 1.7;

export function inferSport(track: Track): Sport {
  const { path, distanceM, movingS } = analyseTrack(track, "cycle");
  if (fastestKilometreMps(path) > RIDE_KILOMETRE_MPS) return "cycle";
  return distanceM / movingS >= RUN_AVERAGE_MPS ? "run" : "walk";
}
