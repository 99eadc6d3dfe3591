export type ImportsDevice = Record<never, never>;
