export type MessagesRoutes = Record<never, never>;
