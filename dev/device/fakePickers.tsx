import { day } from "@stomp/contract/common";
import type { DayLimits, PickerProps } from "@stomp/phone/src/device/health";
import { MINUTE_MS, type Day } from "@stomp/rules/time";
import type { WallClock } from "@stomp/rules/wallClock";
import { useEffect, useEffectEvent, useState } from "react";
import { Button, Text, TextInput } from "react-native";
import type { StandInTools } from "./standInTools";

type TypedPickerProps<Value> = Omit<PickerProps<Value>, "value"> & {
  text: string;
  /** Null for what the system's picker would not offer. */
  parse(text: string): Value | null;
};

/** The pickers as a dialog to type into: a day as 2027-03-02, a time as 18:30. */
export function createFakePickers({ present }: StandInTools) {
  function PresentedPicker<Value>(props: TypedPickerProps<Value>) {
    const open = useEffectEvent(() =>
      present<Value | null>((finish) => <TypedPicker {...props} onClose={finish} />).then(
        props.onClose,
      ),
    );
    useEffect(() => void open(), []);
    return null;
  }

  function DayPicker({ value, min, max, ...props }: PickerProps<Day> & DayLimits) {
    const isOffered = (text: string) =>
      day.safeParse(text).success && text >= (min ?? text) && text <= (max ?? text);
    return (
      <PresentedPicker {...props} text={value} parse={(text) => (isOffered(text) ? text : null)} />
    );
  }

  function TimePicker({ value, ...props }: PickerProps<number>) {
    const text = new Date(value * MINUTE_MS).toISOString().slice(11, 16);
    return <PresentedPicker {...props} text={text} parse={parseTime} />;
  }

  function DayAndTimePicker({ value, onClose, ...props }: PickerProps<WallClock> & DayLimits) {
    const [day, setDay] = useState<Day | null>(null);
    return day ? (
      <TimePicker
        title={props.title}
        value={value.minuteOfDay}
        onClose={(minuteOfDay) => onClose(minuteOfDay === null ? null : { day, minuteOfDay })}
      />
    ) : (
      <DayPicker
        {...props}
        value={value.day}
        onClose={(picked) => (picked ? setDay(picked) : onClose(null))}
      />
    );
  }

  return { DayPicker, TimePicker, DayAndTimePicker };
}

function parseTime(text: string): number | null {
  const match = /^([01]?\d|2[0-3]):([0-5]\d)$/.exec(text);
  return match && Number(match[1]) * 60 + Number(match[2]);
}

function TypedPicker<Value>({ title, text, parse, onClose }: TypedPickerProps<Value>) {
  const [typed, setTyped] = useState(text);
  const picked = parse(typed);
  return (
    <>
      <Text style={{ fontSize: 17, fontWeight: "600" }}>{title}</Text>
      <TextInput
        aria-label="Picked value"
        value={typed}
        onChangeText={setTyped}
        style={{ padding: 8, borderWidth: 1, borderRadius: 8 }}
      />
      <Button title="OK" disabled={picked === null} onPress={() => onClose(picked)} />
      <Button title="Cancel" color="grey" onPress={() => onClose(null)} />
    </>
  );
}
