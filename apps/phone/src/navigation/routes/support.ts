export type SupportRoutes = Record<never, never>;
