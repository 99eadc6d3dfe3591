import * as z from "zod";
import { id, instantMs } from "../common";
import { mealPlan } from "../nutrition/schemas";
import { phoneRecord, serverRecord } from "../sync/recordKind";
import { slotDetails, taskDetails } from "./schemas";

const origin = { linkId: id, professionalName: z.string() };

export const professionalsRecords = {
  assignedTask: serverRecord(taskDetails.extend(origin)),
  /** It has its task's id, and exists while the task is done. */
  taskMark: phoneRecord(z.object({ doneAtMs: instantMs })),
  appointment: serverRecord(slotDetails.extend(origin)),
  /** A professional's own plan, to start a client's from. */
  mealPlanTemplate: phoneRecord(mealPlan),
};
