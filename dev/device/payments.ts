import type { PaymentsDevice } from "@stomp/phone/src/device/payments";
import type { StandInTools } from "./standInTools";

export const createPaymentsStandIns: (tools: StandInTools) => PaymentsDevice = () => ({});
