import { readGpx } from "@stomp/files/readGpx";
import type { Sport } from "@stomp/rules/activities/sport";
import { inferSport } from "@stomp/rules/imports/inferSport";
import { TrackError } from "@stomp/rules/recording/track";
import { encodeTrack } from "@stomp/rules/recording/trackFormat";

export type ParsedFile = {
  title: string | null;
  sport: Sport;
  startAtMs: number;
  endAtMs: number;
  trackBytes: Uint8Array;
};

/** Runs in a worker thread. An error's class does not cross threads, so a refusal is returned. */
export function parseFile(bytes: Uint8Array): ParsedFile | { refusal: string } {
  try {
    const { title, sport, track } = readGpx(new TextDecoder().decode(bytes));
    const { startAtMs, endAtMs } = track;
    return {
      title,
      sport: sport ?? inferSport(track),
      startAtMs,
      endAtMs,
      trackBytes: encodeTrack(track),
    };
  } catch (error) {
    if (error instanceof TrackError) return { refusal: error.message };
    throw error;
  }
}
