export type SocialRoutes = Record<never, never>;
