import type { MediaDevice } from "../../device/media";

export function createMediaDevice(): MediaDevice {
  return {};
}
