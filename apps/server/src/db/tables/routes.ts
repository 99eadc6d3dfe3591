import type { ExportRules } from "../exportRule";

export type RoutesTables = Record<never, never>;

export const routesExports: ExportRules<RoutesTables> = {};
