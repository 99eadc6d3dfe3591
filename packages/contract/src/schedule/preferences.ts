import * as z from "zod";
import { minuteOfDay, weekday } from "../common";
import { definePreference } from "../sync/preference";

export const waterRemindersPreference = definePreference(
  "waterReminders",
  z.object({
    isOn: z.boolean(),
    fromMinute: minuteOfDay,
    untilMinute: minuteOfDay,
    everyHours: z.int().min(1).max(6),
  }),
  { isOn: false, fromMinute: 9 * 60, untilMinute: 19 * 60, everyHours: 2 },
);

/** Without a weekday it comes every day. */
export const weighInReminderPreference = definePreference(
  "weighInReminder",
  z.object({ isOn: z.boolean(), minuteOfDay, weekday: weekday.optional() }),
  { isOn: false, minuteOfDay: 7 * 60 + 30 },
);
