import { StyleSheet } from "react-native";
import { Row } from "./layout";
import type { Option } from "./Select";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { Touchable } from "./Touchable";

type SegmentedProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** A few short choices, all in sight: those that one line has no room for go on a second. */
export function Segmented<Value>({ options, value, onChange }: SegmentedProps<Value>) {
  const { colours } = useTheme();
  return (
    <Row
      gap={0}
      align="stretch"
      wraps
      role="tablist"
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
              { borderColor: colours.line },
              isSelected && { backgroundColor: colours.raised },
            ]}
          >
            <Text variant="label" isCentred isConfined numberOfLines={2}>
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
