import type { Activity, ActivityDetails } from "@stomp/contract/activities/schemas";
import type { EditStamp } from "@stomp/contract/sync/editStamp";
import type { Source } from "@stomp/rules/activities/sport";
import { hasTrack, isImported, type Outing } from "@stomp/rules/imports/duplicates";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { checkTrack } from "@stomp/rules/recording/track";
import { decodeTrack } from "@stomp/rules/recording/trackFormat";
import { dayInZone, MINUTE_MS, utcDay } from "@stomp/rules/time";
import type { Db } from "../../db/database";
import { inTransaction } from "../../db/transaction";
import {
  findActivityOwner,
  readTrackBytes,
  removeActivity,
  setUploadTime,
  storeTrackBytes,
  type OwnActivity,
} from "../../features/activities/queries";
import { findOriginal, listCopies } from "../../features/imports/overlapping";
import { isSharedByAnother } from "../../features/live/shares";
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
  /** Where an import knows the local time of its start, that decides its day. */
  utcOffsetS?: number;
  trackBytes: Uint8Array;
};

type Duplicate = Outing & {
  activity: Pick<Activity, "source" | "sport" | "cuts">;
  trackBytes: Uint8Array;
};

/** On this code a phone takes the server's version of the activity, which is none. */
export class DuplicateError extends ApiError {
  constructor() {
    super(409, "CONFLICT", "It is a duplicate of an activity that you already have.");
  }
}

/** The way in for an activity from any source. */
export async function saveActivity(
  context: ScoringContext,
  upload: NewActivity,
): Promise<Activity> {
  const { details, trackBytes } = upload;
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
  return saveAnalysed(context, upload, { track, analysis });
}

/** Every write of an upload, in one transaction. */
export async function saveAnalysed(
  context: ScoringContext,
  upload: NewActivity,
  outing: Outing,
): Promise<Activity> {
  const { userId, id, source } = upload;
  const saved = await inTransaction(context.db, async (db) => {
    const isResent = await findRecordRow(db, { userId, kind: "activity", id });
    if (isResent) return applyEdit({ ...context, db }, upload);
    const isTaken = (await findActivityOwner(db, id)) || (await isSharedByAnother(db, userId, id));
    if (isTaken) throw notFound("activity");

    if (source === "manual") return insertActivity({ ...context, db }, upload, outing);
    return isImported(source)
      ? insertUnlessDuplicate({ ...context, db }, upload, outing)
      : insertInPlaceOfCopies({ ...context, db }, upload, outing);
  });
  if (!saved) throw new DuplicateError();
  return saved;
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
    if (stored.body !== null) await erase(db, userId, JSON.parse(stored.body), nowMs);
  });
}

async function insertUnlessDuplicate(
  context: ScoringContext,
  upload: NewActivity,
  outing: Outing,
): Promise<Activity | null> {
  const { userId, source, details, trackBytes } = upload;
  const original = await findOriginal(context.db, userId, outing);
  if (!original) return insertActivity(context, upload, outing);

  if (hasTrack(outing) && !hasTrack(original)) {
    const duplicate = { ...outing, trackBytes, activity: { ...details, source } };
    await takeTrack(context, userId, original.activity, duplicate);
  }
  return null;
}

/** A watch's copy can overtake the phone's own recording. The end is the same as in the other order. */
async function insertInPlaceOfCopies(
  context: ScoringContext,
  upload: NewActivity,
  outing: Outing,
): Promise<Activity> {
  const { db, clock } = context;
  const copies = await listCopies(db, upload.userId, outing);
  for (const copy of copies) await erase(db, upload.userId, copy.activity, clock.nowMs());

  const activity = await insertActivity(context, upload, outing);
  const trackedCopy = !hasTrack(outing) && copies.find(hasTrack);
  return trackedCopy ? takeTrack(context, upload.userId, activity, trackedCopy) : activity;
}

async function insertActivity(
  context: ScoringContext,
  upload: NewActivity,
  { track, analysis }: Outing,
): Promise<Activity> {
  const { userId, id, source, timeZone, utcOffsetS, details } = upload;
  const nowMs = context.clock.nowMs();
  const day =
    utcOffsetS === undefined
      ? dayInZone(track.startAtMs, timeZone)
      : utcDay(track.startAtMs + utcOffsetS * 1000);
  const facts = { ...details, id, source, timeZone, day };
  const write = writeOf(upload.stamp, nowMs);
  const activity = await scoreActivity(context, { userId, facts, analysis, write, before: null });
  await storeTrackBytes(context.db, id, upload.trackBytes);
  await followChange(context.db, { userId, before: null, after: activity, nowMs });
  return activity;
}

/** The activity keeps its id and what the athlete wrote. */
async function takeTrack(
  context: ScoringContext,
  userId: string,
  before: Activity,
  duplicate: Duplicate,
): Promise<Activity> {
  const { source, sport, cuts } = duplicate.activity;
  const facts = { ...before, source, sport, cuts };
  const after = await scoreActivity(context, {
    userId,
    facts,
    analysis: duplicate.analysis,
    before,
  });
  await storeTrackBytes(context.db, before.id, duplicate.trackBytes);
  const nowMs = context.clock.nowMs();
  // A typed entry must not hold a championship's deadline open for a track.
  if (before.source === "manual") await setUploadTime(context.db, before.id, nowMs);
  await followChange(context.db, { userId, before, after, nowMs });
  return after;
}

async function erase(db: Db, userId: string, before: Activity, nowMs: number): Promise<void> {
  await releaseCells(db, before.id, nowMs);
  await removeActivity(db, { userId, id: before.id });
  await followChange(db, { userId, before, after: null, nowMs });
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
