import { expect, test } from "vitest";
import { activityXp, levelOf, tierOf } from "./xp";

test("XP is ten a kilometre and two a capture", () => {
  expect(activityXp(5210, 31)).toEqual({ distance: 52, cells: 62, total: 114 });
});

test.each([
  [99, 0, 0],
  [100, 1, 0],
  [9_999, 9, 0],
  [10_000, 10, 1],
])("%i XP is level %i and tier %i", (xp, level, tier) => {
  expect([levelOf(xp), tierOf(xp)]).toEqual([level, tier]);
});
