import type { Activity } from "@stomp/contract/activities/schemas";
import { SOURCES, type Source } from "@stomp/rules/activities/sport";
import { isCoveredBy, isDuplicate, isImported, type Outing } from "@stomp/rules/imports/duplicates";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { decodeTrack } from "@stomp/rules/recording/trackFormat";
import { DAY_MS } from "@stomp/rules/time";
import type { Db } from "../../db/database";
import { selectActivityBodies } from "../activities/queries";

/** No track lasts longer, which keeps the search from reading the athlete's whole history. */
const LONGEST_ACTIVITY_MS = 366 * DAY_MS;

export type StoredOuting = Outing & { activity: Activity; trackBytes: Uint8Array };

/** The activity of which an import is a duplicate. */
export async function findOriginal(
  db: Db,
  userId: string,
  imported: Outing,
): Promise<StoredOuting | undefined> {
  const overlapping = await listOverlapping(db, userId, imported, SOURCES);
  return overlapping.find((existing) => isDuplicate(imported, existing));
}

/** The imports that a recording can replace. One that went on after the phone died stays. */
export async function listCopies(
  db: Db,
  userId: string,
  recording: Outing,
): Promise<StoredOuting[]> {
  const overlapping = await listOverlapping(db, userId, recording, SOURCES.filter(isImported));
  return overlapping.filter((imported) => isCoveredBy(imported, recording));
}

async function listOverlapping(
  db: Db,
  userId: string,
  { analysis }: Outing,
  sources: readonly Source[],
): Promise<StoredOuting[]> {
  const rows = await selectActivityBodies(db, userId)
    .innerJoin("activityTrack", "activityTrack.activityId", "activity.id")
    .select("activityTrack.bytes")
    .where("activity.startAtMs", ">=", analysis.startAtMs - LONGEST_ACTIVITY_MS)
    .where("activity.startAtMs", "<", analysis.endAtMs)
    .where("activity.endAtMs", ">", analysis.startAtMs)
    .where("activity.source", "in", sources)
    .execute();
  return rows.map(({ body, bytes }) => {
    const activity: Activity = JSON.parse(body!);
    const track = decodeTrack(bytes);
    return {
      activity,
      trackBytes: bytes,
      track,
      analysis: analyseTrack(track, activity.sport, activity.cuts),
    };
  });
}
