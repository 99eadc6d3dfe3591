import type { AuthDevice } from "@stomp/phone/src/device/auth";
import type { StandInTools } from "./standInTools";

export const createAuthStandIns: (tools: StandInTools) => AuthDevice = () => ({});
