import {
  ActivityDetailsSheet,
  ActivityScreen,
  ActivitySegmentsScreen,
  ActivityShareSheet,
} from "../../features/activities/ActivityScreen";
import { BodyDataSheet } from "../../features/activities/body/BodyDataSheet";
import { HistoryScreen } from "../../features/activities/history/HistoryScreen";
import { activityMigrations } from "../../features/activities/localActivities";
import { GearMenuRows, HistoryMenuRow, RecordsMenuRow } from "../../features/activities/MenuRows";
import { recordMigrations } from "../../features/activities/records/personalRecords";
import { RecordHistoryScreen } from "../../features/activities/records/RecordHistoryScreen";
import { RecordsScreen } from "../../features/activities/records/RecordsScreen";
import { sendActivity } from "../../features/activities/sendActivity";
import { NewShoeSheet, ShoeSheet } from "../../features/activities/shoes/ShoeSheet";
import { ShoesScreen } from "../../features/activities/shoes/ShoesScreen";
import type { Area } from "./area";

export const activities: Area = {
  migrations: { ...activityMigrations, ...recordMigrations },
  senders: { activity: sendActivity },
  screens: {
    History: HistoryScreen,
    Activity: ActivityScreen,
    ActivitySegments: ActivitySegmentsScreen,
    Records: RecordsScreen,
    RecordHistory: RecordHistoryScreen,
    Shoes: ShoesScreen,
  },
  sheets: {
    ActivityDetails: ActivityDetailsSheet,
    ActivityShare: ActivityShareSheet,
    BodyData: BodyDataSheet,
    Shoe: ShoeSheet,
    NewShoe: NewShoeSheet,
  },
  slots: { menuTraining: HistoryMenuRow, menuProgress: RecordsMenuRow, menuGear: GearMenuRows },
};
