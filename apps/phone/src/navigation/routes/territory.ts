export type TerritoryRoutes = { Territory: undefined };
