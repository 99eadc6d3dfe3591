import type { ManualActivity, Workout } from "@stomp/contract/schedule/schemas";
import type { Day } from "@stomp/rules/time";

export type ScheduleRoutes = {
  Schedule: { day: Day } | undefined;
  /** Starts from `body`, and adds a workout unless it is given the id of one. */
  Workout: { id?: string; body: Workout };
  Reminders: undefined;
  /** A saved track never changes, so an edit logs the activity again and deletes the one it replaces. */
  LogActivity: { values: Partial<ManualActivity>; replacedId?: string } | undefined;
};
