import { boundsAround, type Position } from "@stomp/rules/geo";
import { linesOf } from "@stomp/rules/recording/path";
import { cellCentre, keysIn, type CellKey } from "@stomp/rules/territory/grid";
import type { Cell, Cells } from "../../territory/cellCache";
import type { Recording } from "../recording";

// With these limits the run map draws as much in the tenth hour as in the first.
const DRAWN_RADIUS_M = 1200;
const TRAIL_POINT_COUNT = 1800;

export function cellsAround(cellKey: CellKey, crossed: Cells, cached: Cells): Cell[] {
  const keys = keysIn(boundsAround(cellCentre(cellKey), DRAWN_RADIUS_M));
  return keys.flatMap((key) => crossed.get(key) ?? cached.get(key) ?? []);
}

/** The last half hour or so. The cells show where the athlete was before that. */
export function trailOf({ analyser }: Recording): Position[][] {
  return linesOf(analyser.path.slice(-TRAIL_POINT_COUNT));
}
