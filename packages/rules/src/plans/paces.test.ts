import { expect, test } from "vitest";
import { predictedTimeS, vdotOf } from "./paces";

test.each([
  [5000, 19 * 60 + 56],
  [10_000, 41 * 60 + 20],
  [42_195, 3 * 3600 + 10 * 60 + 40],
])("a VDOT of 50 runs %i m in %i s", (distanceM, timeS) => {
  expect(predictedTimeS(50, distanceM)).toBe(timeS);
  expect(vdotOf({ distanceM, timeS })).toBeCloseTo(50, 1);
});
