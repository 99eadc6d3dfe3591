import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { RecordingDevice } from "../../device/recording";
import { location } from "./location";
import { stepCounter } from "./stepCounter";
import { straps } from "./straps";
import { voice } from "./voice";

const KEEP_AWAKE_TAG = "recording";

export function createRecordingDevice(): RecordingDevice {
  return {
    location,
    stepCounter,
    voice,
    straps,
    keepAwake() {
      void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      return () => void deactivateKeepAwake(KEEP_AWAKE_TAG);
    },
  };
}
