import * as z from "zod";
import { id, instantMs } from "../common";

/**
 * Orders an edit among others without trusting the phone's date: it says how long ago the edit
 * was made, and numbers the edits of one phone.
 */
export const editStamp = z.object({ writerId: id, sequence: z.int().min(0), ageMs: instantMs });
export type EditStamp = z.infer<typeof editStamp>;
