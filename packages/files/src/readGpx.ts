import type { Sport } from "@stomp/rules/activities/sport";
import { checkTrack, TrackError } from "@stomp/rules/recording/track";
import type { Fix, Track, TrackEvent } from "@stomp/rules/recording/track";
import {
  childrenOf,
  localName,
  numberOf,
  parseXml,
  textOf,
  timeMsOf,
  type XmlElement,
} from "./xml";

/** `sport` is null where the file does not say. */
export type FileRecording = { title: string | null; sport: Sport | null; track: Track };

const SPORT_WORDS: [RegExp, Sport][] = [
  [/run/i, "run"],
  [/walk/i, "walk"],
  [/hik/i, "hike"],
  [/cycl|bik|ride/i, "cycle"],
];

export function readGpx(text: string): FileRecording {
  if (!/<(\w+:)?gpx[\s>]/.test(text)) throw new TrackError("This is not a GPX file.");
  const [gpx] = childrenOf(parseXml(text), "gpx");
  if (!gpx || text.lastIndexOf(`</${gpx.tagName}`) < 0) {
    throw new TrackError("The file is damaged: it ends too early.");
  }

  const tracks = childrenOf(gpx, "trk");
  const points = tracks
    .flatMap((track) => childrenOf(track, "trkseg"))
    .map((segment) => childrenOf(segment, "trkpt").map(readPoint));
  const segments = points
    .map((fixes) => fixes.filter((fix) => !Number.isNaN(fix.atMs)))
    .filter((fixes) => fixes.length > 0);
  if (segments.length === 0 && points.some((fixes) => fixes.length > 0)) {
    throw new TrackError("The track has no times, so it is a route and not an activity.");
  }

  const track = joinSegments(segments);
  checkTrack(track);
  const stated = (name: string) => tracks[0] && textOf(childrenOf(tracks[0], name)[0]);
  const sport = SPORT_WORDS.find(([words]) => words.test(stated("type") ?? ""))?.[1];
  return { title: stated("name") ?? null, sport: sport ?? null, track };
}

/** The time between two segments is a pause. */
function joinSegments(segments: Fix[][]): Track {
  const fixes = segments.flat();
  const events = segments.slice(1).flatMap((segment, index): TrackEvent[] => [
    { kind: "pause", atMs: segments[index]!.at(-1)!.atMs },
    { kind: "resume", atMs: segment[0]!.atMs },
  ]);
  return {
    startAtMs: fixes[0]?.atMs ?? 0,
    endAtMs: fixes.at(-1)?.atMs ?? 0,
    autoPause: true,
    fixes,
    events,
  };
}

function readPoint(point: XmlElement): Fix {
  const fix = { atMs: NaN, lat: Number(point.attributes.lat), lon: Number(point.attributes.lon) };
  readValues(point, fix);
  return fix;
}

function readValues(parent: XmlElement, fix: Fix): void {
  for (const element of childrenOf(parent)) {
    switch (localName(element)) {
      case "time":
        fix.atMs = timeMsOf(element);
        break;
      case "ele":
        fix.altitudeM = numberOf(element);
        break;
      case "hr":
        fix.heartRateBpm = numberOf(element);
        break;
      case "speed":
        fix.speedMps = numberOf(element);
        break;
      case "hAcc":
      case "accuracy":
      case "accuracy_horizontal":
        fix.accuracyM = numberOf(element);
        break;
      case "extensions":
      case "TrackPointExtension":
        readValues(element, fix);
    }
  }
}
