export type LiveRoutes = Record<never, never>;
