import { expect, test } from "vitest";
import { addDays } from "../time";
import { earliestGoalDay, expectedGoalDay, goalFraction, goalProblem } from "./weightGoal";
import { weeklyRateKg, weightTrend } from "./weightTrend";

const TODAY = "2027-03-01";

function dailyUntilToday(kilograms: number[]) {
  return kilograms.map((kg, index) => ({ day: addDays(TODAY, index + 1 - kilograms.length), kg }));
}

test("one morning that is 2 kg heavier moves the trend by about 0.3 kg", () => {
  const trend = weightTrend(dailyUntilToday([...Array(20).fill(80), 82]));

  expect(trend.at(-1)?.trendKg).toBeCloseTo(80.3, 1);
});

test("after months without weighing the trend starts from the new reading", () => {
  const trend = weightTrend([
    { day: TODAY, kg: 74 },
    { day: "2026-10-01", kg: 80 },
  ]);

  expect(trend.at(-1)?.trendKg).toBeCloseTo(74);
});

test("two readings of one day count as their mean", () => {
  const trend = weightTrend([
    { day: TODAY, kg: 80 },
    { day: TODAY, kg: 81 },
  ]);

  expect(trend).toEqual([{ day: TODAY, kg: 80.5, trendKg: 80.5 }]);
});

test("100 g a day is a rate of 0.7 kg a week", () => {
  const readings = dailyUntilToday(Array.from({ length: 14 }, (_, index) => 80 - index / 10));

  expect(weeklyRateKg(weightTrend(readings), TODAY)).toBeCloseTo(-0.7);
});

test("three days are too few for a rate", () => {
  expect(weeklyRateKg(weightTrend(dailyUntilToday([80, 79, 78])), TODAY)).toBeNull();
});

test.each([
  [28, null],
  [27, "tooFast"],
])("losing 4 of 100 kg in %i days has the problem %s", (dayCount, problem) => {
  const goal = { startKg: 100, targetKg: 96, targetDay: addDays(TODAY, dayCount) };

  expect(goalProblem(goal, 180, TODAY)).toBe(problem);
});

test.each([
  [74, null],
  [73.9, "underweight"],
])("a target of %d kg at 2 m has the problem %s", (targetKg, problem) => {
  expect(goalProblem({ startKg: 80, targetKg, targetDay: "2028-01-01" }, 200, TODAY)).toBe(problem);
});

test("gaining is limited to 1% a week too", () => {
  expect(earliestGoalDay({ startKg: 60, targetKg: 61.2 }, TODAY)).toBe("2027-03-15");
});

test("2 kg at half a kilogram a week are expected in four weeks", () => {
  expect(expectedGoalDay(-2, -0.5, TODAY)).toBe("2027-03-29");
});

test.each([0.3, 0])("a rate of %d kg a week gives a loss no expected date", (rate) => {
  expect(expectedGoalDay(-2, rate, TODAY)).toBeNull();
});

test("a goal that was passed stays reached", () => {
  expect(goalFraction({ startKg: 80, targetKg: 75, targetDay: TODAY }, 74)).toBe(1);
});
