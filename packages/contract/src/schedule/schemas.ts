import { SPORTS } from "@stomp/rules/activities/sport";
import { MINUTES_PER_DAY } from "@stomp/rules/wallClock";
import * as z from "zod";
import { activityDetails, MAX_TITLE_LENGTH } from "../activities/schemas";
import { day, instantMs, integerIn, minuteOfDay, numberIn, text, weekday } from "../common";

export const WORKOUT_RANGE_M = { min: 10, max: 1_000_000 };
export const MANUAL_RANGE_S = { min: 60, max: 24 * 3600 };

const training = z.object({
  sport: z.enum(SPORTS),
  title: text(MAX_TITLE_LENGTH),
  distanceM: numberIn(WORKOUT_RANGE_M).nullable(),
});

/** Its time is the clock's, wherever the athlete is. */
export const workout = training.extend({
  /** Its one day, or with weekdays the day from which it repeats. */
  day,
  weekdays: z.array(weekday).max(7),
  minuteOfDay,
  reminderMin: z.int().min(0).max(MINUTES_PER_DAY).nullable(),
});
export type Workout = z.infer<typeof workout>;

export const manualActivity = training.extend({
  ...activityDetails.pick({ effort: true, notes: true, shoeId: true }).shape,
  startAtMs: instantMs,
  durationS: integerIn(MANUAL_RANGE_S),
});
export type ManualActivity = z.infer<typeof manualActivity>;
