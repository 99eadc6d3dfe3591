import { PAYMENT_RETURN_PATH } from "../features/payments/payments";
import {
  PAYMENT_WEBHOOK_PATH,
  paymentHandlers,
  paymentRoutes,
} from "../workflows/payments/handlers";
import { sweepPayments } from "../workflows/payments/sweepPayments";
import type { Area } from "./area";

export const payments = {
  handlers: paymentHandlers,
  routes: [paymentRoutes],
  publicPaths: [PAYMENT_RETURN_PATH, PAYMENT_WEBHOOK_PATH],
  jobs: [sweepPayments],
} satisfies Area;
