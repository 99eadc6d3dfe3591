import type { Environment } from "../../settings";

export type RoutesServices = Record<never, never>;

export const createRoutesServices: (environment: Environment) => RoutesServices = () => ({});
