import { expect, test } from "vitest";
import { analyseTrack } from "../recording/analyser";
import { trackFrom } from "../testing/tracks";
import { lapsOf } from "./laps";

test("a lap mark divides the activity in two", () => {
  const track = trackFrom().east(400, 4).event("lap").east(200, 2).build();

  expect(lapsOf(analyseTrack(track, "run").path, track.events)).toEqual([
    { distanceM: expect.closeTo(400, 0), movingS: 100 },
    { distanceM: expect.closeTo(200, 0), movingS: 100 },
  ]);
});
