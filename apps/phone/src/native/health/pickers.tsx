import DateTimePicker from "@react-native-community/datetimepicker";
import { HOUR_MS, MINUTE_MS, utcDay, type Day } from "@stomp/rules/time";
import { useState } from "react";
import { Platform } from "react-native";
import type { DayLimits, PickerProps } from "../../device/health";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { BottomSheet } from "../../ui/BottomSheet";
import { Button } from "../../ui/Button";
import { Column } from "../../ui/layout";
import { useTheme } from "../../ui/theme";

/** Days and clock times belong to no zone, so the pickers run in one whose clocks never change. */
const PICKER_ZONE = "UTC";
const ANY_MIDNIGHT_MS = Date.UTC(2020, 0, 1);

type SystemPickerProps = PickerProps<Date> & {
  mode: "date" | "time";
  minimumDate?: Date;
  maximumDate?: Date;
};

const SystemPicker = Platform.OS === "ios" ? IosPicker : AndroidPicker;

export function DayPicker({ title, value, min, max, onClose }: PickerProps<Day> & DayLimits) {
  const noonOf = (day: Day) => new Date(Date.parse(day) + 12 * HOUR_MS);
  return (
    <SystemPicker
      mode="date"
      title={title}
      value={noonOf(value)}
      minimumDate={min ? noonOf(min) : undefined}
      maximumDate={max ? noonOf(max) : undefined}
      onClose={(date) => onClose(date && utcDay(date.getTime()))}
    />
  );
}

export function TimePicker({ title, value, onClose }: PickerProps<number>) {
  return (
    <SystemPicker
      mode="time"
      title={title}
      value={new Date(ANY_MIDNIGHT_MS + value * MINUTE_MS)}
      onClose={(date) => onClose(date && date.getUTCHours() * 60 + date.getUTCMinutes())}
    />
  );
}

function AndroidPicker(props: SystemPickerProps) {
  // The library opens its dialog afresh whenever a callback changes, which would undo a choice in progress.
  const [{ onClose, ...picker }] = useState(props);
  const [handlers] = useState({
    onValueChange: (_: unknown, date: Date) => onClose(date),
    onDismiss: () => onClose(null),
  });
  return <DateTimePicker {...picker} {...handlers} timeZoneName={PICKER_ZONE} />;
}

function IosPicker({ title, value, onClose, ...picker }: SystemPickerProps) {
  const common = useTexts(commonTexts);
  const { localeTag } = useFormat();
  const { colours, isDark } = useTheme();
  const [picked, setPicked] = useState(value);
  return (
    <BottomSheet title={title} onClose={() => onClose(null)}>
      <Column style={{ paddingHorizontal: 16 }}>
        <DateTimePicker
          {...picker}
          value={picked}
          onValueChange={(_, date) => setPicked(date)}
          display={picker.mode === "date" ? "inline" : "spinner"}
          timeZoneName={PICKER_ZONE}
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
