import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { TOUCH_SIZE, useTheme, type ColourName } from "./theme";
import { useSize } from "./useSize";

const RAIL_HEIGHT = 8;

export type Handle = {
  value: number;
  label: string;
  spokenValue: string;
  onChange(value: number): void;
};

type RangeSliderProps = {
  max: number;
  /** How far a screen reader's swipe moves a handle, and how close the two may come. */
  step: number;
  from: Handle;
  to: Handle;
  colour?: ColourName;
};

export function RangeSlider({ max, step, from, to, colour = "accent" }: RangeSliderProps) {
  const { colours } = useTheme();
  const [size, onLayout] = useSize();
  const percentOf = (value: number) => `${(100 * value) / max}%` as const;

  function move(handle: Handle, value: number): void {
    const [lowest, highest] = handle === from ? [0, to.value - step] : [from.value + step, max];
    handle.onChange(Math.max(0, Math.min(Math.max(value, lowest), highest)));
  }

  function moveNearest({ x }: { x: number }): void {
    if (!size) return;
    const value = (max * (x - TOUCH_SIZE / 2)) / size.width;
    move(value < (from.value + to.value) / 2 ? from : to, value);
  }
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onStart(moveNearest)
    .onUpdate(moveNearest);

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.slider}>
        <View onLayout={onLayout} style={[styles.rail, { backgroundColor: colours.line }]}>
          <View
            style={[
              styles.rail,
              {
                marginLeft: percentOf(from.value),
                width: percentOf(to.value - from.value),
                backgroundColor: colours[colour],
              },
            ]}
          />
          {[from, to].map((handle) => (
            <View
              key={handle.label}
              accessible
              accessibilityRole="adjustable"
              aria-label={handle.label}
              aria-valuetext={handle.spokenValue}
              accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
              onAccessibilityAction={({ nativeEvent }) =>
                move(handle, handle.value + (nativeEvent.actionName === "increment" ? step : -step))
              }
              style={[styles.handle, { left: percentOf(handle.value) }]}
            >
              <View style={[styles.knob, { borderColor: colours[colour] }]} />
            </View>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_SIZE, justifyContent: "center", paddingHorizontal: TOUCH_SIZE / 2 },
  rail: { height: RAIL_HEIGHT, borderRadius: RAIL_HEIGHT / 2 },
  handle: {
    position: "absolute",
    top: (RAIL_HEIGHT - TOUCH_SIZE) / 2,
    marginLeft: -TOUCH_SIZE / 2,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 4,
    backgroundColor: "white",
  },
});
