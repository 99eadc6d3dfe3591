import { boundsAround, moveBy } from "@stomp/rules/geo";
import { cellAt } from "@stomp/rules/territory/grid";
import { outlinesOf } from "@stomp/rules/territory/outlines";
import { useWindowDimensions, View } from "react-native";
import { GridMap } from "../../ui/map/GridMap";
import { trackLines } from "../../ui/map/trackLines";
import { useTheme, withOpacity } from "../../ui/theme";

/** The picture takes the room that the promises and the sign-in buttons leave. */
const HEIGHT_BELOW = 490;
const MIN_HEIGHT = 120;

const CENTRE = { lat: 10.1, lon: 10 };
const FOCUS = boundsAround(moveBy(CENTRE, 0, 80), 850);

const LOOP = Array.from({ length: 116 }, (_, step) => {
  const angle = step / 20;
  const radiusM = 520 + 90 * Math.sin(3 * angle);
  return moveBy(CENTRE, 1.3 * radiusM * Math.cos(angle), 0.85 * radiusM * Math.sin(angle));
});

/** A drawn loop and the cells that it would capture. */
export function WelcomePicture() {
  const { accent, text, blue } = useTheme().colours;
  const shapes = outlinesOf(new Set(LOOP.map(cellAt))).map((outline) => ({
    ...outline,
    key: String(outline.key),
    fill: withOpacity(accent, 0.35),
    stroke: accent,
  }));
  return (
    <View
      aria-hidden
      style={{ height: Math.max(MIN_HEIGHT, useWindowDimensions().height - HEIGHT_BELOW) }}
    >
      <GridMap
        focus={FOCUS}
        shapes={shapes}
        lines={trackLines("loop", [LOOP], text)}
        pins={[{ key: "runner", position: LOOP.at(-1)!, colour: blue }]}
      />
    </View>
  );
}
