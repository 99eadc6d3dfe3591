import { phoneRecord } from "../sync/recordKind";
import { workout } from "./schemas";

export const scheduleRecords = {
  workout: phoneRecord(workout),
};
