import type { ImportsDevice } from "../../device/imports";

export function createImportsDevice(): ImportsDevice {
  return {};
}
