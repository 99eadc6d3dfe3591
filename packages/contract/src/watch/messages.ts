import { z } from "zod";
import { id, instantMs, position } from "../common";
import { RECORDED_SPORTS } from "../recording/preferences";

/** A phone that starts recording this soon after the watch has obeyed its start. */
export const HANDOVER_MS = 15_000;
const MAX_PHONE_LAG_M = 400;
const MAX_PHONE_LAG_SHARE = 0.2;
const MAX_READING = 1e7;

/** Whether the watch's recording counts instead, as when the phone stays at home or lies by the track. */
export function hasPhoneFallenBehind(phoneM: number, watchM: number): boolean {
  return watchM - phoneM > Math.max(MAX_PHONE_LAG_M, watchM * MAX_PHONE_LAG_SHARE);
}

const sport = z.enum(RECORDED_SPORTS);
const amount = z.number().min(0).max(MAX_READING);
const bpm = z.number().min(1).max(300);

function message<Type extends string, Fields extends z.ZodRawShape>(type: Type, fields: Fields) {
  return z.object({ type: z.literal(type), ...fields });
}

export const watchMessage = z.discriminatedUnion("type", [
  message("hello", {}),
  message("start", { sport, sentAtMs: instantMs }),
  message("pause", { activityId: id, sentAtMs: instantMs }),
  message("resume", { activityId: id, sentAtMs: instantMs }),
  message("finish", { activityId: id, sentAtMs: instantMs }),
  message("heartRate", { bpm, sentAtMs: instantMs }),
  // While the watch records, so that a phone within reach can count the cells.
  message("position", {
    activityId: id,
    sport,
    atMs: instantMs,
    ...position.shape,
    accuracyM: amount.optional(),
  }),
]);
export type WatchMessage = z.infer<typeof watchMessage>;

export const phoneMessage = z.discriminatedUnion("type", [
  message("athlete", { userId: id, unit: z.enum(["km", "mi"]) }),
  message("idle", {}),
  message("recording", {
    activityId: id,
    sport,
    status: z.enum(["moving", "autoPaused", "paused"]),
    movingS: amount,
    distanceM: amount,
    speedMps: amount,
    cells: amount,
    heartRateBpm: bpm.optional(),
  }),
  message("cells", { activityId: id, cells: amount }),
  message("stored", { activityId: id }),
]);
export type PhoneMessage = z.infer<typeof phoneMessage>;

/** The lines of the file that a watch appends to while it records. The first is the "workout". */
export const workoutLine = z.discriminatedUnion("type", [
  message("workout", { activityId: id, sport, startAtMs: instantMs, userId: id.optional() }),
  message("sample", {
    atMs: instantMs,
    ...position.partial().shape,
    accuracyM: amount.optional(),
    altitudeM: z.number().min(-MAX_READING).max(MAX_READING).optional(),
    heartRateBpm: bpm.optional(),
    steps: amount.optional(),
    measuredM: amount.optional(),
  }),
  message("event", { kind: z.enum(["pause", "resume"]), atMs: instantMs }),
]);
export type WorkoutLine = z.infer<typeof workoutLine>;
