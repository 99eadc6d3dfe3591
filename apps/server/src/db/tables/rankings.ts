export type RankingsTables = Record<never, never>;
