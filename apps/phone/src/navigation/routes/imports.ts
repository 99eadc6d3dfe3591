export type ImportsRoutes = Record<never, never>;
