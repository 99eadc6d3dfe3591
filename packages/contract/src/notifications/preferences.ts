import * as z from "zod";
import { minuteOfDay } from "../common";
import { definePreference } from "../sync/preference";

export const quietHoursPreference = definePreference(
  "quietHours",
  z.object({ isOn: z.boolean(), fromMinute: minuteOfDay, untilMinute: minuteOfDay }),
  { isOn: false, fromMinute: 22 * 60, untilMinute: 7 * 60 },
);
