import fc from "fast-check";
import { expect, test } from "vitest";
import { boundsAround, distanceM, moveBy } from "../geo";
import { HOME } from "../testing/tracks";
import { CellMeter } from "./cellMeter";
import { cellAt, cellBounds, keysIn, KEYS_PER_ROW } from "./grid";
import { outlinesOf } from "./outlines";

test.each([0, -23.5, 38.7, 60, 70])("cells are about 150 m wide at latitude %d", (lat) => {
  const { west, east } = cellBounds(cellAt({ lat, lon: 10 }));

  expect(Math.abs(distanceM({ lat, lon: west }, { lat, lon: east }) - 150)).toBeLessThan(3);
});

test("a view across the antimeridian holds cells on both sides", () => {
  const keys = keysIn(boundsAround({ lat: -16.8, lon: 180 }, 500));
  const isInView = (lon) => keys.includes(cellAt({ lat: -16.8, lon }));

  expect([179.999, -179.999, 0].map(isInView)).toEqual([true, true, false]);
});

test("a step's metres are shared out in full, anywhere on the map", () => {
  const offsetM = fc.integer({ min: -200, max: 200 });
  const anyLongitude = fc.constantFrom(-180, -9.14, 0, 179.9995);
  const losesNothing = fc.property(
    fc.double({ min: -80, max: 80, noNaN: true }),
    anyLongitude,
    offsetM,
    offsetM,
    (lat, lon, eastM, northM) => {
      const meter = new CellMeter();
      meter.addStep({ lat, lon }, moveBy({ lat, lon }, eastM, northM), 250);

      expect([...meter.read().values()].reduce((sum, metres) => sum + metres)).toBeCloseTo(
        250,
        -0.8,
      );
    },
  );

  fc.assert(losesNothing, { seed: 1, numRuns: 500 });
});

const cellsOf = (rows) =>
  rows.flatMap((row, y) =>
    [...row].flatMap((mark, x) => (mark === "#" ? [cellAt(HOME) - y * KEYS_PER_ROW + x] : [])),
  );
const cornersOf = (rows) =>
  outlinesOf(cellsOf(rows)).map(({ ring, holes }) => [ring, ...holes].map(({ length }) => length));

test("a loop of cells is one shape with a hole", () => {
  expect(cornersOf(["###", "#.#", "###"])).toEqual([[4, 4]]);
});

test("a hole that touches the outside at a corner stays a hole", () => {
  expect(cornersOf(["##.", "#.#", "###"])).toEqual([[6, 4]]);
});

test("cells that meet only at a corner are separate shapes", () => {
  expect(cornersOf(["#.", ".#"])).toEqual([[4], [4]]);
});
