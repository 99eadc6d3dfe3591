import { centreOf, METRES_PER_DEGREE, metresPerDegreeEast, widthDegrees } from "../geo";
import type { Bounds, Position } from "../geo";

/** A cell's row times KEYS_PER_ROW plus its column, so the cells of a row have consecutive keys. */
export type CellKey = number;
export type KeyRange = { first: CellKey; last: CellKey };

export const CELL_SIZE_M = 150;
export const KEYS_PER_ROW = 2 ** 19;
/** The rows of a band share their columns, so cells line up and stay close to 150 m wide. */
export const ROWS_PER_BAND = 512;
const ROW_HEIGHT_DEGREES = CELL_SIZE_M / METRES_PER_DEGREE;

function rowAt(lat: number): number {
  return Math.floor((lat + 90) / ROW_HEIGHT_DEGREES);
}

export function southOfRow(row: number): number {
  return row * ROW_HEIGHT_DEGREES - 90;
}

export function columnCount(row: number): number {
  const middleRow = (Math.floor(row / ROWS_PER_BAND) + 0.5) * ROWS_PER_BAND;
  const circumferenceM = 360 * metresPerDegreeEast(southOfRow(middleRow));
  return Math.max(1, Math.round(circumferenceM / CELL_SIZE_M));
}

export function rowOf(key: CellKey): number {
  return Math.floor(key / KEYS_PER_ROW);
}

export function columnOf(key: CellKey): number {
  return key % KEYS_PER_ROW;
}

export function cellAt({ lat, lon }: Position): CellKey {
  return keyInRow(rowAt(lat), lon);
}

export function cellBounds(key: CellKey): Bounds {
  const row = rowOf(key);
  const width = 360 / columnCount(row);
  const west = columnOf(key) * width - 180;
  return { west, south: southOfRow(row), east: west + width, north: southOfRow(row + 1) };
}

export function cellCentre(key: CellKey): Position {
  return centreOf(cellBounds(key));
}

/** The keys of the cells that touch the bounds: one range a row, or two across the antimeridian. */
export function keyRangesIn(bounds: Bounds): KeyRange[] {
  const ranges: KeyRange[] = [];
  for (let row = rowAt(bounds.south); row <= rowAt(bounds.north); row++) {
    const [first, last] = [keyInRow(row, bounds.west), keyInRow(row, bounds.east)];
    if (bounds.west <= bounds.east) {
      ranges.push({ first, last });
    } else {
      ranges.push({ first: keyInRow(row, -180), last: Math.min(last, first - 1) });
      ranges.push({ first, last: keyInRow(row, 180) });
    }
  }
  return ranges;
}

export function keysIn(bounds: Bounds): CellKey[] {
  return keyRangesIn(bounds).flatMap(({ first, last }) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );
}

export function touchesBounds(key: CellKey, { west, south, east, north }: Bounds): boolean {
  const row = rowOf(key);
  if (row < rowAt(south) || row > rowAt(north)) return false;
  const [isPastWest, isBeforeEast] = [key >= keyInRow(row, west), key <= keyInRow(row, east)];
  return west <= east ? isPastWest && isBeforeEast : isPastWest || isBeforeEast;
}

/** How many cells the longer side of the bounds spans. */
export function spanInCells(bounds: Bounds): number {
  const widthM = widthDegrees(bounds) * metresPerDegreeEast(centreOf(bounds).lat);
  return Math.max(widthM, (bounds.north - bounds.south) * METRES_PER_DEGREE) / CELL_SIZE_M;
}

function keyInRow(row: number, lon: number): CellKey {
  const count = columnCount(row);
  return row * KEYS_PER_ROW + Math.min(count - 1, Math.floor(((lon + 180) / 360) * count));
}
