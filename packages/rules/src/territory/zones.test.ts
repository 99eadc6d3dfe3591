import fc from "fast-check";
import { expect, test } from "vitest";
import { moveBy } from "../geo";
import { seededRandom } from "../seededRandom";
import { HOME, trackFrom } from "../testing/tracks";
import { clipLines, isPrivatePosition, missingZones } from "./zones";

test("a start is private wherever it is and however its zone was moved", () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const hidesStart = fc.property(degrees(80), degrees(180), fc.integer(), (lat, lon, seed) =>
    isPrivatePosition({ lat, lon }, missingZones([{ lat, lon }], [], seededRandom(seed))),
  );

  fc.assert(hidesStart, { seed: 1, numRuns: 1000 });
});

test("a loop that ends where it began needs one zone", () => {
  expect(missingZones([HOME, HOME], [], seededRandom(1))).toHaveLength(1);
});

test("a track through a zone is clipped into two parts outside it", () => {
  const zones = [{ ...moveBy(HOME, 1000, 0), radiusM: 400 }];

  const parts = clipLines([trackFrom().east(2000).build().fixes], zones);

  expect(parts).toHaveLength(2);
  expect(parts.flat().filter((point) => isPrivatePosition(point, zones))).toEqual([]);
});
