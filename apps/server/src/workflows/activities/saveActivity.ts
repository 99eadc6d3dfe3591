import type { Activity, ActivityDetails } from "@stomp/contract/activities/schemas";
import type { EditStamp } from "@stomp/contract/sync/editStamp";
import type { Source } from "@stomp/rules/activities/sport";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { checkTrack } from "@stomp/rules/recording/track";
import { decodeTrack } from "@stomp/rules/recording/trackFormat";
import { dayInZone, MINUTE_MS } from "@stomp/rules/time";
import { inTransaction } from "../../db/transaction";
import {
  findActivityOwner,
  readTrackBytes,
  removeActivity,
  storeTrackBytes,
  type OwnActivity,
} from "../../features/activities/queries";
import { releaseCells } from "../../features/territory/claimCells";
import { ApiError, notFound } from "../../http/errors";
import { compareWrite, writeOf } from "../../records/lastWrite";
import { findRecordRow } from "../../records/records";
import { followChange } from "./followChange";
import { scoreActivity, type ScoringContext } from "./scoreActivity";

/** Phones' clocks run a little fast. */
const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

export type ActivityEdit = OwnActivity & { details: ActivityDetails; stamp?: EditStamp };
export type NewActivity = ActivityEdit & {
  source: Source;
  timeZone: string;
  trackBytes: Uint8Array;
};

/** The way in for an activity from any source. */
export async function saveActivity(
  context: ScoringContext,
  upload: NewActivity,
): Promise<Activity> {
  const { userId, id, source, timeZone, details, trackBytes } = upload;
  const nowMs = context.clock.nowMs();
  const track = decodeTrack(trackBytes);
  checkTrack(track);
  if (track.endAtMs > nowMs + FUTURE_TOLERANCE_MS) {
    throw new ApiError(
      422,
      "IN_THE_FUTURE",
      "The activity ends in the future. Check the device's clock.",
    );
  }
  const analysis = analyseTrack(track, details.sport, details.cuts);

  return inTransaction(context.db, async (db) => {
    const isResent = await findRecordRow(db, { userId, kind: "activity", id });
    if (isResent) return applyEdit({ ...context, db }, upload);
    if (await findActivityOwner(db, id)) throw notFound("activity");

    const facts = { ...details, id, source, timeZone, day: dayInZone(track.startAtMs, timeZone) };
    const write = writeOf(upload.stamp, nowMs);
    const activity = await scoreActivity(
      { ...context, db },
      { userId, facts, analysis, write, before: null },
    );
    await storeTrackBytes(db, id, trackBytes);
    await followChange(db, { userId, before: null, after: activity, nowMs });
    return activity;
  });
}

export function editActivity(context: ScoringContext, edit: ActivityEdit): Promise<Activity> {
  return inTransaction(context.db, (db) => applyEdit({ ...context, db }, edit));
}

export function deleteActivity(
  { db, clock }: ScoringContext,
  { userId, id }: OwnActivity,
): Promise<void> {
  const nowMs = clock.nowMs();
  return inTransaction(db, async (db) => {
    const stored = await findRecordRow(db, { userId, kind: "activity", id });
    if (!stored) throw notFound("activity");
    if (stored.body === null) return;

    await releaseCells(db, id, nowMs);
    await removeActivity(db, { userId, id });
    await followChange(db, { userId, before: JSON.parse(stored.body), after: null, nowMs });
  });
}

async function applyEdit(
  context: ScoringContext,
  { userId, id, details, stamp }: ActivityEdit,
): Promise<Activity> {
  const { db, clock } = context;
  const stored = await findRecordRow(db, { userId, kind: "activity", id });
  if (!stored) throw notFound("activity");

  const nowMs = clock.nowMs();
  const write = writeOf(stamp, nowMs);
  const order = compareWrite(write, stored);
  if (stored.body === null || order === "older") {
    throw new ApiError(409, "CONFLICT", "The activity has been changed or deleted since.");
  }
  const before: Activity = JSON.parse(stored.body);
  if (order === "repeat") return before;

  const track = decodeTrack(await readTrackBytes(db, { userId, id }));
  const analysis = analyseTrack(track, details.sport, details.cuts);
  const after = await scoreActivity(context, {
    userId,
    facts: { ...before, ...details },
    analysis,
    write,
    before,
  });
  await followChange(db, { userId, before, after, nowMs });
  return after;
}
