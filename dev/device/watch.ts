import type { WatchDevice } from "@stomp/phone/src/device/watch";
import type { StandInTools } from "./standInTools";

export const createWatchStandIns: (tools: StandInTools) => WatchDevice = () => ({});
