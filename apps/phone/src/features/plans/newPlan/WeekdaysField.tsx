import { daysOf, weekOf } from "@stomp/rules/calendar";
import { DAYS_A_WEEK } from "@stomp/rules/plans/plan";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Row } from "../../../ui/layout";
import { Text } from "../../../ui/Text";
import { Field } from "../../../ui/TextField";
import { useTheme } from "../../../ui/theme";
import { Touchable } from "../../../ui/Touchable";
import { useToday } from "../../../ui/useNow";
import type { PlanControl } from "./PresentRunningFields";
import { newPlanTexts } from "./texts";

export function WeekdaysField({ control }: { control: PlanControl }) {
  const t = useTexts(newPlanTexts);
  const format = useFormat();
  const { colours } = useTheme();
  const { field, fieldState } = useController({ control, name: "weekdays" });
  const days = daysOf(weekOf(useToday()));

  return (
    <Field
      label={t("weekdays")}
      hint={t("weekdaysHint")}
      error={fieldState.error && t("weekdaysProblem", DAYS_A_WEEK)}
    >
      <Row gap={3}>
        {days.map((day, weekday) => {
          const isChosen = field.value.includes(weekday);
          const others = field.value.filter((other) => other !== weekday);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={isChosen}
              onPress={() => field.onChange(isChosen ? others : [...others, weekday])}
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
                {format.day(day, "weekday")}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ day: { flex: 1, minWidth: 0, borderRadius: 14 } });
