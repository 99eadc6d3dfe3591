import type { Environment } from "../../settings";

export type PlansServices = Record<never, never>;

export const createPlansServices: (environment: Environment) => PlansServices = () => ({});
