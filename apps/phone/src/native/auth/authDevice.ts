import type { AuthDevice } from "../../device/auth";

export function createAuthDevice(): AuthDevice {
  return {};
}
