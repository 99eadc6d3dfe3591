import { SEXES } from "@stomp/rules/activities/body";
import { ACTIVITY_FLAGS } from "@stomp/rules/activities/flags";
import { SOURCES, SPORTS } from "@stomp/rules/activities/sport";
import { ACTIVITY_STATUSES } from "@stomp/rules/activities/summary";
import { LOAD_BASES, MAX_EFFORT } from "@stomp/rules/activities/trainingLoad";
import * as z from "zod";
import { day, id, instantMs, numberIn, text } from "../common";

export const MAX_TITLE_LENGTH = 80;

const cut = z
  .object({ fromMs: instantMs, toMs: instantMs })
  .refine(({ fromMs, toMs }) => fromMs <= toMs, "A cut cannot end before it starts");

/** What the athlete can change. An edit that leaves out the notes, effort or shoe keeps them. */
export const activityDetails = z.object({
  sport: z.enum(SPORTS),
  /** Null leaves the title to the app, which words it in the reader's language. */
  title: text(MAX_TITLE_LENGTH).nullable().default(null),
  cuts: z.array(cut).max(200).default([]),
  notes: text(2000).nullish(),
  /** How hard it felt. */
  effort: z.int().min(1).max(MAX_EFFORT).nullish(),
  shoeId: id.nullish(),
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
  avgHeartRateBpm: z.int().nullable(),
  calories: z.int(),
  trainingLoad: z.number(),
  loadBasis: z.enum(LOAD_BASES),
  bestEfforts: z.array(z.object({ distanceM: z.int(), timeS: z.int() })),
  pointCount: z.int(),
  excludedCount: z.int(),
  sketch: z.array(z.string()),
  cells: z.object({ captured: z.int(), defended: z.int(), contested: z.int(), private: z.int() }),
  xp: z.object({ distance: z.int(), cells: z.int(), total: z.int() }),
});
export type Activity = z.infer<typeof activity>;

/** An activity as others see it. Its sketch and totals come from the clipped track alone. */
export const sharedActivity = activity.pick({
  sport: true,
  title: true,
  day: true,
  sketch: true,
  distanceM: true,
  movingS: true,
  ascentM: true,
});
export type SharedActivity = z.infer<typeof sharedActivity>;

export const BODY_RANGES = {
  birthYear: { min: 1900, max: 2100 },
  heightCm: { min: 100, max: 250 },
  restingHeartRateBpm: { min: 25, max: 110 },
  maxHeartRateBpm: { min: 120, max: 230 },
};

export const bodyData = z.object({
  sex: z.enum(SEXES).nullable(),
  birthYear: numberIn(BODY_RANGES.birthYear).nullable(),
  heightCm: numberIn(BODY_RANGES.heightCm).nullable(),
  restingHeartRateBpm: numberIn(BODY_RANGES.restingHeartRateBpm).nullable(),
  maxHeartRateBpm: numberIn(BODY_RANGES.maxHeartRateBpm).nullable(),
});

export const SHOE_RANGES = {
  earlierM: { min: 0, max: 5_000_000 },
  replaceAtM: { min: 100_000, max: 5_000_000 },
};

export const shoe = z.object({
  name: text(60).min(1),
  /** Run in them before they were added here. */
  earlierM: numberIn(SHOE_RANGES.earlierM).nullable(),
  replaceAtM: numberIn(SHOE_RANGES.replaceAtM),
  isRetired: z.boolean(),
});
export type Shoe = z.infer<typeof shoe>;
