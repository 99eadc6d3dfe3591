import type { RecordingDevice } from "../../device/recording";
import { location } from "./location";

export function createRecordingDevice(): RecordingDevice {
  return { location };
}
