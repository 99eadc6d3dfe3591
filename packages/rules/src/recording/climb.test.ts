import { expect, test } from "vitest";
import { Climb } from "./climb";

test("low hills count where the altitude is as steady as a barometer's", () => {
  const climb = new Climb();

  // Twenty hills of 4 m, each taking 200 fixes.
  for (let index = 0; index <= 4000; index++) climb.add(-2 * Math.cos((index * Math.PI) / 100));

  expect(climb.ascentM).toBeCloseTo(80, -1);
});
