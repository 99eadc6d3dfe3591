import { decodeSketch } from "@stomp/rules/activities/sketch";
import { boundsOf } from "@stomp/rules/geo";
import { useMemo } from "react";
import type { MapProps } from "../../device/streetMap";
import { trackLines } from "../../ui/map/trackLines";
import { useTheme } from "../../ui/theme";

const MARGIN_M = 400;

/** A map's view of one route, with a pin at its start. */
export function useCourseOnMap(sketch: string[]): MapProps {
  const { colours } = useTheme();
  return useMemo(() => {
    const lines = decodeSketch(sketch);
    return {
      focus: boundsOf(lines.flat(), MARGIN_M)!,
      lines: trackLines("route", lines, colours.text),
      pins: [{ key: "start", position: lines[0]![0]!, colour: colours.accent }],
    };
  }, [sketch, colours]);
}
