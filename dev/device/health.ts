import type { HealthDevice } from "@stomp/phone/src/device/health";
import type { StandInTools } from "./standInTools";

export const createHealthStandIns: (tools: StandInTools) => HealthDevice = () => ({});
