import {
  ActivityDetailsSheet,
  ActivityScreen,
  ActivitySegmentsScreen,
} from "../../features/activities/ActivityScreen";
import { HistoryMenuRow, HistoryScreen } from "../../features/activities/HistoryScreen";
import { activityMigrations } from "../../features/activities/localActivities";
import { sendActivity } from "../../features/activities/sendActivity";
import type { Area } from "./area";

export const activities: Area = {
  migrations: activityMigrations,
  senders: { activity: sendActivity },
  screens: {
    History: HistoryScreen,
    Activity: ActivityScreen,
    ActivitySegments: ActivitySegmentsScreen,
  },
  sheets: { ActivityDetails: ActivityDetailsSheet },
  slots: { menuTraining: HistoryMenuRow },
};
