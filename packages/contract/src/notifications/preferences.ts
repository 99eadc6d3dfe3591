import { MINUTES_PER_DAY } from "@stomp/rules/wallClock";
import * as z from "zod";
import { definePreference } from "../sync/preference";

const minuteOfDay = z.int().min(0).lt(MINUTES_PER_DAY);

export const quietHoursPreference = definePreference(
  "quietHours",
  z.object({ isOn: z.boolean(), fromMinute: minuteOfDay, untilMinute: minuteOfDay }),
  { isOn: false, fromMinute: 22 * 60, untilMinute: 7 * 60 },
);
