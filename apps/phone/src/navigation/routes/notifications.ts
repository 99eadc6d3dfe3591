export type NotificationsRoutes = Record<never, never>;
