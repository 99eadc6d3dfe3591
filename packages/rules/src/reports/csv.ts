import type { Day } from "../time";
import { METRICS, valueOf, type Metric, type Totals } from "./totals";

const COLUMN_NAMES: Record<Metric, string> = {
  distanceM: "distance_m",
  movingS: "moving_s",
  runSpeedMps: "run_pace_s_per_km",
  load: "training_load",
  cells: "cells_captured",
  weightKg: "weight_kg",
  foodKcal: "food_kcal",
  waterMl: "water_ml",
  steps: "steps",
  mood: "mood_1_to_5",
};

/** A row a day. It holds only dates and numbers, so nothing in it needs quoting. */
export function reportCsv(rows: readonly { day: Day; totals: Totals }[]): string {
  const header = ["date", ...METRICS.map((metric) => COLUMN_NAMES[metric])];
  const lines = rows.map(({ day, totals }) => [
    day,
    ...METRICS.map((metric) => cellOf(metric, totals)),
  ]);
  return [header, ...lines].map((cells) => `${cells.join(",")}\r\n`).join("");
}

function cellOf(metric: Metric, totals: Totals): string {
  const value = valueOf(metric, [totals]);
  if (value === null) return "";
  const written = metric === "runSpeedMps" ? 1000 / value : value;
  return String(Math.round(written * 100) / 100);
}
