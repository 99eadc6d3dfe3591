import { ACTIVITY_FLAGS } from "@stomp/rules/activities/flags";
import { SOURCES, SPORTS } from "@stomp/rules/activities/sport";
import { ACTIVITY_STATUSES } from "@stomp/rules/activities/summary";
import * as z from "zod";
import { day, id, instantMs, text } from "../common";

export const MAX_TITLE_LENGTH = 80;

const cut = z
  .object({ fromMs: instantMs, toMs: instantMs })
  .refine(({ fromMs, toMs }) => fromMs <= toMs, "A cut cannot end before it starts");

/** What the athlete can change. */
export const activityDetails = z.object({
  sport: z.enum(SPORTS),
  /** Null leaves the title to the app, which words it in the reader's language. */
  title: text(MAX_TITLE_LENGTH).nullable().default(null),
  cuts: z.array(cut).max(200).default([]),
});
export type ActivityDetails = z.infer<typeof activityDetails>;

export const activity = activityDetails.extend({
  id,
  source: z.enum(SOURCES),
  /** Where the athlete was living when it was recorded, and the date that it was there. */
  timeZone: z.string(),
  day,
  status: z.enum(ACTIVITY_STATUSES),
  flags: z.array(z.enum(ACTIVITY_FLAGS)),
  startAt: z.iso.datetime(),
  endAt: z.iso.datetime(),
  distanceM: z.number(),
  movingS: z.int(),
  pausedS: z.int(),
  ascentM: z.number(),
  avgCadence: z.int().nullable(),
  pointCount: z.int(),
  excludedCount: z.int(),
  sketch: z.array(z.string()),
  cells: z.object({ captured: z.int(), defended: z.int(), contested: z.int(), private: z.int() }),
  xp: z.object({ distance: z.int(), cells: z.int(), total: z.int() }),
});
export type Activity = z.infer<typeof activity>;
