import * as z from "zod";
import { definePreference } from "../sync/preference";

/** How long before an event its reminder comes. Null is never. */
export const eventReminderPreference = definePreference(
  "eventReminderMinutes",
  z.int().min(0).nullable(),
  60,
);
