import type { WatchDevice } from "../../device/watch";

export function createWatchDevice(): WatchDevice {
  return {};
}
