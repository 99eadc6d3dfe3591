import type { RecordingDevice } from "@stomp/phone/src/device/recording";
import { createFakeLocation } from "./fakeLocation";
import type { StandInTools } from "./standInTools";

export function createRecordingStandIns(tools: StandInTools) {
  return { location: createFakeLocation(tools) } satisfies RecordingDevice;
}
