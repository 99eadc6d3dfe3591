import { createHash } from "node:crypto";
import { setImmediate as yieldToRequests } from "node:timers/promises";
import type { Activity } from "@stomp/contract/activities/schemas";
import { importedDetails, type ImportResult, type Refusal } from "@stomp/contract/imports/schemas";
import type { Source } from "@stomp/rules/activities/sport";
import type { ServerContext } from "../../context";
import { refusalOf, type ParsedActivity, type ParsedFile } from "../../features/imports/parseFile";
import { ApiError } from "../../http/errors";
import { readLocale } from "../../records/preferences";
import { findRecordRow } from "../../records/records";
import { DuplicateError, saveActivity } from "../activities/saveActivity";

/**
 * `key` names the file or the provider's activity. The ids follow from it, so work that is repeated
 * saves nothing twice, undoes no edit and brings back nothing that the athlete has deleted.
 */
type Origin = { userId: string; source: Source; key: string };

export async function saveParsed(
  context: ServerContext,
  origin: Origin,
  parsed: ParsedFile,
): Promise<ImportResult> {
  const result: ImportResult = { imported: [], skipped: [...parsed.refusals] };
  for (const [leg, activity] of parsed.activities.entries()) {
    try {
      result.imported.push(await saveOnce(context, origin, activityIdOf(origin, leg), activity));
    } catch (error) {
      result.skipped.push(refusalOfSave(error));
    }
    await yieldToRequests();
  }
  return result;
}

async function saveOnce(
  context: ServerContext,
  { userId, source }: Origin,
  id: string,
  { sport, title, trackBytes, utcOffsetS }: ParsedActivity,
): Promise<Activity> {
  const saved = await findRecordRow(context.db, { userId, kind: "activity", id });
  if (saved?.body) return JSON.parse(saved.body);
  if (saved) throw new DuplicateError();

  const { timeZone } = await readLocale(context.db, userId);
  const details = importedDetails(sport, title);
  return saveActivity(context, { userId, id, source, timeZone, utcOffsetS, details, trackBytes });
}

function refusalOfSave(error: unknown): Refusal {
  if (error instanceof DuplicateError) return { code: "DUPLICATE", reason: error.message };
  if (error instanceof ApiError && error.status === 422) {
    return {
      code: error.code === "IN_THE_FUTURE" ? error.code : "IMPOSSIBLE_TRACK",
      reason: error.message,
    };
  }
  return refusalOf(error);
}

/** A name-based UUID of version 8. */
function activityIdOf({ userId, source, key }: Origin, leg: number): string {
  const hex = createHash("sha256").update([userId, source, key, leg].join("\n")).digest("hex");
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}
