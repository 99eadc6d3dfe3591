import type { PaymentsServices } from "@stomp/server/services/payments/paymentsServices";
import type { CreateStandIns } from "./standIn";

export const createPaymentsStandIns: CreateStandIns<PaymentsServices> = () => ({});
