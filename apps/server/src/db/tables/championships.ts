export type ChampionshipsTables = Record<never, never>;
