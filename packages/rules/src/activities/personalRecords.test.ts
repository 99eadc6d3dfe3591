import { expect, test } from "vitest";
import { analyseTrack } from "../recording/analyser";
import type { Track } from "../recording/track";
import { trackFrom } from "../testing/tracks";
import { buildRun } from "../testing/training";
import { bestEffortsOf } from "./bestEfforts";
import { personalRecordsOf } from "./personalRecords";
import type { Sport } from "./sport";

const effortsOf = (track: Track, sport: Sport = "run") =>
  bestEffortsOf(analyseTrack(track, sport).path, sport);
const fiveKilometres = (day: string, timeS: number) =>
  buildRun({ day, bestEfforts: [{ distanceM: 5000, timeS }] });

test("the best kilometre is the fastest stretch inside the activity", () => {
  const track = trackFrom().east(300, 2.5).east(1000, 4).east(200, 2.5).build();

  expect(effortsOf(track)).toEqual([{ distanceM: 1000, timeS: 250 }]);
});

test("a rest inside the stretch counts towards its time", () => {
  const track = trackFrom().east(600, 4).stand(100).east(600, 4).build();

  expect(effortsOf(track)).toEqual([{ distanceM: 1000, timeS: 350 }]);
});

test("rides have their own distances", () => {
  const efforts = effortsOf(trackFrom().east(12_000, 10).build(), "cycle");

  expect(efforts.map(({ distanceM }) => distanceM)).toEqual([5000, 10_000]);
});

test("a record's history holds only the efforts that improved on it", () => {
  const runs = [
    fiveKilometres("2027-03-03", 1450),
    fiveKilometres("2027-03-01", 1500),
    fiveKilometres("2027-03-02", 1600),
  ];

  expect(personalRecordsOf(runs)).toMatchObject([
    { best: { timeS: 1450 }, earlier: [{ timeS: 1500 }] },
  ]);
});

test("manual and flagged activities set no record", () => {
  const run = fiveKilometres("2027-03-01", 900);

  expect(
    personalRecordsOf([
      { ...run, source: "manual" },
      { ...run, status: "flagged" },
    ]),
  ).toEqual([]);
});
