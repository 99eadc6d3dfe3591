import { RADIANS_PER_DEGREE, widthDegrees, type Bounds, type Position } from "../geo";
import { cellCentre, columnOf, KEYS_PER_ROW, rowOf, type CellKey, type KeyRange } from "./grid";

/**
 * Zoomed out, the map shows blocks in place of cells. Those of level n split the Mercator map into
 * 2ⁿ rows and columns, so they are square on screen and know nothing of the grid's bands.
 */
export type BlockLevel = number;
/** A block's row and column, in one integer like a cell's. */
export type BlockKey = number;

export const MAX_CELLS_PER_VIEW = 5000;
/** A wider view is never read cell by cell. */
export const MAX_VIEW_SPAN_CELLS = 2000;
export const FINEST_BLOCK_LEVEL = 16;
const MAX_BLOCKS_PER_SIDE = 64;

export function blockLevelFor(bounds: Bounds): BlockLevel {
  const fraction = Math.max(
    widthDegrees(bounds) / 360,
    northing(bounds.north) - northing(bounds.south),
  );
  return Math.min(FINEST_BLOCK_LEVEL, Math.floor(Math.log2(MAX_BLOCKS_PER_SIDE / fraction)));
}

export function blockOfCell(key: CellKey, level: BlockLevel): BlockKey {
  return blockAt(cellCentre(key), level);
}

export function blocksIn({ west, south, east, north }: Bounds, level: BlockLevel): BlockKey[] {
  const side = 2 ** level;
  const first = blockAt({ lat: south, lon: west }, level);
  const last = blockAt({ lat: north, lon: east }, level);
  const columnCount = Math.min(
    side,
    columnOf(last) - columnOf(first) + 1 + (west > east ? side : 0),
  );

  const blocks: BlockKey[] = [];
  for (let row = rowOf(first); row <= rowOf(last); row++) {
    for (let offset = 0; offset < columnCount; offset++) {
      blocks.push(row * KEYS_PER_ROW + ((columnOf(first) + offset) % side));
    }
  }
  return blocks;
}

export function southWestOfBlock(block: BlockKey, level: BlockLevel): Position {
  const side = 2 ** level;
  return {
    lat: Math.atan(Math.sinh((rowOf(block) / side - 0.5) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (columnOf(block) / side) * 360 - 180,
  };
}

/** A cell's place along a Z-order curve, on which every block of every level is one stretch. */
export function zOrderOf(key: CellKey): number {
  return zOrderRangeOf(blockOfCell(key, FINEST_BLOCK_LEVEL), FINEST_BLOCK_LEVEL).first;
}

export function zOrderRangeOf(block: BlockKey, level: BlockLevel): KeyRange {
  const [row, column] = [rowOf(block), columnOf(block)];
  let index = 0;
  for (let bit = level - 1; bit >= 0; bit--) {
    index = index * 4 + ((row >> bit) & 1) * 2 + ((column >> bit) & 1);
  }
  const length = 4 ** (FINEST_BLOCK_LEVEL - level);
  return { first: index * length, last: (index + 1) * length - 1 };
}

/** One cell to stand for each block: the last one given. */
export function onePerBlock(keys: readonly CellKey[], level: BlockLevel): CellKey[] {
  return [...new Map(keys.map((key) => [blockOfCell(key, level), key])).values()];
}

function blockAt({ lat, lon }: Position, level: BlockLevel): BlockKey {
  const side = 2 ** level;
  const indexAt = (fraction: number) => Math.min(side - 1, Math.floor(fraction * side));
  return indexAt(northing(lat)) * KEYS_PER_ROW + indexAt((lon + 180) / 360);
}

/** From 0 at the Mercator map's south edge to 1 at its north edge. */
function northing(lat: number): number {
  const fraction = 0.5 + Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return Math.max(0, Math.min(1, fraction));
}
