import { boundsOf, type Bounds, type Position } from "@stomp/rules/geo";
import { cellAt } from "@stomp/rules/territory/grid";
import { useMemo } from "react";
import { scaledBounds } from "../../ui/map/camera";
import { HeroMap } from "../../ui/map/HeroMap";
import { trackLines } from "../../ui/map/trackLines";
import type { Cell } from "../territory/cellCache";
import { cellShapes } from "../territory/cellShapes";
import { usePalette } from "../territory/paint";
import { useCells } from "../territory/useCells";

/** A short track needs room for its cells, and a long one a share of its size. */
const MARGIN_M = 100;
const MARGIN_FACTOR = 1.16;

type ActivityMapProps = {
  /** At least one position. */
  lines: Position[][];
  /** Cells as the activity would leave them, while the server has not seen it. */
  estimatedCells?: Cell[];
};

/** A track on the cells that it crosses. Those around it would only drown it. */
export function ActivityMap({ lines, estimatedCells }: ActivityMapProps) {
  const palette = usePalette();
  const focus = useMemo(() => focusOnTrack(lines)!, [lines]);
  const { cells, blockLevel } = useCells(focus);
  const content = useMemo(() => {
    // A wide view comes in blocks, whose owner says nothing about any one cell.
    const crossedKeys = new Set(blockLevel === null ? lines.flat().map(cellAt) : []);
    const shown = new Map([...cells].filter(([key]) => crossedKeys.has(key)));
    for (const cell of estimatedCells ?? []) shown.set(cell.key, cell);
    return {
      shapes: cellShapes(shown.values(), palette),
      lines: trackLines("track", lines, palette.text),
      pins: [{ key: "finish", position: lines.at(-1)!.at(-1)!, colour: palette.blue }],
    };
  }, [cells, blockLevel, estimatedCells, lines, palette]);

  return <HeroMap focus={focus} {...content} />;
}

export function focusOnTrack(lines: Position[][]): Bounds | null {
  const bounds = boundsOf(lines.flat(), MARGIN_M);
  return bounds && scaledBounds(bounds, MARGIN_FACTOR);
}
