import { phoneRecord } from "../sync/recordKind";
import { cycleDay, moodEntry, stepDay, weighIn, weightGoal } from "./schemas";

export const healthRecords = {
  weight: phoneRecord(weighIn),
  /** One an athlete, under `SOLE_ID`. */
  weightGoal: phoneRecord(weightGoal),
  /** One record a day and counter. See `stepDayId`. */
  steps: phoneRecord(stepDay),
  /** One record a day, with the day as its id. */
  mood: phoneRecord(moodEntry),
  /** One record a day, with the day as its id. */
  cycleDay: phoneRecord(cycleDay),
};
