import { expect, test } from "vitest";
import { daysOf, lastDays } from "../calendar";
import { addDays } from "../time";
import { fitnessByDay, trainingStatusOf } from "./fitness";

function after({ trainedDays = 42, trainingLoad = 100, restedDays = 0 }) {
  const training = lastDays(trainedDays, "2027-03-01");
  const loads = daysOf(training).map((day) => ({ day, trainingLoad }));
  return fitnessByDay(loads, { ...training, to: addDays(training.to, restedDays) }).at(-1)!;
}

test("100 a day for 42 days from zero is a fitness of 63.7", () => {
  expect(after({ trainedDays: 42 }).fitness).toBeCloseTo(63.7, 1);
});

test("100 a day for 7 days from zero is a fatigue of 66", () => {
  expect(after({ trainedDays: 7 }).fatigue).toBeCloseTo(66, 1);
});

test.each([
  ["a sudden hard week", { trainedDays: 7 }, "strained"],
  ["six weeks of moderate training", { trainingLoad: 50 }, "building"],
  ["half a year of the same training", { trainedDays: 180 }, "steady"],
  ["ten days off after a block", { restedDays: 10 }, "fresh"],
  ["no training", { trainingLoad: 0 }, "resting"],
])("the status after %s", (_, training, status) => {
  expect(trainingStatusOf(after(training))).toBe(status);
});
