import { phoneRecord } from "../sync/recordKind";
import { stepDay, weighIn } from "./schemas";

export const healthRecords = {
  weight: phoneRecord(weighIn),
  /** One record a day and counter. See `stepDayId`. */
  steps: phoneRecord(stepDay),
};
