import type { HealthDevice } from "../../device/health";

export function createHealthDevice(): HealthDevice {
  return {};
}
