import { FLOWS } from "@stomp/rules/health/cycle";
import { STEP_SOURCES } from "@stomp/rules/health/steps";
import type { Day } from "@stomp/rules/time";
import * as z from "zod";
import { day, numberIn, text } from "../common";

export const WEIGHT_RANGE_KG = { min: 20, max: 400 };
export const BODY_FAT_RANGE_PCT = { min: 2, max: 75 };
export const MAX_DAY_STEPS = 300_000;

const kg = numberIn(WEIGHT_RANGE_KG);

export const weighIn = z.object({
  day,
  kg,
  bodyFatPct: numberIn(BODY_FAT_RANGE_PCT).nullable(),
  source: z.enum(["manual", "health"]),
});
export type WeighIn = z.infer<typeof weighIn>;

export const weightGoal = z.object({ startKg: kg, targetKg: kg, targetDay: day });

export const stepDay = z.object({
  day,
  source: z.enum(STEP_SOURCES),
  steps: z.int().min(0).max(MAX_DAY_STEPS),
});

/** The counter is "health" for the health store, and a phone's writer id for its own count. */
export function stepDayId(day: Day, counter: string): string {
  return `${day}_${counter}`;
}

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const moodEntry = z.object({ day, mood: z.literal(MOODS), note: text(1000) });
export type MoodEntry = z.infer<typeof moodEntry>;

export const SYMPTOMS = [
  "cramps",
  "headache",
  "bloating",
  "tenderBreasts",
  "backache",
  "tiredness",
  "moodSwings",
  "nausea",
  "acne",
  "poorSleep",
] as const;

export const cycleDay = z.object({
  day,
  flow: z.enum(FLOWS),
  symptoms: z.array(z.enum(SYMPTOMS)).max(SYMPTOMS.length),
});
export type CycleDay = z.infer<typeof cycleDay>;
