import type * as z from "zod";
import { accountRecords } from "./account/records";
import { activitiesRecords } from "./activities/records";
import { healthRecords } from "./health/records";
import { nutritionRecords } from "./nutrition/records";
import { plansRecords } from "./plans/records";
import { professionalsRecords } from "./professionals/records";
import { progressRecords } from "./progress/records";
import { scheduleRecords } from "./schedule/records";
import { socialRecords } from "./social/records";
import { territoryRecords } from "./territory/records";

/** Every kind of synced record. A new kind needs no new sync code. */
export const recordKinds = {
  ...accountRecords,
  ...activitiesRecords,
  ...healthRecords,
  ...nutritionRecords,
  ...plansRecords,
  ...professionalsRecords,
  ...progressRecords,
  ...scheduleRecords,
  ...socialRecords,
  ...territoryRecords,
};

export type RecordKind = keyof typeof recordKinds;
export type RecordBody<Kind extends RecordKind> = z.infer<(typeof recordKinds)[Kind]["schema"]>;

export function isRecordKind(kind: string): kind is RecordKind {
  return Object.hasOwn(recordKinds, kind);
}
