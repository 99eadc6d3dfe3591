import { expect, test } from "vitest";
import { analyseTrack } from "../recording/analyser";
import { HOME, trackFrom } from "../testing/tracks";
import { clippedTrackOf } from "./clippedTrack";

test("two homes in one zone with the same route outside it look identical", () => {
  const zones = [{ ...HOME, radiusM: 400 }];
  const fromFirstHome = trackFrom().east(2000).build();
  const fixes = fromFirstHome.fixes.slice(80);
  const fromSecondHome = { ...fromFirstHome, startAtMs: fixes[0]!.atMs, fixes };

  const [first, second] = [fromFirstHome, fromSecondHome].map((track) =>
    clippedTrackOf(analyseTrack(track, "run"), "run", zones),
  );

  expect(first).toEqual(second);
  expect(first!.distanceM).toBeCloseTo(1550, -1);
});
