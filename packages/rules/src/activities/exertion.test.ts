import { expect, test } from "vitest";
import { analyseTrack } from "../recording/analyser";
import type { Fix } from "../recording/track";
import { trackFrom } from "../testing/tracks";
import { NO_BODY_DATA, physiologyOn } from "./body";
import { exertionOf } from "./exertion";
import { heartRateSamplesOf, heartRateZonesOf } from "./heartRate";
import { profileOf } from "./profile";

const typical = physiologyOn("2027-03-01", null, null);

/** 9 km in an hour. */
function hourWith(readingsAt: (second: number) => Partial<Fix> = () => ({})) {
  const track = trackFrom().east(9000).build();
  return analyseTrack(
    { ...track, fixes: track.fixes.map((fix, second) => ({ ...fix, ...readingsAt(second) })) },
    "run",
  );
}

test.each([
  ["male", 100.4],
  ["female", 113.5],
] as const)("an hour at 150 beats is a %s load of %d", (sex, trainingLoad) => {
  const exertion = exertionOf(
    hourWith(() => ({ heartRateBpm: 150 })),
    { sport: "run" },
    { ...typical, sex },
  );

  expect(exertion).toMatchObject({ trainingLoad, loadBasis: "heartRate", avgHeartRateBpm: 150 });
});

test("perceived effort gives the load when the strap worked for a few minutes only", () => {
  const analysis = hourWith((second) => ({ heartRateBpm: second < 300 ? 100 : 0 }));

  expect(exertionOf(analysis, { sport: "run", effort: 6 }, typical).loadBasis).toBe("effort");
});

test("an effort of 6 loads about as much as 150 beats", () => {
  expect(exertionOf(hourWith(), { sport: "run", effort: 6 }, typical).trainingLoad).toBeCloseTo(
    100,
    -1,
  );
});

test("running costs a kilocalorie a kilogram and kilometre, on top of resting", () => {
  const { calories } = exertionOf(hourWith(), { sport: "run" }, { ...typical, weightKg: 80 });

  expect(calories).toBeCloseTo(80 * 9 + 84, -1);
});

test("the maximum heart rate at forty is 180", () => {
  const forty = { ...NO_BODY_DATA, birthYear: 1987 };

  expect(physiologyOn("2027-03-01", forty, null).maxHeartRateBpm).toBe(180);
});

test("a given maximum heart rate stands, whatever the age", () => {
  const measured = { ...NO_BODY_DATA, birthYear: 1987, maxHeartRateBpm: 195 };

  expect(physiologyOn("2027-03-01", measured, null).maxHeartRateBpm).toBe(195);
});

test("time is shared out among the heart-rate zones", () => {
  const { path } = hourWith((second) => ({ heartRateBpm: second <= 600 ? 120 : 165 }));

  const zones = heartRateZonesOf(heartRateSamplesOf(path), 200);

  expect(zones.map(({ durationS }) => durationS)).toEqual([0, 600, 0, 3000, 0]);
});

test("the profile turns a running step count into cadence", () => {
  const slices = profileOf(hourWith((second) => ({ steps: second * 3 })).path);

  expect(new Set(slices.map(({ cadence }) => cadence))).toEqual(new Set([180]));
});
