import type { ImportsDevice } from "@stomp/phone/src/device/imports";
import type { StandInTools } from "./standInTools";

export const createImportsStandIns: (tools: StandInTools) => ImportsDevice = () => ({});
