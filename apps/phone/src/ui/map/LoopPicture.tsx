import { boundsAround, moveBy } from "@stomp/rules/geo";
import { cellAt } from "@stomp/rules/territory/grid";
import { outlinesOf } from "@stomp/rules/territory/outlines";
import { useTheme, withOpacity } from "../theme";
import { GridMap } from "./GridMap";
import { trackLines } from "./trackLines";

const CENTRE = { lat: 10.1, lon: 10 };
const FOCUS = boundsAround(moveBy(CENTRE, 0, 80), 850);

const LOOP = Array.from({ length: 116 }, (_, step) => {
  const angle = step / 20;
  const radiusM = 520 + 90 * Math.sin(3 * angle);
  return moveBy(CENTRE, 1.15 * radiusM * Math.cos(angle), 0.85 * radiusM * Math.sin(angle));
});

/** A drawn loop and the cells that it would capture. It fills its parent. */
export function LoopPicture() {
  const { accent, text, blue } = useTheme().colours;
  const shapes = outlinesOf(new Set(LOOP.map(cellAt))).map((outline) => ({
    ...outline,
    key: String(outline.key),
    fill: withOpacity(accent, 0.35),
    stroke: accent,
  }));
  return (
    <GridMap
      focus={FOCUS}
      shapes={shapes}
      lines={trackLines("loop", [LOOP], text)}
      pins={[{ key: "runner", position: LOOP.at(-1)!, colour: blue }]}
    />
  );
}
