export type ChampionshipsRoutes = Record<never, never>;
