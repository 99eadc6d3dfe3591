export type RankingsRoutes = Record<never, never>;
