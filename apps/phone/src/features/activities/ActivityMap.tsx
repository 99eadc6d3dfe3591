import { boundsOf, type Position } from "@stomp/rules/geo";
import { useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { boundsOfCamera, cameraShowing } from "../../ui/map/camera";
import { MapView } from "../../ui/map/MapView";
import { trackLines } from "../../ui/map/trackLines";
import type { Cell } from "../territory/cellCache";
import { cellShapes } from "../territory/cellShapes";
import { usePalette } from "../territory/paint";
import { useCells } from "../territory/useCells";

const MARGIN_M = 350;
const HEIGHT_FRACTION = 0.36;

type ActivityMapProps = {
  /** At least one position. */
  lines: Position[][];
  /** Cells as the activity would leave them, while the server has not seen it. */
  estimatedCells?: Cell[];
};

export function ActivityMap({ lines, estimatedCells }: ActivityMapProps) {
  const palette = usePalette();
  const focus = useMemo(() => boundsOf(lines.flat(), MARGIN_M)!, [lines]);
  const window = useWindowDimensions();
  const size = { width: window.width, height: window.height * HEIGHT_FRACTION };
  const { cells } = useCells(boundsOfCamera(cameraShowing(focus, size)));
  const content = useMemo(() => {
    const shown = new Map(cells);
    for (const cell of estimatedCells ?? []) shown.set(cell.key, cell);
    return {
      shapes: cellShapes(shown.values(), palette),
      lines: trackLines("track", lines, palette.text),
      pins: [{ key: "finish", position: lines.at(-1)!.at(-1)!, colour: palette.blue }],
    };
  }, [cells, estimatedCells, lines, palette]);

  return (
    <View aria-hidden style={{ height: size.height, pointerEvents: "none" }}>
      <MapView focus={focus} {...content} />
    </View>
  );
}
