import type { ManualActivity, Workout } from "@stomp/contract/schedule/schemas";

export type ScheduleRoutes = {
  Schedule: undefined;
  /** Starts from `body`, and adds a workout unless it is given the id of one. */
  Workout: { id?: string; body: Workout };
  Reminders: undefined;
  LogActivity: Partial<ManualActivity> | undefined;
};
