import type { Day } from "@stomp/rules/time";
import type { ComponentType } from "react";

/** A system picker is open while it is mounted, and closes with a value or, if dismissed, null. */
export type PickerProps<Value> = {
  title: string;
  value: Value;
  onClose(picked: Value | null): void;
};

export type DayLimits = { min?: Day; max?: Day };

export type HealthDevice = {
  DayPicker: ComponentType<PickerProps<Day> & DayLimits>;
  /** Picks the minutes since midnight. */
  TimePicker: ComponentType<PickerProps<number>>;
};
