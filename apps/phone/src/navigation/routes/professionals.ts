export type ProfessionalsRoutes = Record<never, never>;
