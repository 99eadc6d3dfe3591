import { expect, test } from "vitest";
import { moveBy } from "../geo";
import { analyseTrack } from "../recording/analyser";
import { HOME, START_MS, trackFrom } from "../testing/tracks";
import {
  clipPoints,
  liveLinesOf,
  livePointsAfter,
  liveTotalsOf,
  thinPoints,
  type LivePoint,
} from "./liveTrack";

function pointAt(eastM: number, seconds: number, isJoined = true): LivePoint {
  return { ...moveBy(HOME, eastM, 0), t: START_MS + seconds * 1000, isJoined };
}

test("which points are sent does not depend on when the recording began", () => {
  const timesSent = (startAtMs: number) => {
    const { path } = analyseTrack(trackFrom(HOME, startAtMs).east(100).build(), "run");
    return livePointsAfter(path, 0).map(({ t }) => t - START_MS);
  };

  expect(timesSent(START_MS + 1000).slice(0, 3)).toEqual([1000, 5000, 10_000]);
  expect(timesSent(START_MS + 3000).slice(0, 3)).toEqual([3000, 5000, 10_000]);
});

test("a pause between two kept points still breaks the line", () => {
  const kept = thinPoints([pointAt(0, 0), pointAt(5, 2, false), pointAt(15, 5)], 0);

  expect(kept).toEqual([pointAt(0, 0), pointAt(15, 5, false)]);
});

test("no line crosses a private zone", () => {
  const points = [-900, -800, 0, 800, 900].map((eastM, index) => pointAt(eastM, index * 5));

  const clipped = clipPoints(points, [{ ...HOME, radiusM: 400 }], { followsPublicPoint: false });

  expect(liveLinesOf(clipped).map((line) => line.length)).toEqual([2, 2]);
});

test("the totals leave out gaps and standing still", () => {
  const totals = liveTotalsOf([
    pointAt(0, 0),
    pointAt(15, 5),
    pointAt(20, 125),
    pointAt(900, 400, false),
  ]);

  expect(totals).toEqual({ distanceM: expect.closeTo(20), movingS: 5 });
});
