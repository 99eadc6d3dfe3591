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
  const base = createBaseStandIns(tools);
  return {
    ...base,
    ...createAuthStandIns(tools, base),
    ...createHealthStandIns(tools),
    ...createImportsStandIns(tools, base),
    ...createMediaStandIns(tools),
    ...createNotificationsStandIns(tools),
    ...createPaymentsStandIns(tools, base),
    ...createRecordingStandIns(tools),
    ...createWatchStandIns(tools),
  };
}

export type DeviceStandIns = ReturnType<typeof createDeviceStandIns>;
