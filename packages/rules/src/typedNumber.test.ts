import { expect, test } from "vitest";
import { parseTypedNumber } from "./typedNumber";

const BODY_WEIGHT_KG = { min: 25, max: 400 };

test.each(["93,5", "93.5", " 93.5 "])("%j is 93.5", (text) => {
  expect(parseTypedNumber(text, BODY_WEIGHT_KG)).toEqual({ value: 93.5 });
});

test.each([
  ["935", "outOfRange"],
  ["9,3,5", "notANumber"],
  ["9 3", "notANumber"],
  ["", "notANumber"],
])("%j is refused as %s", (text, problem) => {
  expect(parseTypedNumber(text, BODY_WEIGHT_KG)).toEqual({ problem });
});

test("1,500 is fifteen hundred where only that fits", () => {
  expect(parseTypedNumber("1,500", { min: 800, max: 6000 })).toEqual({ value: 1500 });
});

test("a space may set off the thousands", () => {
  expect(parseTypedNumber("1 500", { min: 0, max: 6000 })).toEqual({ value: 1500 });
});

test("1,500 is ambiguous where both readings fit", () => {
  expect(parseTypedNumber("1,500", { min: 0, max: 6000 })).toEqual({ problem: "ambiguous" });
});
