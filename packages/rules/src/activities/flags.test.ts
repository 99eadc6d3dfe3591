import { expect, test } from "vitest";
import { analyseTrack } from "../recording/analyser";
import type { Track } from "../recording/track";
import { trackFrom } from "../testing/tracks";
import { flagsOf } from "./flags";
import type { Sport } from "./sport";

const flagsFor = (track: Track, sport: Sport = "run") => flagsOf(analyseTrack(track, sport), sport);

test("5 km in 15:00 is not flagged", () => {
  expect(
    flagsFor(
      trackFrom()
        .east(5000, 5000 / 900)
        .build(),
    ),
  ).toEqual([]);
});

test.each([
  [6.9, []],
  [7.1, ["vehicleSpeed"]],
])("one kilometre at %d m/s inside a slow run gives the flags %j", (speedMps, flags) => {
  const track = trackFrom().east(2000).east(1100, speedMps).east(2000).build();

  expect(flagsFor(track)).toEqual(flags);
});

test("a ride at 12 m/s is not flagged", () => {
  expect(flagsFor(trackFrom().east(3000, 12).build(), "cycle")).toEqual([]);
});

test("one mocked fix flags an activity", () => {
  const track = trackFrom().east(500).build();
  track.fixes[100]!.mocked = true;

  expect(flagsFor(track)).toEqual(["mockedLocation"]);
});
