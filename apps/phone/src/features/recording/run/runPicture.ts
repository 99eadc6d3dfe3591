import { boundsAround, type Position } from "@stomp/rules/geo";
import { linesOf } from "@stomp/rules/recording/path";
import { keysIn } from "@stomp/rules/territory/grid";
import type { Cell, Cells } from "../../territory/cellCache";
import type { Recording } from "../recording";

const DRAWN_RADIUS_M = 1200;
/** The trail is the last half hour or so. The cells show where the athlete was before that. */
const TRAIL_POINT_COUNT = 1800;

/** What the run map draws each second, which is as much in the tenth hour as in the first. */
export function runPictureOf(
  recording: Recording,
  here: Position,
  cached: Cells,
): { cells: Cell[]; trail: Position[][] } {
  const keys = keysIn(boundsAround(here, DRAWN_RADIUS_M));
  return {
    cells: keys.flatMap((key) => recording.cells.find(key) ?? cached.get(key) ?? []),
    trail: linesOf(recording.analyser.path.slice(-TRAIL_POINT_COUNT)),
  };
}
