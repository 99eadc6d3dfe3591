import { expect, test } from "vitest";
import { DAY_MS } from "../time";
import { placed, teamScore, winsPrize } from "./scores";
import { isAdult, isCrashDiet, weightLossScore } from "./weightLoss";

const scored = (...scores: number[]) => scores.map((score) => ({ score }));

function buildChange(overrides = {}) {
  return { startKg: 100, latestKg: 94, elapsedMs: 28 * DAY_MS, heightCm: 180, ...overrides };
}

test("a team sums its best members", () => {
  expect(teamScore(scored(20, 50, 30, 40), 3)).toBe(120);
});

test("ties share a place", () => {
  expect(placed(scored(5, 9, 9, 1)).map(({ place }) => place)).toEqual([1, 1, 3, 4]);
});

test("first place without a score wins nothing", () => {
  expect(winsPrize({ place: 1, score: 0 }, 3)).toBe(false);
});

test("weight loss is capped at 1% a week", () => {
  expect(weightLossScore(buildChange())).toBe(4);
});

test("a loss under the cap scores in full", () => {
  expect(weightLossScore(buildChange({ latestKg: 97.5 }))).toBe(2.5);
});

test("weight loss is capped at a BMI of 18.5", () => {
  expect(weightLossScore(buildChange({ heightCm: 200, startKg: 75, latestKg: 73 }))).toBe(1.33);
});

test("gaining weight scores zero", () => {
  expect(weightLossScore(buildChange({ latestKg: 101 }))).toBe(0);
});

test("twice the cap is a crash diet", () => {
  expect(isCrashDiet(buildChange({ latestKg: 92 }))).toBe(true);
  expect(isCrashDiet(buildChange({ latestKg: 92.1 }))).toBe(false);
});

test("a day's swing is no crash diet", () => {
  expect(isCrashDiet(buildChange({ latestKg: 99, elapsedMs: DAY_MS }))).toBe(false);
});

test("an athlete is an adult from the eighteenth birthday", () => {
  expect(isAdult("2009-03-01", "2027-03-01")).toBe(true);
  expect(isAdult("2009-03-02", "2027-03-01")).toBe(false);
});
