import type { Sport } from "@stomp/rules/activities/sport";
import { ImportError } from "@stomp/rules/imports/importError";
import { sportNamed } from "@stomp/rules/imports/sportNames";
import {
  pausesBetween,
  plainTrackOf,
  type Sample,
  type Workout,
} from "@stomp/rules/imports/workout";
import { sumOf } from "@stomp/rules/lists";
import type { Track } from "@stomp/rules/recording/track";
import { HOUR_MS } from "@stomp/rules/time";
import { blankSample, hasTime, routeOf, type FileContent } from "./fileContent";
import { readPointValue } from "./pointValues";
import { attribute } from "./scanXml";
import {
  childOf,
  childrenOf,
  optionalNumber,
  parseNumber,
  parseXml,
  textOf,
  type XmlElement,
} from "./xml";

/** Older Strava exports give the sport as a number. */
const STRAVA_SPORTS = new Map<string | null, Sport>([
  ["1", "cycle"],
  ["4", "hike"],
  ["9", "run"],
  ["10", "walk"],
]);
/** Handhelds keep many outings in one file, and some apps begin a track at every pause. */
const NEW_OUTING_AFTER_MS = 3 * HOUR_MS;

const readLat = attribute("lat");
const readLon = attribute("lon");

type GpxTrack = {
  title: string | null;
  sport: Sport | null;
  statedM: number;
  segments: Sample[][];
};

/** The first recording in a GPX file, as it was recorded. */
export function readGpx(text: string): { track: Track } {
  const content = readGpxContent(text);
  if ("route" in content) throw new ImportError("NO_TIMES", "The track has no times.");
  return { track: plainTrackOf(content.workouts[0]!) };
}

export function readGpxContent(text: string): FileContent {
  const gpx = parseXml(text, {
    names: ["trkpt", "rtept"],
    start: startPoint,
    read: readPointValue,
  });
  const tracks = childrenOf(gpx, "trk").map(readTrack);
  const timed = tracks.map(withTimedPoints).filter(({ segments }) => segments.length > 0);
  if (timed.length > 0) return { workouts: groupIntoOutings(timed).map(workoutOf) };

  // Where a planner writes both, its route has only the stops and its track the whole way.
  const planned = childOf(gpx, "rte");
  const stops = planned?.samples ?? [];
  const line = tracks.flatMap(({ segments }) => segments.flat());
  const title = textOf(planned, "name") ?? tracks[0]?.title ?? null;
  return routeOf(title, line.length > stops.length ? line : stops);
}

function readTrack(track: XmlElement): GpxTrack {
  const type = textOf(track, "type");
  const statistics = childOf(childOf(track, "extensions"), "TrackStatsExtension");
  return {
    title: textOf(track, "name"),
    sport: STRAVA_SPORTS.get(type) ?? sportNamed(type),
    statedM: optionalNumber(textOf(statistics, "Distance")) ?? 0,
    segments: childrenOf(track, "trkseg").map((segment) => segment.samples),
  };
}

function withTimedPoints(track: GpxTrack): GpxTrack {
  const segments = track.segments
    .map((samples) => samples.filter(hasTime))
    .filter((samples) => samples.length > 0)
    .sort((a, b) => a[0]!.atMs - b[0]!.atMs);
  return { ...track, segments };
}

function groupIntoOutings(tracks: GpxTrack[]): GpxTrack[][] {
  const startMsOf = ({ segments }: GpxTrack) => segments[0]![0]!.atMs;
  const endMsOf = ({ segments }: GpxTrack) => segments.at(-1)!.at(-1)!.atMs;
  const outings: GpxTrack[][] = [];
  for (const track of tracks.sort((a, b) => startMsOf(a) - startMsOf(b))) {
    const outing = outings.at(-1) ?? [];
    const last = outing.at(-1);
    const goesOn =
      last?.sport === track.sport && startMsOf(track) - endMsOf(last) < NEW_OUTING_AFTER_MS;
    if (goesOn) outing.push(track);
    else outings.push([track]);
  }
  return outings;
}

function workoutOf(tracks: GpxTrack[]): Workout {
  const { title, sport } = tracks[0]!;
  const segments = tracks.flatMap((track) => track.segments);
  return {
    title,
    sport,
    samples: segments.flat(),
    events: pausesBetween(segments),
    statedDistanceM: sumOf(tracks, (track) => track.statedM),
  };
}

function startPoint(attributes: string): Sample {
  const sample = blankSample();
  const [lat, lon] = [readLat(attributes), readLon(attributes)];
  // Indoor exports have points with a heart rate and no place.
  if (lat || lon) {
    sample.lat = parseNumber(lat);
    sample.lon = parseNumber(lon);
  }
  return sample;
}
