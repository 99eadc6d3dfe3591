import { boundsAround, type Position } from "@stomp/rules/geo";
import { useMemo } from "react";
import { View } from "react-native";
import { GridMap } from "../../ui/map/GridMap";
import { useTheme } from "../../ui/theme";
import { cellShapes } from "./cellShapes";
import { useCells } from "./useCells";

const HALF_HEIGHT_M = 700;
const HALF_WIDTH_M = 2400;

/** A wide, low picture of the territory around a place. */
export function TerritoryStrip({ centre }: { centre: Position }) {
  const { colours } = useTheme();
  const { cells } = useCells(boundsAround(centre, HALF_WIDTH_M));
  const focus = useMemo(() => boundsAround(centre, HALF_HEIGHT_M), [centre]);
  const shapes = useMemo(() => cellShapes(cells.values(), colours), [cells, colours]);
  return (
    <View aria-hidden style={{ height: 128 }}>
      <GridMap focus={focus} shapes={shapes} />
    </View>
  );
}
