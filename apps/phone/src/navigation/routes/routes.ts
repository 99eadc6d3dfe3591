export type RoutesRoutes = Record<never, never>;
