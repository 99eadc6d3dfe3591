export type WatchRoutes = Record<never, never>;
