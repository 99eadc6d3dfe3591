export type CreditsRoutes = Record<never, never>;
