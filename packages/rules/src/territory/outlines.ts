import type { Position } from "../geo";
import { groupBy } from "../lists";
import { southWestOfBlock, type BlockKey, type BlockLevel } from "./blocks";
import {
  columnCount,
  columnOf,
  KEYS_PER_ROW,
  rowOf,
  ROWS_PER_BAND,
  southOfRow,
  type CellKey,
} from "./grid";

/** One patch of neighbouring cells. `key` is its lowest cell, which makes a stable identity. */
export type Outline = { key: CellKey; ring: Position[]; holes: Position[][] };

/** A grid corner has the key of the cell to its north-east. */
type Corner = number;

const [EAST, NORTH, WEST, SOUTH] = [1, KEYS_PER_ROW, -1, -KEYS_PER_ROW];

/** A cell's sides, anticlockwise: the neighbour beyond, the corner it starts at, and its direction. */
const SIDES = [
  { neighbour: SOUTH, start: 0, direction: EAST },
  { neighbour: EAST, start: EAST, direction: NORTH },
  { neighbour: NORTH, start: NORTH + EAST, direction: WEST },
  { neighbour: WEST, start: NORTH, direction: SOUTH },
];

/** Merges neighbouring cells into shapes. Columns do not line up across bands, so shapes end there. */
export function outlinesOf(keys: Iterable<CellKey>): Outline[] {
  const bands = groupBy(keys, (key) => Math.floor(rowOf(key) / ROWS_PER_BAND));
  return [...bands.values()].flatMap(patchesOf).map((patch) => {
    const [firstKey = 0] = patch;
    const columnWidth = 360 / columnCount(rowOf(firstKey));
    return outlineOf(patch, (corner) => ({
      lat: southOfRow(rowOf(corner)),
      lon: columnOf(corner) * columnWidth - 180,
    }));
  });
}

export function blockOutlinesOf(blocks: BlockKey[], level: BlockLevel): Outline[] {
  return patchesOf(blocks).map((patch) =>
    outlineOf(patch, (corner) => southWestOfBlock(corner, level)),
  );
}

/** Each patch starts with its lowest key. */
function patchesOf(keys: CellKey[]): Set<CellKey>[] {
  const unvisited = new Set(keys.sort((a, b) => a - b));
  const patches: Set<CellKey>[] = [];
  for (const seed of unvisited) {
    const patch = new Set([seed]);
    for (const key of patch) {
      unvisited.delete(key);
      for (const { neighbour } of SIDES)
        if (unvisited.has(key + neighbour)) patch.add(key + neighbour);
    }
    patches.push(patch);
  }
  return patches;
}

function outlineOf(patch: Set<CellKey>, positionOf: (corner: Corner) => Position): Outline {
  const exits = new Map<Corner, number[]>();
  for (const key of patch) {
    for (const { neighbour, start, direction } of SIDES) {
      if (!patch.has(key + neighbour))
        exits.set(key + start, [...(exits.get(key + start) ?? []), direction]);
    }
  }

  const [key = 0] = patch;
  const rings: Position[][] = [];
  for (const [corner, directions] of exits) {
    while (directions.length > 0) rings.push(traceRing(corner, exits).map(positionOf));
  }
  // The first ring starts at the lowest cell's south side, which always faces outwards.
  const [ring = [], ...holes] = rings;
  return { key, ring, holes };
}

/** Follows and uses up sides until it is back at the start. Returns the corners where it turned. */
function traceRing(start: Corner, exits: Map<Corner, number[]>): Corner[] {
  const turns: Corner[] = [];
  let [corner, heading] = [start, 0];
  do {
    const directions = exits.get(corner)!;
    // Where two rings touch, turning right keeps a hole apart from the outer ring.
    const [direction = 0] = directions.splice(Math.max(0, directions.indexOf(rightOf(heading))), 1);
    if (direction !== heading) turns.push(corner);
    heading = direction;
    corner += direction;
  } while (corner !== start);
  return turns;
}

function rightOf(heading: number): number {
  return SIDES.find(({ direction }) => direction === heading)?.neighbour ?? 0;
}
