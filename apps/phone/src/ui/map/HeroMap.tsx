import { useWindowDimensions, View } from "react-native";
import type { MapProps } from "../../device/streetMap";
import { MapView } from "./MapView";

const WINDOW_FRACTION = 0.4;

/** A still map that leads a scrolling screen. */
export function HeroMap(props: MapProps) {
  const height = useWindowDimensions().height * WINDOW_FRACTION;
  return (
    <View aria-hidden style={{ height, pointerEvents: "none" }}>
      <MapView {...props} />
    </View>
  );
}
