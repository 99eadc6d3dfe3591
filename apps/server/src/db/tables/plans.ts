export type PlansTables = Record<never, never>;
