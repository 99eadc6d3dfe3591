import type { HealthDevice } from "@stomp/phone/src/device/health";
import { createFakePickers } from "./fakePickers";
import type { StandInTools } from "./standInTools";

export function createHealthStandIns(tools: StandInTools) {
  return createFakePickers(tools) satisfies HealthDevice;
}
