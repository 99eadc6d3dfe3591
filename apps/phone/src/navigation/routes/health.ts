export type HealthRoutes = Record<never, never>;
