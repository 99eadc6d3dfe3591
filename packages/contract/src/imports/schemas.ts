import type { Sport } from "@stomp/rules/activities/sport";
import { SKIP_CODES } from "@stomp/rules/imports/importError";
import * as z from "zod";
import {
  activityDetails,
  MAX_TITLE_LENGTH,
  type Activity,
  type ActivityDetails,
} from "../activities/schemas";
import { id } from "../common";

/** A title from elsewhere is shortened or dropped, and never costs the activity. */
export function importedDetails(sport: Sport, title: string | null): ActivityDetails {
  const shortTitle = title?.slice(0, MAX_TITLE_LENGTH) || null;
  return (
    activityDetails.safeParse({ sport, title: shortTitle }).data ?? activityDetails.parse({ sport })
  );
}

const refusal = z.object({ code: z.enum(SKIP_CODES), reason: z.string() });
export type Refusal = z.infer<typeof refusal>;

export const skippedFile = refusal.extend({ file: z.string() });
export type SkippedFile = z.infer<typeof skippedFile>;

/** The reply to `POST /imports` for a single file. For an archive it is 202 with an id. */
export type ImportResult = { imported: Activity[]; skipped: Refusal[] };

export const archiveImport = z.object({
  id,
  filename: z.string(),
  state: z.enum(["running", "done", "failed"]),
  failure: refusal.nullable(),
  /** Null until the archive, and any inside it, has been listed. */
  fileCount: z.int().nullable(),
  doneCount: z.int(),
  importedCount: z.int(),
  skippedCount: z.int(),
  createdAtMs: z.number(),
});
export type ArchiveImport = z.infer<typeof archiveImport>;

export const PROVIDERS = ["garmin", "zepp"] as const;
export type Provider = (typeof PROVIDERS)[number];

/** Where a provider's consent page sends the athlete back into the app. */
export const INTEGRATIONS_RETURN_URL = "stomp://integrations";

export const integration = z.object({
  provider: z.enum(PROVIDERS),
  /** "expired" means that the provider no longer accepts our tokens. */
  state: z.enum(["off", "connected", "expired"]),
  syncedAtMs: z.number().nullable(),
  /** False for a provider that sends activities by itself. */
  canFetch: z.boolean(),
});
export type Integration = z.infer<typeof integration>;
