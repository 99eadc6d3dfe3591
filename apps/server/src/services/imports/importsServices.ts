import type { Environment } from "../../settings";

export type ImportsServices = Record<never, never>;

export const createImportsServices: (environment: Environment) => ImportsServices = () => ({});
