import { decodeSketch } from "@stomp/rules/activities/sketch";
import { boundsOf } from "@stomp/rules/geo";
import { memo } from "react";
import { View } from "react-native";
import { Icon, type IconSource } from "../Icon";
import { useTheme } from "../theme";
import { cameraShowing, zoomed } from "./camera";
import { GridDrawing } from "./GridDrawing";
import { trackLines } from "./trackLines";

const FILLED_FRACTION = 0.75;

type TrackThumbnailProps = {
  sketch: readonly string[];
  /** Shown where there is no track. */
  icon: IconSource;
  size?: number;
};

export const TrackThumbnail = memo(function TrackThumbnail({
  sketch,
  icon,
  size = 64,
}: TrackThumbnailProps) {
  const { colours } = useTheme();
  const lines = decodeSketch(sketch);
  const bounds = boundsOf(lines.flat());
  const box = { width: size, height: size };
  return (
    <View
      aria-hidden
      style={{
        ...box,
        borderRadius: 12,
        overflow: "hidden",
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colours.map,
      }}
    >
      {bounds ? (
        <GridDrawing
          camera={zoomed(cameraShowing(bounds, box), FILLED_FRACTION)}
          lines={trackLines("track", lines, colours.accent, 2)}
        />
      ) : (
        <Icon icon={icon} colour="muted" size={size * 0.4} />
      )}
    </View>
  );
});
