import { StyleSheet } from "react-native";
import { Row } from "./layout";
import type { Option } from "./Select";
import { Text, useReadableWidth } from "./Text";
import { useTheme } from "./theme";
import { Touchable } from "./Touchable";
import { useSize } from "./useSize";

const BORDER = 3;
const PADDING = 3;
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
  const [longestLabel = ""] = options.map(({ label }) => label).sort((a, b) => b.length - a.length);
  const evenWidth = useReadableWidth(longestLabel, LABEL_LOOK) + 2 * (BORDER + PADDING);
  const fitsEvenly = evenWidth * options.length <= (size?.width ?? Infinity);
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
              fitsEvenly && styles.even,
              { borderColor: colours.line },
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
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: 14,
    borderWidth: BORDER,
    paddingHorizontal: PADDING,
  },
  even: { flexBasis: 0 },
});
