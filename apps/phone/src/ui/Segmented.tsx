import { StyleSheet } from "react-native";
import { Row } from "./layout";
import type { Option } from "./Select";
import { Text, useDrawnFontSize } from "./Text";
import { TOUCH_SIZE, useTheme } from "./theme";
import { Touchable } from "./Touchable";
import { useSize } from "./useSize";
import { lineWidth } from "./wordFit";

const ROOM_AROUND_LABEL = 20;
const LABEL_LOOK = { variant: "label", isConfined: true } as const;

type SegmentedProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** A few short choices, all in sight: those that one line has no room for go on a second. */
export function Segmented<Value>({ options, value, onChange }: SegmentedProps<Value>) {
  const { colours } = useTheme();
  const [size, measure] = useSize();
  const fontSize = useDrawnFontSize(LABEL_LOOK);
  const widest =
    Math.max(...options.map(({ label }) => lineWidth(label, fontSize))) + ROOM_AROUND_LABEL;
  // Equal widths where there is room for them, and else each as wide as its label needs.
  const minWidth =
    size && widest * options.length <= size.width ? Math.max(widest, TOUCH_SIZE) : TOUCH_SIZE;
  return (
    <Row
      gap={0}
      align="stretch"
      wraps
      role="tablist"
      onLayout={measure}
      style={{ borderRadius: 14, backgroundColor: colours.line }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minWidth, borderColor: colours.line },
              isSelected && { backgroundColor: colours.raised },
            ]}
          >
            <Text {...LABEL_LOOK} isCentred numberOfLines={2}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1, flexShrink: 1, borderRadius: 14, borderWidth: 3, paddingHorizontal: 3 },
});
