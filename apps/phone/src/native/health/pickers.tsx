import DateTimePicker from "@react-native-community/datetimepicker";
import type { Day } from "@stomp/rules/time";
import { instantOf, MINUTES_PER_DAY, wallClockAt, type WallClock } from "@stomp/rules/wallClock";
import { useState } from "react";
import { Platform } from "react-native";
import { useDevice } from "../../device/context";
import type { DayLimits, PickerProps } from "../../device/health";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { BottomSheet } from "../../ui/BottomSheet";
import { Button } from "../../ui/Button";
import { Column } from "../../ui/layout";
import { useTheme } from "../../ui/theme";

const ANY_DAY = "2020-01-01";

type DayAndTimeProps = PickerProps<WallClock> & DayLimits;
type SystemPickerProps<Mode> = DayAndTimeProps & { mode: Mode };

const SystemPicker = Platform.OS === "ios" ? IosPicker : AndroidPicker;

export function DayPicker({ value, onClose, ...props }: PickerProps<Day> & DayLimits) {
  const noon = { day: value, minuteOfDay: MINUTES_PER_DAY / 2 };
  return (
    <SystemPicker
      {...props}
      mode="date"
      value={noon}
      onClose={(picked) => onClose(picked && picked.day)}
    />
  );
}

export function TimePicker({ title, value, onClose }: PickerProps<number>) {
  const time = { day: ANY_DAY, minuteOfDay: value };
  return (
    <SystemPicker
      title={title}
      mode="time"
      value={time}
      onClose={(picked) => onClose(picked && picked.minuteOfDay)}
    />
  );
}

/** Android has no picker for both, so it asks for the day and then for the time. */
export function DayAndTimePicker(props: DayAndTimeProps) {
  const { title, value, onClose } = props;
  const [day, setDay] = useState<Day | null>(null);
  if (Platform.OS === "ios") return <IosPicker {...props} mode="datetime" />;
  if (day)
    return <AndroidPicker title={title} mode="time" value={{ ...value, day }} onClose={onClose} />;
  return (
    <DayPicker
      {...props}
      value={value.day}
      onClose={(picked) => (picked ? setDay(picked) : onClose(null))}
    />
  );
}

function AndroidPicker({ mode, value, onClose, ...props }: SystemPickerProps<"date" | "time">) {
  const { timeZoneName, limitsOf, dateOf, wallClockOf } = usePickerZone();
  // The library opens its dialog afresh when the value or a callback changes, undoing a choice in progress.
  const [opened] = useState({
    value: dateOf(value),
    onValueChange: (_: unknown, date: Date) => onClose(wallClockOf(date)),
    onDismiss: () => onClose(null),
  });
  return (
    <DateTimePicker {...opened} {...limitsOf(props)} mode={mode} timeZoneName={timeZoneName} />
  );
}

function IosPicker({
  title,
  mode,
  value,
  onClose,
  ...limits
}: SystemPickerProps<"date" | "time" | "datetime">) {
  const common = useTexts(commonTexts);
  const { localeTag } = useFormat();
  const { colours, isDark } = useTheme();
  const { timeZoneName, limitsOf, dateOf, wallClockOf } = usePickerZone();
  const [picked, setPicked] = useState(value);
  return (
    <BottomSheet title={title} onClose={() => onClose(null)}>
      <Column style={{ paddingHorizontal: 16 }}>
        <DateTimePicker
          {...limitsOf(limits)}
          mode={mode}
          value={dateOf(picked)}
          onValueChange={(_, date) => setPicked(wallClockOf(date))}
          display={mode === "date" ? "inline" : "spinner"}
          timeZoneName={timeZoneName}
          locale={localeTag}
          accentColor={colours.accent}
          themeVariant={isDark ? "dark" : "light"}
          style={{ alignSelf: "center" }}
        />
        <Button label={common("done")} onPress={() => onClose(picked)} />
      </Column>
    </BottomSheet>
  );
}

/** The pickers run in the phone's zone, since Android reads their limits in it whatever they are told. */
function usePickerZone() {
  const { timeZone } = useDevice().readLocale();
  const dateOf = (wallClock: WallClock) => new Date(instantOf(wallClock, timeZone));
  return {
    timeZoneName: timeZone,
    dateOf,
    wallClockOf: (date: Date) => wallClockAt(date.getTime(), timeZone),
    limitsOf: ({ min, max }: DayLimits) => ({
      minimumDate: min ? dateOf({ day: min, minuteOfDay: 0 }) : undefined,
      maximumDate: max ? dateOf({ day: max, minuteOfDay: MINUTES_PER_DAY - 1 }) : undefined,
    }),
  };
}
