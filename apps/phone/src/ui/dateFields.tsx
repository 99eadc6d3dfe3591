import { MINUTE_MS, type Day } from "@stomp/rules/time";
import { instantOf, wallClockAt, type WallClock } from "@stomp/rules/wallClock";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useDevice } from "../device/context";
import type { DayLimits } from "../device/health";
import { commonTexts } from "../i18n/commonTexts";
import type { Format } from "../i18n/format";
import { useFormat, useTexts } from "../i18n/wording";
import type { IconSource } from "./Icon";
import { ListRow } from "./ListRow";
import { Text } from "./Text";
import { useNowMs, useToday } from "./useNow";

const NOON_MINUTE = 12 * 60;

/** Each field is a row of a flush card, and opens the system's picker. */
type PickedFieldProps<Value> = {
  label: string;
  value: Value | null;
  error?: string;
  onChange(value: Value): void;
};

export function DayField({ value, min, max, onChange, ...row }: PickedFieldProps<Day> & DayLimits) {
  const { DayPicker } = useDevice();
  const format = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function close(day: Day | null): void {
    setIsOpen(false);
    if (day !== null) onChange(day);
  }

  const text = value && format.day(value, "withYear");
  const first = withinLimits(value ?? today, { min, max });
  return (
    <>
      <FieldRow {...row} icon={Calendar} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && <DayPicker title={row.label} value={first} min={min} max={max} onClose={close} />}
    </>
  );
}

/** Its value is the minutes since midnight. */
export function TimeField({ value, onChange, ...row }: PickedFieldProps<number>) {
  const { TimePicker } = useDevice();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function close(minuteOfDay: number | null): void {
    setIsOpen(false);
    if (minuteOfDay !== null) onChange(minuteOfDay);
  }

  const text = value === null ? null : clockTimeText(format, value);
  return (
    <>
      <FieldRow {...row} icon={Clock} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && <TimePicker title={row.label} value={value ?? NOON_MINUTE} onClose={close} />}
    </>
  );
}

/** Its value is an instant in milliseconds, picked in the athlete's zone. */
export function DateTimeField({
  value,
  min,
  max,
  onChange,
  ...row
}: PickedFieldProps<number> & DayLimits) {
  const { DayAndTimePicker } = useDevice();
  const format = useFormat();
  const nowMs = useNowMs();
  const [isOpen, setIsOpen] = useState(false);

  function close(picked: WallClock | null): void {
    setIsOpen(false);
    if (picked) onChange(instantOf(picked, format.timeZone));
  }

  const text = value === null ? null : format.dateTime(value);
  const { day, minuteOfDay } = wallClockAt(value ?? nowMs, format.timeZone);
  const first = { day: withinLimits(day, { min, max }), minuteOfDay };
  return (
    <>
      <FieldRow {...row} icon={Calendar} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DayAndTimePicker title={row.label} value={first} min={min} max={max} onClose={close} />
      )}
    </>
  );
}

export function clockTimeText(format: Format, minuteOfDay: number): string {
  return format.time(minuteOfDay * MINUTE_MS, "UTC");
}

function withinLimits(day: Day, { min, max }: DayLimits): Day {
  if (min && day < min) return min;
  return max && day > max ? max : day;
}

type FieldRowProps = {
  label: string;
  icon: IconSource;
  text: string | null;
  error?: string;
  onPress(): void;
};

function FieldRow({ label, icon, text, error, onPress }: FieldRowProps) {
  const common = useTexts(commonTexts);
  return (
    <>
      <ListRow title={label} icon={icon} value={text ?? common("choose")} onPress={onPress} />
      {error ? (
        <Text variant="caption" colour="danger" role="alert" style={{ margin: 16, marginTop: 0 }}>
          {error}
        </Text>
      ) : null}
    </>
  );
}
