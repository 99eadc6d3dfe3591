import type { MediaDevice } from "@stomp/phone/src/device/media";
import type { StandInTools } from "./standInTools";

export const createMediaStandIns: (tools: StandInTools) => MediaDevice = () => ({});
