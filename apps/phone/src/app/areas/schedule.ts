import { addAgendaSource } from "../../features/schedule/agenda";
import { EditLoggedActivityRow, LogActivitySheet } from "../../features/schedule/LogActivitySheet";
import { NextWorkoutCard } from "../../features/schedule/NextWorkoutCard";
import { keepRemindersPlanned } from "../../features/schedule/reminders";
import { RemindersScreen } from "../../features/schedule/RemindersScreen";
import { ScheduleMenuRow, ScheduleScreen } from "../../features/schedule/ScheduleScreen";
import { workoutAgenda } from "../../features/schedule/workouts";
import { WorkoutSheet } from "../../features/schedule/WorkoutSheet";
import type { Area } from "./area";

export const schedule: Area = {
  start(session) {
    addAgendaSource(session, workoutAgenda);
    return keepRemindersPlanned(session);
  },
  screens: { Schedule: ScheduleScreen, Reminders: RemindersScreen },
  sheets: { Workout: WorkoutSheet, LogActivity: LogActivitySheet },
  slots: {
    menuTraining: ScheduleMenuRow,
    homeCards: NextWorkoutCard,
    activityActions: EditLoggedActivityRow,
  },
};
