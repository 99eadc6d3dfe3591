import { simplifyLine } from "@stomp/rules/activities/sketch";
import type { Position } from "@stomp/rules/geo";
import type { MapLine } from "../../device/streetMap";

const TOLERANCE_M = 2;

/** A track's lines, thinned for drawing. `name` keeps their keys apart from another track's. */
export function trackLines(
  name: string,
  lines: readonly Position[][],
  colour: string,
  width = 3.5,
): MapLine[] {
  return lines
    .filter((line) => line.length > 1)
    .map((line, index) => ({
      key: `${name}-${index}`,
      points: simplifyLine(line, TOLERANCE_M),
      colour,
      width,
    }));
}
