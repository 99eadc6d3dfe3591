import { daysOf, firstOfMonth, isInRange, monthOf, weekOf } from "@stomp/rules/calendar";
import { chunksOf } from "@stomp/rules/lists";
import type { Day } from "@stomp/rules/time";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../i18n/wording";
import { Card } from "./Card";
import { Icon, type IconSource } from "./Icon";
import { Row } from "./layout";
import { Pager } from "./Pager";
import { Text } from "./Text";
import { useTheme, type ColourName } from "./theme";
import { Touchable } from "./Touchable";
import { useToday } from "./useNow";

/** Drawn under a day's number as its icon, or else as a dot. Screen readers get the label. */
export type DayMark = { label: string; colour: ColourName; icon?: IconSource; isHollow?: boolean };

type MonthCalendarProps = {
  /** Any day of the month that is shown. */
  month: Day;
  selected?: Day;
  /** The last day that can be reached. */
  max?: Day;
  markOf(day: Day): DayMark | undefined;
  onMonthChange(firstDay: Day): void;
  onSelect(day: Day): void;
};

export function MonthCalendar({
  month,
  selected,
  max,
  markOf,
  onMonthChange,
  onSelect,
}: MonthCalendarProps) {
  const format = useFormat();
  const today = useToday();
  const range = monthOf(month);
  const weeks = chunksOf(daysOf({ from: weekOf(range.from).from, to: weekOf(range.to).to }), 7);
  return (
    <Card isFlush style={styles.card}>
      <Pager
        title={format.day(month, "month")}
        hasLater={!max || range.to < max}
        onStep={(step) => onMonthChange(firstOfMonth(month, step))}
      />
      <Row gap={0} aria-hidden>
        {daysOf(weekOf(month)).map((day) => (
          <Text key={day} variant="tiny" isCentred style={styles.column}>
            {format.day(day, "weekdayLetter")}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap={0}>
          {week.map((day) => (
            <View key={day} style={styles.column}>
              {isInRange(day, range) && (
                <DayCell
                  day={day}
                  mark={markOf(day)}
                  isToday={day === today}
                  isSelected={day === selected}
                  isDisabled={max !== undefined && day > max}
                  onPress={() => onSelect(day)}
                />
              )}
            </View>
          ))}
        </Row>
      ))}
    </Card>
  );
}

type DayCellProps = {
  day: Day;
  mark: DayMark | undefined;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
};

function DayCell({ day, mark, isToday, isSelected, isDisabled, onPress }: DayCellProps) {
  const { colours } = useTheme();
  const name = useFormat().day(day, "long");
  return (
    <Touchable
      label={mark ? `${name}: ${mark.label}` : name}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, { borderColor: isSelected ? colours.accent : "transparent" }]}
    >
      <Text variant={isToday ? "strong" : "body"} colour={isToday ? "accent" : "text"}>
        {new Date(day).getUTCDate()}
      </Text>
      <View style={styles.mark}>{mark && <Mark {...mark} />}</View>
    </Touchable>
  );
}

function Mark({ icon, colour, isHollow }: DayMark) {
  const tint = useTheme().colours[colour];
  if (icon) return <Icon icon={icon} colour={colour} size={16} />;
  return (
    <View style={[styles.dot, { borderColor: tint }, !isHollow && { backgroundColor: tint }]} />
  );
}

const styles = StyleSheet.create({
  card: { padding: 8 },
  column: { flex: 1 },
  cell: { minWidth: 0, alignItems: "center", paddingVertical: 2, borderWidth: 2, borderRadius: 12 },
  mark: { height: 16, justifyContent: "center" },
  dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5 },
});
