export type CreditsTables = Record<never, never>;
