import { MARATHON_M } from "@stomp/rules/activities/bestEfforts";
import { MARK_STATUSES } from "@stomp/rules/plans/marks";
import {
  DAYS_A_WEEK,
  GOALS_M,
  MAX_PLAN_WEEKS,
  PHASES,
  SESSION_KINDS,
} from "@stomp/rules/plans/plan";
import * as z from "zod";
import { day, id, instantMs, weekday } from "../common";

export const LONGEST_RUN_RANGE_M = { min: 0, max: 300_000 };
export const WEEKLY_RANGE_M = { min: 0, max: 400_000 };

export const planRequest = z.object({
  goalM: z.literal(GOALS_M),
  startDay: day,
  raceDay: day,
  weekdays: z.array(weekday).min(DAYS_A_WEEK.min).max(DAYS_A_WEEK.max),
  longestM: z.number().min(0).max(LONGEST_RUN_RANGE_M.max),
  weeklyM: z.number().min(0).max(WEEKLY_RANGE_M.max),
  /** A recent time over 5 km, which sets the paces until a better result comes. */
  fiveKilometreS: z.int().min(600).max(3600).nullable(),
});
export type PlanAnswers = z.infer<typeof planRequest>;

const week = z.object({
  number: z.int().min(0).max(MAX_PLAN_WEEKS),
  from: day,
  to: day,
  phase: z.enum(PHASES),
  isLighter: z.boolean(),
});

export const plannedSession = z.object({
  day,
  kind: z.enum(SESSION_KINDS),
  distanceM: z.int().min(1).max(MARATHON_M),
  repeats: z.int().min(1).max(20).optional(),
});

/** It keeps its sessions, so that a newer app never rewrites a plan that is under way. */
export const plan = planRequest.extend({
  /** Ties marks to this plan and not to the one that replaces it. */
  id,
  weeks: z
    .array(week)
    .min(1)
    .max(MAX_PLAN_WEEKS + 1),
  sessions: z
    .array(plannedSession)
    .min(1)
    .max(MAX_PLAN_WEEKS * 7),
});
export type Plan = z.infer<typeof plan>;

export const planMark = z.object({
  planId: id,
  sessionKey: z.string().regex(/^[\w-]{1,20}$/),
  status: z.enum(MARK_STATUSES),
  markedOn: day,
  markedAtMs: instantMs,
});
