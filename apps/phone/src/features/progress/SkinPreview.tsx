import type { Skin } from "@stomp/rules/progress/skins";
import { cellAt, KEYS_PER_ROW } from "@stomp/rules/territory/grid";
import { View } from "react-native";
import { GridMap } from "../../ui/map/GridMap";
import { useTheme } from "../../ui/theme";
import { areaShapes, boundsOfCells } from "../territory/areaShapes";
import { ownPaint } from "../territory/paint";

const PICTURE = ["  ####  ", "###  ###", "#      #", "#####  #", "    ####"];
const CORNER_KEY = cellAt({ lat: 10, lon: 10 });
const KEYS = PICTURE.flatMap((line, row) =>
  [...line].flatMap((mark, column) =>
    mark === "#" ? CORNER_KEY - row * KEYS_PER_ROW + column : [],
  ),
);
const MARGIN_M = 200;
const FOCUS = boundsOfCells(KEYS, MARGIN_M)!;

export function SkinPreview({ skin }: { skin: Skin }) {
  const paint = ownPaint({ ...useTheme().colours, skin });
  return (
    <View aria-hidden style={{ height: 104 }}>
      <GridMap focus={FOCUS} shapes={areaShapes([{ name: skin, keys: KEYS, paint }])} />
    </View>
  );
}
