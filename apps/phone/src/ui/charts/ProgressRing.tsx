import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { filledPart, progressProps } from "../progress";
import { useTheme, type ColourName } from "../theme";

type ProgressRingProps = {
  fraction: number;
  label: string;
  colour?: ColourName;
  size?: number;
  /** Shown in the middle. */
  children?: ReactNode;
};

export function ProgressRing({
  fraction,
  label,
  colour = "accent",
  size = 56,
  children,
}: ProgressRingProps) {
  const { colours } = useTheme();
  const filled = filledPart(fraction);
  const [centre, strokeWidth] = [size / 2, size / 10];
  const ring = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: "none" };
  const length = 2 * Math.PI * ring.r;
  return (
    <View
      {...progressProps(label, fraction)}
      style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={colours.line} />
        {filled > 0 && (
          <Circle
            {...ring}
            stroke={colours[colour]}
            strokeLinecap="round"
            strokeDasharray={[length * filled, length]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}
