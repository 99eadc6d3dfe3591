import fc from "fast-check";
import { expect, test } from "vitest";
import { boundsAround } from "../geo";
import {
  blockLevelFor,
  blockOfCell,
  blocksIn,
  MAX_CELLS_PER_VIEW,
  zOrderOf,
  zOrderRangeOf,
} from "./blocks";
import { cellAt } from "./grid";

const SEEDED = { seed: 1, numRuns: 100 };
const anyPosition = fc.record({
  lat: fc.integer({ min: -70_000, max: 70_000 }).map((value) => value / 1000),
  lon: fc.integer({ min: -180_000, max: 179_999 }).map((value) => value / 1000),
});

test("a cell lies within its block's stretch of the curve at every level", () => {
  fc.assert(
    fc.property(anyPosition, fc.integer({ min: 0, max: 16 }), (position, level) => {
      const key = cellAt(position);
      const { first, last } = zOrderRangeOf(blockOfCell(key, level), level);

      expect(zOrderOf(key)).toBeGreaterThanOrEqual(first);
      expect(zOrderOf(key)).toBeLessThanOrEqual(last);
    }),
    SEEDED,
  );
});

test("any view has few enough blocks, and they cover its middle", () => {
  fc.assert(
    fc.property(anyPosition, fc.integer({ min: 500, max: 1_500_000 }), (centre, radiusM) => {
      const bounds = boundsAround(centre, radiusM);
      const level = blockLevelFor(bounds);
      const blocks = blocksIn(bounds, level);

      expect(blocks.length).toBeLessThanOrEqual(MAX_CELLS_PER_VIEW);
      expect(blocks).toContain(blockOfCell(cellAt(centre), level));
    }),
    SEEDED,
  );
});
