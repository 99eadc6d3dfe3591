import type { Bounds } from "@stomp/rules/geo";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { MapProps } from "../../device/streetMap";
import { useSize, type Size } from "../useSize";
import { boundsOfCamera, cameraShowing, dragged, positionAt, zoomed, type Camera } from "./camera";
import { GridDrawing } from "./GridDrawing";

/** The map counts as having come to rest after this long without a move. */
const REST_MS = 150;

/** The map without streets. It fills its parent. */
export function GridMap(props: MapProps) {
  const [size, onLayout] = useSize();
  return (
    <View style={[StyleSheet.absoluteFill, { overflow: "hidden" }]} onLayout={onLayout}>
      {size && <SizedGridMap size={size} {...props} />}
    </View>
  );
}

function SizedGridMap({
  size,
  focus,
  isInteractive,
  onBoundsChange,
  onPress,
  ...content
}: MapProps & { size: Size }) {
  const [moved, setMoved] = useState<{ from: Bounds; camera: Camera } | null>(null);
  const camera = useMemo(
    () => (moved?.from === focus ? { ...moved.camera, ...size } : cameraShowing(focus, size)),
    [moved, focus, size],
  );

  const reportBounds = useEffectEvent(() => onBoundsChange?.(boundsOfCamera(camera)));
  useEffect(() => {
    const timer = setTimeout(reportBounds, REST_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  const drawing = <GridDrawing camera={camera} {...content} />;
  if (!isInteractive) return drawing;

  const move = (change: (current: Camera) => Camera) =>
    setMoved((last) => ({
      from: focus,
      camera: change(last?.from === focus ? last.camera : camera),
    }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      move((current) => dragged(current, { x: changeX, y: changeY })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => move((current) => zoomed(current, scaleChange)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) => onPress?.(positionAt(camera, point)));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View collapsable={false}>{drawing}</View>
    </GestureDetector>
  );
}
