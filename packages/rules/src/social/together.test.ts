import { expect, test } from "vitest";
import { moveBy } from "../geo";
import { hasPosition } from "../recording/track";
import { HOME, START_MS, trackFrom } from "../testing/tracks";
import { MINUTE_MS } from "../time";
import { MAX_TRACK_SAMPLES, samplesOf, wereTogether } from "./together";

const linesIn = (track: ReturnType<typeof trackFrom>) => [track.build().fixes.filter(hasPosition)];
const samples = samplesOf(linesIn(trackFrom().east(5000)));

test("runners on two sides of a street were together", () => {
  expect(wereTogether(samples, linesIn(trackFrom(moveBy(HOME, 0, 20)).east(5000)))).toBe(true);
});

test("the same route two minutes later is not together", () => {
  expect(wereTogether(samples, linesIn(trackFrom(HOME, START_MS + 2 * MINUTE_MS).east(5000)))).toBe(
    false,
  );
});

test("passing each other is not together", () => {
  expect(wereTogether(samples, linesIn(trackFrom(moveBy(HOME, 5000, 0)).east(-5000)))).toBe(false);
});

test("a friend who stops after the first two kilometres was together", () => {
  expect(wereTogether(samples, linesIn(trackFrom().east(2000)))).toBe(true);
});

test("four minutes side by side are too few", () => {
  expect(wereTogether(samples, linesIn(trackFrom().east(600)))).toBe(false);
});

test("a marathon gives no more samples than the server takes", () => {
  expect(samplesOf(linesIn(trackFrom().east(42_195))).length).toBeLessThanOrEqual(
    MAX_TRACK_SAMPLES,
  );
});
