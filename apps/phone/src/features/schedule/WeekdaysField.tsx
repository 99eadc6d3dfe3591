import { withPresence } from "@stomp/rules/lists";
import { StyleSheet } from "react-native";
import { Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { Field, type FieldProps } from "../../ui/TextField";
import { useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { useWeekdayOptions } from "./useAgenda";

type WeekdaysFieldProps = FieldProps & { value: number[]; onChange(weekdays: number[]): void };

export function WeekdaysField({ value: chosen, onChange, ...field }: WeekdaysFieldProps) {
  const { colours } = useTheme();
  const options = useWeekdayOptions();
  return (
    <Field {...field}>
      <Row gap={3}>
        {options.map(({ value, label }) => {
          const isChosen = chosen.includes(value);
          return (
            <Touchable
              key={value}
              role="checkbox"
              aria-checked={isChosen}
              onPress={() => onChange(withPresence(chosen, value, !isChosen))}
              style={[styles.day, { backgroundColor: isChosen ? colours.accent : colours.card }]}
            >
              <Text
                variant="label"
                colour={isChosen ? "onAccent" : "text"}
                isCentred
                isConfined
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ day: { flex: 1, minWidth: 0, borderRadius: 14 } });
