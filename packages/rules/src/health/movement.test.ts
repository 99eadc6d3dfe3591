import { expect, test } from "vitest";
import { movementByDay } from "./movement";

const day = "2027-03-01";
const RUN_OF_5000_STEPS = {
  day,
  sport: "run",
  distanceM: 5000,
  movingS: 1500,
  avgCadence: 200,
  calories: 400,
} as const;

function movementWith(counts: number[], activities: (typeof RUN_OF_5000_STEPS)[] = []) {
  const stepCounts = counts.map((steps) => ({ day, steps }));
  return movementByDay({ stepCounts, activities, weightKg: 80 }, { from: day, to: day })[0];
}

test("of the phone's count and the health store's the larger stands", () => {
  expect(movementWith([2000, 2500])?.steps).toBe(2500);
});

test("10,000 steps at 80 kg burn 300 kcal", () => {
  expect(movementWith([10_000])?.activeKcal).toBe(300);
});

test("the steps of a run burn no calories a second time", () => {
  expect(movementWith([10_000], [RUN_OF_5000_STEPS])?.activeKcal).toBe(400 + 150);
});
