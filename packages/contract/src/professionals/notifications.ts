import * as z from "zod";
import { id } from "../common";
import { defineNotification } from "../notifications/kind";
import { linkState, side } from "./schemas";

const appointmentChange = z.enum(["booked", "moved", "cancelled"]);
export type AppointmentChange = z.infer<typeof appointmentChange>;

export const professionalApplied = defineNotification("professionalApplied", z.object({}));

export const professionalDecided = defineNotification(
  "professionalDecided",
  z.object({ isApproved: z.boolean() }),
);

export const linkChanged = defineNotification(
  "linkChanged",
  z.object({ recipient: side, state: linkState }),
);

export const taskAssigned = defineNotification(
  "taskAssigned",
  z.object({ linkId: id, dueAtMs: z.int() }),
);

export const mealPlanAssigned = defineNotification("mealPlanAssigned", z.object({}));

export const appointmentChanged = defineNotification(
  "appointmentChanged",
  z.object({ recipient: side, linkId: id, change: appointmentChange, startAtMs: z.int() }),
);
