import type { NotificationsDevice } from "@stomp/phone/src/device/notifications";
import type { StandInTools } from "./standInTools";

export const createNotificationsStandIns: (tools: StandInTools) => NotificationsDevice = () => ({});
