import { View, type FlexStyle, type ViewProps } from "react-native";
import { useTheme } from "./theme";

type StackProps = ViewProps & {
  gap?: number;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Takes the room that its siblings leave. */
  fills?: boolean;
  wraps?: boolean;
};

export function Column({ gap = 12, align, justify, fills, wraps, style, ...props }: StackProps) {
  return (
    <View
      style={[
        { gap, alignItems: align, justifyContent: justify },
        fills && { flex: 1 },
        wraps && { flexWrap: "wrap" },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ align = "center", style, ...props }: StackProps) {
  return <Column align={align} style={[{ flexDirection: "row" }, style]} {...props} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colours.line }} />;
}
