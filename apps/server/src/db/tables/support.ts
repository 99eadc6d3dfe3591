export type SupportTables = Record<never, never>;
