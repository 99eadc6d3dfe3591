import { ImportError } from "@stomp/rules/imports/importError";
import { sportNamed } from "@stomp/rules/imports/sportNames";
import { pausesBetween, type Sample, type Workout } from "@stomp/rules/imports/workout";
import { sumOf } from "@stomp/rules/lists";
import type { TrackEvent } from "@stomp/rules/recording/track";
import { blankSample, hasTime, routeOf, type FileContent } from "./fileContent";
import { readPointValue } from "./pointValues";
import { attribute } from "./scanXml";
import {
  childOf,
  childrenOf,
  optionalNumber,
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

const readSport = attribute("Sport");
const readStartTime = attribute("StartTime");

export function readTcxContent(text: string): FileContent {
  const root = parseXml(text, { names: ["Trackpoint"], start: blankSample, read: readPointValue });
  const activities = childrenOf(root, "Activities").flatMap(activitiesIn);
  if (activities.length > 0) return { workouts: activities.map(readActivity) };

  const course = childOf(childOf(root, "Courses"), "Course");
  if (course) return routeOf(textOf(course, "Name"), readTracks(course).flat());
  throw new ImportError("NOT_A_RECORDING", "The file holds no recorded activity.");
}

function activitiesIn(parent: XmlElement): XmlElement[] {
  return parent.children.flatMap((child) => {
    if (child.name === "Activity") return [child];
    return MULTISPORT_WRAPPERS.includes(child.name) ? activitiesIn(child) : [];
  });
}

function readActivity(activity: XmlElement): Workout {
  const laps = childrenOf(activity, "Lap").map((lap) => ({
    startAtMs: parseTimeMs(readStartTime(lap.attributes)),
    durationS: optionalNumber(textOf(lap, "TotalTimeSeconds")) ?? 0,
    distanceM: optionalNumber(textOf(lap, "DistanceMeters")) ?? 0,
    tracks: readTracks(lap).map((samples) => samples.filter(hasTime)),
  }));
  const samples = laps.flatMap(({ tracks }) => tracks.flat());
  const lastLap = laps.at(-1);
  return {
    title: textOf(activity, "Notes"),
    sport: sportNamed(readSport(activity.attributes)),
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
  return childrenOf(parent, "Track").map(({ samples }) => samples.filter(holdsMoreThanTime));
}

function holdsMoreThanTime({ lat, measuredM, heartRateBpm, cadenceRpm }: Sample): boolean {
  return (lat ?? measuredM ?? heartRateBpm ?? cadenceRpm) !== undefined;
}
