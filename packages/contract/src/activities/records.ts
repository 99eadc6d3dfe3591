import { phoneRecord, serverRecord } from "../sync/recordKind";
import { activity, bodyData, shoe } from "./schemas";

export const activitiesRecords = {
  activity: serverRecord(activity),
  /** One for each athlete. Weight has a history, so it is a record of the health area. */
  bodyData: phoneRecord(bodyData),
  shoe: phoneRecord(shoe),
};
