import * as z from "zod";
import { definePreference } from "../sync/preference";

export const cycleTrackingPreference = definePreference("cycleTracking", z.boolean(), false);
export const stepGoalPreference = definePreference(
  "stepGoal",
  z.int().min(1000).max(50_000),
  10_000,
);
export const activeKcalGoalPreference = definePreference(
  "activeKcalGoal",
  z.int().min(100).max(5000),
  600,
);
