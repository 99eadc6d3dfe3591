import { CATEGORIES } from "@stomp/rules/professionals/sharing";
import * as z from "zod";
import { namedAthlete, regionCode } from "../account/schemas";
import { day, id, instantMs, text } from "../common";

export const MAX_CLIENTS = 500;
export const MAX_ATTACHMENTS = 6;
export const MAX_SLOTS_IN_A_ROW = 12;
export const MAX_SLOT_MINUTES = 240;

export const PROFESSIONAL_KINDS = ["trainer", "nutritionist", "gym", "school"] as const;
export type ProfessionalKind = (typeof PROFESSIONAL_KINDS)[number];

/** What can still be changed after approval. */
export const presentation = z.object({ region: regionCode, bio: text(1000).min(1) });

export const application = presentation.extend({
  kind: z.enum(PROFESSIONAL_KINDS),
  name: text(80).min(1),
  credentials: text(300).min(1),
});
export type Application = z.infer<typeof application>;

export const professional = application.extend({ id, handle: z.string(), avatarId: id.nullable() });
export type Professional = z.infer<typeof professional>;

export const directoryFilter = z.object({
  kind: z.enum(PROFESSIONAL_KINDS).optional(),
  region: regionCode.optional(),
  name: text(80).optional(),
});
export type DirectoryFilter = z.infer<typeof directoryFilter>;

/** A day that an instant can fall on. */
export const boundedDay = day.refine(
  (value) => instantMs.safeParse(Date.parse(value)).success,
  "Use a day from 1970 to 2099",
);

export const side = z.enum(["pro", "client"]);
export type Side = z.infer<typeof side>;

export const linkState = z.enum(["requested", "declined", "active", "ended"]);
export type LinkState = z.infer<typeof linkState>;

export const byLink = z.object({ linkId: id });
export const categories = z.array(z.enum(CATEGORIES)).max(CATEGORIES.length);

/** A link as its client sees it. */
export const ownLink = z.object({
  id,
  state: linkState,
  askedBy: side,
  shared: categories,
  professional,
});
export type OwnLink = z.infer<typeof ownLink>;

export const linkRequest = z.object({ linkId: id, askedBy: side, athlete: namedAthlete });
export type LinkRequest = z.infer<typeof linkRequest>;

export const client = z.object({ linkId: id, athlete: namedAthlete, shared: categories });

export const listedClient = client.extend({
  hasPain: z.boolean(),
  overdueTaskCount: z.int(),
  isQuiet: z.boolean(),
});
export type ListedClient = z.infer<typeof listedClient>;

export const taskDetails = z.object({
  title: text(120).min(1),
  notes: text(1000),
  dueAtMs: instantMs,
});
export type TaskDetails = z.infer<typeof taskDetails>;

export const newTask = taskDetails.extend({ linkIds: z.array(id).min(1).max(MAX_CLIENTS) });
export type NewTask = z.infer<typeof newTask>;

export const task = taskDetails.extend({ id, isDone: z.boolean() });
export type Task = z.infer<typeof task>;

export const slotDetails = z.object({
  startAtMs: instantMs,
  durationMin: z.int().min(5).max(MAX_SLOT_MINUTES),
  place: text(200),
  /** Null while it is open to booking. */
  linkId: id.nullable(),
});

/** Open slots can be added several in a row. */
export const newSlots = slotDetails
  .extend({ count: z.int().min(1).max(MAX_SLOTS_IN_A_ROW) })
  .refine(({ linkId, count }) => linkId === null || count === 1, {
    path: ["count"],
    message: "A client is assigned one slot at a time",
  });
export type NewSlots = z.infer<typeof newSlots>;

export const slot = slotDetails.extend({ id });
export type Slot = z.infer<typeof slot>;

export const noteDetails = z.object({
  day: boundedDay,
  text: text(5000).min(1),
  attachmentIds: z.array(id).max(MAX_ATTACHMENTS),
});
export type NoteDetails = z.infer<typeof noteDetails>;

export const careNote = noteDetails.extend({ id });
export type CareNote = z.infer<typeof careNote>;
