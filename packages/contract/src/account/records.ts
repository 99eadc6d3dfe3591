import * as z from "zod";
import { serverRecord, phoneRecord } from "../sync/recordKind";
import { profile } from "./schemas";

export const accountRecords = {
  profile: serverRecord(profile),
  /** One record a preference, with its name as id. See `definePreference`. */
  preference: phoneRecord(z.object({ value: z.unknown() })),
};
