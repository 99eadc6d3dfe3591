import { createAuthStandIns } from "./auth";
import { createBaseStandIns } from "./base";
import { createHealthStandIns } from "./health";
import { createImportsStandIns } from "./imports";
import { createMediaStandIns } from "./media";
import { createNotificationsStandIns } from "./notifications";
import { createPaymentsStandIns } from "./payments";
import { createRecordingStandIns } from "./recording";
import { createWatchStandIns } from "./watch";
import type { StandInTools } from "./standInTools";

/** The stand-ins that the preview and the tests share, each with the means to steer it. */
export function createDeviceStandIns(tools: StandInTools) {
  return {
    ...createBaseStandIns(tools),
    ...createAuthStandIns(tools),
    ...createHealthStandIns(tools),
    ...createImportsStandIns(tools),
    ...createMediaStandIns(tools),
    ...createNotificationsStandIns(tools),
    ...createPaymentsStandIns(tools),
    ...createRecordingStandIns(tools),
    ...createWatchStandIns(tools),
  };
}

export type DeviceStandIns = ReturnType<typeof createDeviceStandIns>;
