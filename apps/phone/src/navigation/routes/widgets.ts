export type WidgetsRoutes = Record<never, never>;
