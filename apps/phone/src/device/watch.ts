export type WatchDevice = Record<never, never>;
