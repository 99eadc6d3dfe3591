import { scaleLinear, type ScaleLinear } from "d3-scale";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Line } from "react-native-svg";
import { Row } from "../layout";
import { Text } from "../Text";
import { useTheme } from "../theme";
import { useSize } from "../useSize";

const AXIS_WIDTH = 40;
const PLOT_MARGIN = 8;
const TICK_COUNT = 3;
/** A finger that moves this far sideways reads the chart. Any other scrolls the screen. */
const SCRUB_OFFSET = 8;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** A place where the chart can be read, from 0 at its left edge to 1 at its right. */
type Stop = { position: number; describe(): string };
type Scale = ScaleLinear<number, number>;

export type ChartProps = {
  /** What the chart shows, for screen readers. */
  label: string;
  /** A value with its unit. */
  formatValue(value: number): string;
  /** A value for the axis, where about six characters fit. */
  formatTick?(value: number): string;
  /** Drawn as a dashed line. */
  goal?: number;
  height?: number;
};

type ChartFrameProps = ChartProps & {
  /** The values at the bottom and at the top. */
  domain: [number, number];
  stops: Stop[];
  footer: ReactNode;
  children(x: Scale, y: Scale): ReactNode;
};

/** The axis of a chart, and the reading of its values by touch or by a screen reader's swipes. */
export function ChartFrame({
  label,
  formatValue,
  formatTick = formatValue,
  goal,
  height = 140,
  domain,
  stops,
  footer,
  children,
}: ChartFrameProps) {
  const { colours } = useTheme();
  const [size, onLayout] = useSize();
  const x = scaleLinear([AXIS_WIDTH, (size?.width ?? 0) - PLOT_MARGIN / 2]);
  const y = scaleLinear(domain, [height - PLOT_MARGIN, PLOT_MARGIN]).nice(TICK_COUNT * 2);
  const ticks = distinctTicks(y, formatTick);
  const { selected, gesture, adjust } = useReading(stops, x);
  const reading = selected?.describe();
  const across = (value: number) => ({ x1: x(0), x2: x(1), y1: y(value), y2: y(value) });

  return (
    <View
      accessible
      // The "slider" role would not make it adjustable on iOS.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={reading ?? stops.at(-1)?.describe()}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjust}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={{ height }}>
          {size && (
            <Svg width={size.width} height={height}>
              {ticks.map((tick) => (
                <Line key={tick} {...across(tick)} stroke={colours.line} />
              ))}
              {selected && (
                <Line
                  x1={x(selected.position)}
                  x2={x(selected.position)}
                  y2={height}
                  stroke={colours.muted}
                />
              )}
              {children(x, y)}
              {goal !== undefined && (
                <Line {...across(goal)} stroke={colours.muted} strokeDasharray="4 4" />
              )}
            </Svg>
          )}
          {ticks.map((tick) => (
            <Text key={tick} variant="tiny" isConfined style={[styles.tick, { top: y(tick) - 7 }]}>
              {formatTick(tick)}
            </Text>
          ))}
          {reading !== undefined && (
            <View style={[styles.reading, { backgroundColor: colours.text }]}>
              <Text variant="label" colour="background" isCentred>
                {reading}
              </Text>
            </View>
          )}
        </View>
      </GestureDetector>
      <Row gap={0} align="flex-start" justify="space-between" style={styles.footer}>
        {footer}
      </Row>
    </View>
  );
}

function useReading(stops: Stop[], x: Scale) {
  const [index, setIndex] = useState<number | null>(null);

  function nearestTo(touchX: number): number {
    const distanceOf = (at: number) => Math.abs(x(stops[at]!.position) - touchX);
    return stops.reduce((best, _, at) => (distanceOf(at) < distanceOf(best) ? at : best), 0);
  }

  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_OFFSET, SCRUB_OFFSET])
    .onUpdate((touch) => setIndex(nearestTo(touch.x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((touch) => {
      const nearest = nearestTo(touch.x);
      setIndex(nearest === index ? null : nearest);
    });

  function adjust({ nativeEvent }: AccessibilityActionEvent): void {
    const last = stops.length - 1;
    const step = nativeEvent.actionName === "increment" ? 1 : -1;
    setIndex(Math.min(last, Math.max(0, (index ?? last) + step)));
  }

  const selected = index === null ? undefined : stops[index];
  return { selected, gesture: Gesture.Race(scrub, tap), adjust };
}

/** Fewer ticks where rounding would give two of them the same text. */
function distinctTicks(y: Scale, formatTick: (value: number) => string): number[] {
  const ticks = y.ticks(TICK_COUNT);
  return new Set(ticks.map((tick) => formatTick(tick))).size === ticks.length ? ticks : y.ticks(1);
}

const styles = StyleSheet.create({
  tick: { position: "absolute", left: 0 },
  reading: {
    position: "absolute",
    top: -12,
    alignSelf: "center",
    borderRadius: 8,
    paddingHorizontal: 8,
    paddingVertical: 2,
    pointerEvents: "none",
  },
  footer: { marginLeft: AXIS_WIDTH, marginRight: PLOT_MARGIN / 2 },
});
