export type StoreRoutes = Record<never, never>;
