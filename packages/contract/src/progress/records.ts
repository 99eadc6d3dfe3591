import * as z from "zod";
import { serverRecord } from "../sync/recordKind";

export const progressRecords = {
  progress: serverRecord(z.object({ xp: z.int() })),
};
