import { writeGpx } from "@stomp/files/writeGpx";
import type { Sport } from "@stomp/rules/activities/sport";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { linesOf } from "@stomp/rules/recording/path";
import type { Track } from "@stomp/rules/recording/track";

export function gpxOf(track: Track, sport: Sport = "run", title: string | null = null): string {
  return writeGpx({ title, sport, lines: linesOf(analyseTrack(track, sport).path) });
}

export function withoutTimes(gpx: string): string {
  return gpx.replace(/<time>.*?<\/time>/g, "");
}
