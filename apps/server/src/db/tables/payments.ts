import type { ExportRules } from "../exportRule";

export type PaymentsTables = Record<never, never>;

export const paymentsExports: ExportRules<PaymentsTables> = {};
