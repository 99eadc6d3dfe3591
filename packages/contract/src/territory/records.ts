import * as z from "zod";
import { position } from "../common";
import { serverRecord } from "../sync/recordKind";

export const territoryRecords = {
  zone: serverRecord(position.extend({ radiusM: z.number(), isActive: z.boolean() })),
};
