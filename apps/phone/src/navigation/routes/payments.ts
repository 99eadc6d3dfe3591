export type PaymentsRoutes = Record<never, never>;
