import type { Day } from "@stomp/rules/time";
import type { WallClock } from "@stomp/rules/wallClock";
import type { ComponentType, ReactNode } from "react";
import type { BaseDevice } from "./base";

/** A system picker is open while it is mounted, and closes with a value or, if dismissed, null. */
export type PickerProps<Value> = {
  title: string;
  value: Value;
  onClose(picked: Value | null): void;
};

export type DayLimits = { min?: Day; max?: Day };

export type BarcodeCameraProps = {
  /** Called again and again while a code is in view. */
  onScan(barcode: string): void;
  whenDenied: ReactNode;
};

/** Open Food Facts asks each app to name itself and a contact in its User-Agent. */
export type FoodFactsService = Pick<BaseDevice, "serverUrl" | "fetch"> & { userAgent: string };

export type HealthDevice = {
  DayPicker: ComponentType<PickerProps<Day> & DayLimits>;
  /** Picks the minutes since midnight. */
  TimePicker: ComponentType<PickerProps<number>>;
  DayAndTimePicker: ComponentType<PickerProps<WallClock> & DayLimits>;
  /** Asks for the camera when it is mounted. */
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  /** The rows of the bundled food table, which stay out of memory until this is called. */
  loadFoodTable(): Promise<string[]>;
  foodFacts: FoodFactsService;
};
