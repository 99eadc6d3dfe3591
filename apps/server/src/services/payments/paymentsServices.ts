import type { Environment } from "../../settings";

export type PaymentsServices = Record<never, never>;

export const createPaymentsServices: (environment: Environment) => PaymentsServices = () => ({});
