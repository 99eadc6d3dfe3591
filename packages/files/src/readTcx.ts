import { ImportError } from "@stomp/rules/imports/importError";
import { sportNamed } from "@stomp/rules/imports/sportNames";
import { pausesBetween, type Sample, type Workout } from "@stomp/rules/imports/workout";
import { sumOf } from "@stomp/rules/lists";
import type { TrackEvent } from "@stomp/rules/recording/track";
import { blankSample, hasTime, routeOf, type FileContent } from "./fileContent";
import {
  childOf,
  childrenOf,
  localName,
  numberOf,
  parseNumber,
  parseTimeMs,
  parseXml,
  textOf,
  type XmlElement,
} from "./xml";

/** Watches that save memory still write a point more often than this while their timer runs. */
const STOPPED_AFTER_MS = 20_000;
/** What a watch adds to its count between the last point before a stop and the first after it. */
const MAX_STOPPED_DISTANCE_M = 10;
const MULTISPORT_WRAPPERS = ["MultiSportSession", "FirstSport", "NextSport"];

export function readTcxContent(text: string): FileContent {
  const root = parseXml(text, { root: "TrainingCenterDatabase", point: "Trackpoint" });
  const activities = childrenOf(root, "Activities").flatMap(activitiesIn);
  if (activities.length > 0) return { workouts: activities.map(readActivity) };

  const course = childOf(childOf(root, "Courses"), "Course");
  if (course) return routeOf(textOf(childOf(course, "Name")) ?? null, readTracks(course).flat());
  throw new ImportError("NOT_A_RECORDING", "The file holds no recorded activity.");
}

function activitiesIn(parent: XmlElement): XmlElement[] {
  return childrenOf(parent).flatMap((child) => {
    const name = localName(child);
    if (name === "Activity") return [child];
    return MULTISPORT_WRAPPERS.includes(name) ? activitiesIn(child) : [];
  });
}

function readActivity(activity: XmlElement): Workout {
  const laps = childrenOf(activity, "Lap").map((lap) => ({
    startAtMs: parseTimeMs(lap.attributes.StartTime),
    durationS: numberOf(childOf(lap, "TotalTimeSeconds")) ?? 0,
    distanceM: numberOf(childOf(lap, "DistanceMeters")) ?? 0,
    tracks: readTracks(lap).map((samples) => samples.filter(hasTime)),
  }));
  const samples = laps.flatMap(({ tracks }) => tracks.flat());
  const lastLap = laps.at(-1);
  return {
    title: textOf(childOf(activity, "Notes")) ?? null,
    sport: sportNamed(activity.attributes.Sport),
    samples,
    events: [
      ...laps.flatMap(({ tracks }) => pausesBetween(tracks)),
      ...unmarkedPauses(samples),
      ...laps.slice(1).map(({ startAtMs }): TrackEvent => ({ kind: "lap", atMs: startAtMs })),
    ],
    startAtMs: laps[0]?.startAtMs || undefined,
    endAtMs: (lastLap && lastLap.startAtMs + Math.round(lastLap.durationS * 1000)) || undefined,
    statedDistanceM: sumOf(laps, (lap) => lap.distanceM),
  };
}

/**
 * The format marks a pause by starting a new track, but most exporters don't. There it shows as a
 * silence over which the device counted no distance.
 */
function unmarkedPauses(samples: Sample[]): TrackEvent[] {
  const counted = samples.filter(({ measuredM }) => measuredM);
  return counted.flatMap((after, index) => {
    const before = counted[index - 1];
    const wasStopped =
      before &&
      after.atMs - before.atMs > STOPPED_AFTER_MS &&
      Math.abs(after.measuredM! - before.measuredM!) < MAX_STOPPED_DISTANCE_M;
    return wasStopped ? pausesBetween([[before], [after]]) : [];
  });
}

function readTracks(parent: XmlElement): Sample[][] {
  return childrenOf(parent, "Track").map((track) =>
    childrenOf(track, "Trackpoint")
      .filter(holdsMoreThanTime)
      .map((point) => readValues(point, blankSample())),
  );
}

function holdsMoreThanTime(point: XmlElement): boolean {
  return point.children.some((child) => typeof child !== "string" && localName(child) !== "Time");
}

function readValues(parent: XmlElement, sample: Sample): Sample {
  for (const element of parent.children) {
    if (typeof element === "string") continue;
    switch (localName(element)) {
      case "Time":
        sample.atMs = parseTimeMs(textOf(element));
        break;
      case "LatitudeDegrees":
        sample.lat = parseNumber(textOf(element));
        break;
      case "LongitudeDegrees":
        sample.lon = parseNumber(textOf(element));
        break;
      case "AltitudeMeters":
        sample.altitudeM = numberOf(element);
        break;
      case "DistanceMeters":
        sample.measuredM = numberOf(element);
        break;
      case "HeartRateBpm":
        sample.heartRateBpm = numberOf(childOf(element, "Value")) || undefined;
        break;
      case "Cadence":
      case "RunCadence":
        sample.cadenceRpm = numberOf(element);
        break;
      case "Speed":
        sample.speedMps = numberOf(element);
        break;
      case "Position":
      case "Extensions":
      case "TPX":
        readValues(element, sample);
    }
  }
  return sample;
}
