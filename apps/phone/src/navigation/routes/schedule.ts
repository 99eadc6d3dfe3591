export type ScheduleRoutes = Record<never, never>;
