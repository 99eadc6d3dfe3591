import { readFile } from "node:fs/promises";
import { readActivityFile } from "@stomp/files/readActivityFile";
import type { Sport } from "@stomp/rules/activities/sport";
import { plainTrackOf } from "@stomp/rules/imports/workout";
import { sumOf } from "@stomp/rules/lists";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { TrackError } from "@stomp/rules/recording/track";
import { roundFix } from "@stomp/rules/recording/trackFormat";

export type Replay = {
  distanceM: number;
  movingS: number;
  pausedS: number;
  ascentM: number;
  cellCount: number;
};

/** Feeds a file's fixes and pauses to the analyser as a phone would: without its stated distances. */
export async function replayFile(path: string, sport: Sport): Promise<Replay> {
  const content = readActivityFile(await readFile(path));
  if ("route" in content) throw new TrackError("The track has no times, so it cannot be replayed.");

  const legs = content.workouts.map(plainTrackOf).map((track) => {
    const fixes = track.fixes.map((fix) => roundFix({ ...fix, measuredM: undefined }));
    return analyseTrack({ ...track, fixes }, sport);
  });
  return {
    distanceM: Math.round(sumOf(legs, (leg) => leg.distanceM)),
    movingS: sumOf(legs, (leg) => leg.movingS),
    pausedS: sumOf(legs, (leg) => leg.pausedS),
    ascentM: Math.round(sumOf(legs, (leg) => leg.ascentM)),
    cellCount: new Set(legs.flatMap((leg) => [...leg.cellMetres.keys()])).size,
  };
}
