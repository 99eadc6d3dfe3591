export type PlansRoutes = Record<never, never>;
