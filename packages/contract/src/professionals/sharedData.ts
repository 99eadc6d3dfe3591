import { ENTRY_KINDS } from "@stomp/rules/professionals/sharing";
import * as z from "zod";
import { activity } from "../activities/schemas";
import { day } from "../common";
import { cycleDay, moodEntry, stepDay, weighIn } from "../health/schemas";
import { meal, nutritionPlan } from "../nutrition/schemas";

export const journalEntry = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("mood"), body: moodEntry }),
  z.object({ kind: z.literal("cycleDay"), body: cycleDay }),
]);
export type JournalEntry = z.infer<typeof journalEntry>;

/** `version` names the entry exactly as the client saw it. */
export const entryConsent = z.object({
  kind: z.enum(ENTRY_KINDS),
  version: z.int().min(1),
  isShared: z.boolean(),
});
export type EntryConsent = z.infer<typeof entryConsent>;

/** Neither the track nor the athlete's notes. */
const activityTotals = activity.pick({
  id: true,
  sport: true,
  title: true,
  day: true,
  distanceM: true,
  movingS: true,
  calories: true,
});

/** A category that is not shared is null. */
export const sharedData = z.object({
  activities: z.array(activityTotals).nullable(),
  /** Pain is marked in the running plan, and is shared with the activities. */
  painDays: z.array(day).nullable(),
  weight: z.array(weighIn).nullable(),
  steps: z.array(stepDay).nullable(),
  entries: z.array(journalEntry),
});
export type SharedData = z.infer<typeof sharedData>;

export const sharedDiary = z.object({
  diary: z
    .object({
      meals: z.array(z.object({ id: z.string(), body: meal })),
      waterMl: z.number(),
      plan: nutritionPlan.nullable(),
    })
    .nullable(),
});
export type SharedDiary = z.infer<typeof sharedDiary>;
