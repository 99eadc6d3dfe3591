import type { Bounds } from "@stomp/rules/geo";
import { useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import type { MapProps } from "../../device/streetMap";
import { useScreenInsets } from "../Screen";
import { TOUCH_SIZE } from "../theme";
import { boundsOfCamera, cameraShowing, dragged } from "./camera";
import { MapView } from "./MapView";

const WINDOW_FRACTION = 0.4;

/** A still map that leads a scrolling screen. */
export function HeroMap({ focus, ...content }: MapProps) {
  const { height, bounds } = useHeroView(focus);
  return (
    <View aria-hidden style={{ height, pointerEvents: "none" }}>
      <MapView focus={bounds} {...content} />
    </View>
  );
}

/** All that a hero map shows when its focus lies clear of the status bar and the floating buttons. */
export function useHeroView(focus: Bounds): { height: number; bounds: Bounds } {
  const { width, height: windowHeight } = useWindowDimensions();
  const coveredHeight = useScreenInsets().top + TOUCH_SIZE;
  return useMemo(() => {
    const height = windowHeight * WINDOW_FRACTION;
    const clearPart = cameraShowing(focus, { width, height: height - coveredHeight });
    const whole = dragged({ ...clearPart, height }, { x: 0, y: coveredHeight / 2 });
    return { height, bounds: boundsOfCamera(whole) };
  }, [focus, width, windowHeight, coveredHeight]);
}
