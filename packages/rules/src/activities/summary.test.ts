import { expect, test } from "vitest";
import { analyseTrack } from "../recording/analyser";
import { trackFrom } from "../testing/tracks";
import { measuresOf } from "./summary";

test("steps taken during an auto-pause do not raise the cadence", () => {
  const track = trackFrom().east(500).stand(100).east(500).build();
  const fixes = track.fixes.map((fix, second) => ({ ...fix, steps: 3 * second }));

  expect(measuresOf(analyseTrack({ ...track, fixes }, "run"), "run").avgCadence).toBe(180);
});
