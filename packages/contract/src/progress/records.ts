import { ACHIEVEMENT_CODES, FEATS, NO_FEATS } from "@stomp/rules/progress/achievements";
import { MISSION_KINDS, MISSION_PERIODS } from "@stomp/rules/progress/missions";
import { SKINS } from "@stomp/rules/progress/skins";
import * as z from "zod";
import { day } from "../common";
import { serverRecord } from "../sync/recordKind";

const progress = z.object({
  xp: z.int(),
  skin: z.enum(SKINS),
  feats: z.record(z.enum(FEATS), z.number()),
  unlockedAtMs: z.partialRecord(z.enum(ACHIEVEMENT_CODES), z.int()),
});
export type Progress = z.infer<typeof progress>;

export const NO_PROGRESS: Progress = { xp: 0, skin: "classic", feats: NO_FEATS, unlockedAtMs: {} };

export const mission = z.object({
  kind: z.enum(MISSION_KINDS),
  period: z.enum(MISSION_PERIODS),
  firstDay: day,
  lastDay: day,
  target: z.number(),
  progress: z.number(),
  rewardXp: z.int(),
  doneOn: day.nullable(),
});

export const progressRecords = {
  progress: serverRecord(progress),
  /** The record's day is the mission's last. */
  mission: serverRecord(mission),
};
