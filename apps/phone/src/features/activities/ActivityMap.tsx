import { boundsOf, type Bounds, type Position } from "@stomp/rules/geo";
import { useMemo } from "react";
import { scaledBounds } from "../../ui/map/camera";
import { HeroMap, useHeroView } from "../../ui/map/HeroMap";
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

export function ActivityMap({ lines, estimatedCells }: ActivityMapProps) {
  const palette = usePalette();
  const focus = useMemo(() => focusOnTrack(lines)!, [lines]);
  const { cells, blockLevel } = useCells(useHeroView(focus).bounds);
  const content = useMemo(() => {
    const shown = new Map(cells);
    if (blockLevel === null) for (const cell of estimatedCells ?? []) shown.set(cell.key, cell);
    return {
      shapes: cellShapes(shown.values(), palette, blockLevel),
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
