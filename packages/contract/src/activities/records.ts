import { serverRecord } from "../sync/recordKind";
import { activity } from "./schemas";

export const activitiesRecords = {
  activity: serverRecord(activity),
};
