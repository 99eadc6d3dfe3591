import { expect, test } from "vitest";
import { analyseTrack, TrackAnalyser } from "./analyser";
import { strideTaughtBy, withCorrectedDistance } from "./treadmill";

function treadmillTrack({ stepsPerSecond = 3, events = [] } = {}) {
  const fixes = Array.from({ length: 601 }, (_, second) => ({
    atMs: second * 1000,
    steps: second * stepsPerSecond,
    measuredM: second * stepsPerSecond,
  }));
  return { startAtMs: 0, endAtMs: 600_000, autoPause: true, fixes, events };
}

test("a corrected distance replaces the estimate and keeps the steps", () => {
  const corrected = withCorrectedDistance(treadmillTrack(), 2000);

  expect(analyseTrack(corrected, "treadmill")).toMatchObject({
    distanceM: expect.closeTo(2000),
    steps: 1800,
  });
});

test("a distance can be entered where no steps were counted", () => {
  const corrected = withCorrectedDistance(treadmillTrack({ stepsPerSecond: 0 }), 2000);

  expect(analyseTrack(corrected, "treadmill").distanceM).toBeCloseTo(2000);
});

test("steps during a pause add no distance", () => {
  const events = [
    { kind: "pause", atMs: 100_000 },
    { kind: "resume", atMs: 200_000 },
  ];

  expect(analyseTrack(treadmillTrack({ events }), "treadmill").distanceM).toBe(1500);
});

test("live cadence and speed come from the latest steps", () => {
  const analyser = new TrackAnalyser({ sport: "treadmill", startAtMs: 0, autoPause: true });
  treadmillTrack().fixes.forEach((fix) => analyser.addFix(fix));

  analyser.addFix({ atMs: 620_000, steps: 1840, measuredM: 1840 });

  expect(analyser.tempoAt(620_000)).toEqual({ cadence: 120, speedMps: 2 });
});

test("a correction teaches the stride", () => {
  expect(strideTaughtBy(5500, 5000)).toBe(1.1);
});

test("a phone that missed most steps teaches nothing", () => {
  expect(strideTaughtBy(5000, 300)).toBeNull();
});
