import { expect, test } from "vitest";
import { seededRandom } from "../seededRandom";
import { Climb } from "./climb";

const SEEDS = Array.from({ length: 50 }, (_, index) => index + 1);

test("low hills count where the altitude is as steady as a barometer's", () => {
  const climb = new Climb();

  // Twenty hills of 4 m, each taking 200 fixes.
  for (let index = 0; index <= 4000; index++) climb.add(-2 * Math.cos((index * Math.PI) / 100));

  expect(climb.ascentM).toBeCloseTo(80, -1);
});

/** An hour of fixes on an even slope, each up to 5 m off. */
function noisyAscentM(riseM: number, seed: number): number {
  const [climb, random] = [new Climb(), seededRandom(seed)];
  for (let second = 0; second <= 3600; second++)
    climb.add((riseM * second) / 3600 + (random() - 0.5) * 10);
  return climb.ascentM;
}

test("a flat loop with noise within 5 m climbs under 10 m", () => {
  const ascentsM = SEEDS.map((seed) => noisyAscentM(0, seed));

  expect(ascentsM.filter((ascentM) => ascentM >= 10)).toEqual([]);
});

test("a steady 500 m climb with that noise is right within 5%", () => {
  const ascentsM = SEEDS.map((seed) => noisyAscentM(500, seed));

  expect(ascentsM.filter((ascentM) => Math.abs(ascentM - 500) > 25)).toEqual([]);
});
