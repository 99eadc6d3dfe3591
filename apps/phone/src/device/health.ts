export type HealthDevice = Record<never, never>;
