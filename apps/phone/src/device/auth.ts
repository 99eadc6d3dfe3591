export type AuthDevice = Record<never, never>;
