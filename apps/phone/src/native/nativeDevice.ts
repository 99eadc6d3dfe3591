import type { Device } from "../device/device";
import { createAuthDevice } from "./auth/authDevice";
import { createBaseDevice } from "./base/baseDevice";
import { createHealthDevice } from "./health/healthDevice";
import { createImportsDevice } from "./imports/importsDevice";
import { createMediaDevice } from "./media/mediaDevice";
import { createNotificationsDevice } from "./notifications/notificationsDevice";
import { createPaymentsDevice } from "./payments/paymentsDevice";
import { createRecordingDevice } from "./recording/recordingDevice";
import { createWatchDevice } from "./watch/watchDevice";

/** Call it while the entry file loads, since it defines the background tasks. */
export function createNativeDevice(serverUrl: string): Device {
  return {
    ...createBaseDevice(serverUrl),
    ...createAuthDevice(),
    ...createHealthDevice(),
    ...createImportsDevice(),
    ...createMediaDevice(),
    ...createNotificationsDevice(),
    ...createPaymentsDevice(),
    ...createRecordingDevice(),
    ...createWatchDevice(),
  };
}
