import { expect, test } from "vitest";
import { isQuiet } from "./attention";

test("a client who shares nothing is never quiet", () => {
  expect(isQuiet([], [])).toBe(false);
});

test("logging in a category that is not shared breaks no silence", () => {
  expect(isQuiet(["food"], ["weight"])).toBe(true);
});

test("counted steps do not hide an empty diary", () => {
  expect(isQuiet(["food", "steps"], ["steps"])).toBe(true);
});

test("steps break a silence when they are all that is shared", () => {
  expect(isQuiet(["steps"], ["steps"])).toBe(false);
});
