import { expect, test } from "vitest";
import { isQuietAt } from "./quietHours";

test.each([
  { from: 22, until: 7, at: 22, isQuiet: true },
  { from: 22, until: 7, at: 3, isQuiet: true },
  { from: 22, until: 7, at: 7, isQuiet: false },
  { from: 13, until: 15, at: 14, isQuiet: true },
  { from: 13, until: 15, at: 23, isQuiet: false },
  { from: 9, until: 9, at: 4, isQuiet: true },
])("from $from until $until, being quiet at $at is $isQuiet", ({ from, until, at, isQuiet }) => {
  const hours = { isOn: true, fromMinute: from * 60, untilMinute: until * 60 };

  expect(isQuietAt(hours, at * 60)).toBe(isQuiet);
});

test("quiet hours that are switched off silence nothing", () => {
  expect(isQuietAt({ isOn: false, fromMinute: 0, untilMinute: 600 }, 300)).toBe(false);
});
