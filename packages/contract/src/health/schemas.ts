import { STEP_SOURCES } from "@stomp/rules/health/steps";
import type { Day } from "@stomp/rules/time";
import * as z from "zod";
import { day } from "../common";

export const WEIGHT_RANGE_KG = { min: 20, max: 400 };
export const BODY_FAT_RANGE_PCT = { min: 2, max: 75 };
export const MAX_DAY_STEPS = 300_000;

export const weighIn = z.object({
  day,
  kg: z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max),
  bodyFatPct: z.number().min(BODY_FAT_RANGE_PCT.min).max(BODY_FAT_RANGE_PCT.max).nullable(),
  source: z.enum(["manual", "health"]),
});
export type WeighIn = z.infer<typeof weighIn>;

export const stepDay = z.object({
  day,
  source: z.enum(STEP_SOURCES),
  steps: z.int().min(0).max(MAX_DAY_STEPS),
});

/** The counter is "health" for the health store, and a phone's writer id for its own count. */
export function stepDayId(day: Day, counter: string): string {
  return `${day}_${counter}`;
}
