import type { HealthDevice } from "../../device/health";
import { DayPicker, TimePicker } from "./pickers";

export function createHealthDevice(): HealthDevice {
  return { DayPicker, TimePicker };
}
