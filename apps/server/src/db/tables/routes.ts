export type RoutesTables = Record<never, never>;
