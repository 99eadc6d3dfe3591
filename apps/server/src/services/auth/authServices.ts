import type { Environment } from "../../settings";

export type AuthServices = Record<never, never>;

export const createAuthServices: (environment: Environment) => AuthServices = () => ({});
