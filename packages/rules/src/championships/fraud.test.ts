import { expect, test } from "vitest";
import type { Source, Sport } from "../activities/sport";
import { analyseTrack } from "../recording/analyser";
import type { Track } from "../recording/track";
import { trackFrom } from "../testing/tracks";
import { MINUTE_MS } from "../time";
import { duplicateFlags, reasonsOf, recordingFlags } from "./fraud";

function reasonsFor(track: Track, sport: Sport = "run", source: Source = "gps") {
  return reasonsOf(
    recordingFlags({ id: "a", sport, source, original: analyseTrack(track, sport) }),
  );
}

function hundredPointsWithPoor(poorCount: number) {
  const track = trackFrom().east(247.5).build();
  for (const fix of track.fixes.slice(30, 30 + poorCount)) fix.accuracyM = 50;
  return track;
}

function hourFrom(minute: number) {
  return { id: String(minute), startAtMs: minute * MINUTE_MS, endAtMs: (minute + 60) * MINUTE_MS };
}

test("21 excluded points of 100 flag a recording, and 20 don't", () => {
  expect(reasonsFor(hundredPointsWithPoor(21))).toEqual(["excludedPoints"]);
  expect(reasonsFor(hundredPointsWithPoor(20))).toEqual([]);
});

test("over 10 km on foot needs cadence", () => {
  expect(reasonsFor(trackFrom().east(10_100).build())).toEqual(["missingCadence"]);
  expect(reasonsFor(trackFrom().east(9900).build())).toEqual([]);
});

test("a ride needs no cadence", () => {
  expect(reasonsFor(trackFrom().east(12_000, 8).build(), "cycle")).toEqual([]);
});

test("steps delivered in one lump count as cadence", () => {
  const track = trackFrom().east(10_100).build();
  track.fixes.push({ atMs: track.endAtMs, steps: 11_000 });

  expect(reasonsFor(track)).toEqual([]);
});

test("a mocked location flags a recording", () => {
  const track = trackFrom().east(500).build();
  track.fixes[50]!.mocked = true;

  expect(reasonsFor(track)).toEqual(["mockedLocation"]);
});

test("an uploaded file flags a recording", () => {
  expect(reasonsFor(trackFrom().east(500).build(), "run", "file")).toEqual(["uploadedFile"]);
});

test("activities that overlap by over half are duplicates", () => {
  expect(reasonsOf(duplicateFlags([hourFrom(29), hourFrom(0)]))).toEqual(["duplicateImports"]);
  expect(duplicateFlags([hourFrom(30), hourFrom(0)])).toEqual([]);
});
