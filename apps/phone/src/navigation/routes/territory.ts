export type TerritoryRoutes = Record<never, never>;
