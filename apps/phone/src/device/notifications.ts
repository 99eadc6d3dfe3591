export type NotificationsDevice = Record<never, never>;
