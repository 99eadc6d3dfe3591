import { GPS_SPORTS } from "@stomp/rules/activities/sport";
import { DEFAULT_STRIDE_M, STRIDE_RANGE_M } from "@stomp/rules/recording/treadmill";
import * as z from "zod";
import { numberIn } from "../common";
import { definePreference, type Preference } from "../sync/preference";

export const RECORDED_SPORTS = [...GPS_SPORTS, "treadmill"] as const;
export type RecordedSport = (typeof RECORDED_SPORTS)[number];

export const RUN_METRICS = [
  "distance",
  "movingTime",
  "averageTempo",
  "currentTempo",
  "cadence",
  "heartRate",
  "climb",
  "steps",
  "lapDistance",
  "lapTime",
  "lapTempo",
] as const;
export type RunMetric = (typeof RUN_METRICS)[number];

export const MAX_SHOWN_METRICS = 7;

/** What the run screen shows, in order. The first one leads. */
export const runMetricsPreferences: Record<RecordedSport, Preference<RunMetric[]>> = {
  run: metricsPreference("run", ["distance", "movingTime", "averageTempo", "cadence"]),
  walk: metricsPreference("walk", ["distance", "movingTime", "averageTempo", "steps"]),
  hike: metricsPreference("hike", ["distance", "movingTime", "averageTempo", "climb"]),
  cycle: metricsPreference("cycle", ["distance", "movingTime", "currentTempo", "climb"]),
  treadmill: metricsPreference("treadmill", ["distance", "movingTime", "averageTempo", "cadence"]),
};

export const lastSportPreference = definePreference("lastSport", z.enum(RECORDED_SPORTS), "run");
export const autoPausePreference = definePreference("autoPause", z.boolean(), true);
export const keepAwakePreference = definePreference("keepAwake", z.boolean(), false);
export const countdownPreference = definePreference("countdown", z.boolean(), false);
export const voiceCuesPreference = definePreference("voiceCues", z.boolean(), true);
export const stridePreference = definePreference(
  "strideM",
  numberIn(STRIDE_RANGE_M),
  DEFAULT_STRIDE_M,
);

function metricsPreference(sport: RecordedSport, defaults: RunMetric[]): Preference<RunMetric[]> {
  const metrics = z.array(z.enum(RUN_METRICS)).min(1).max(MAX_SHOWN_METRICS);
  return definePreference(`${sport}Metrics`, metrics, defaults);
}
