import type { Activity } from "@stomp/contract/activities/schemas";
import { analyseTrack, type Analysis } from "@stomp/rules/recording/analyser";
import { decodeTrack } from "@stomp/rules/recording/trackFormat";
import { expressionBuilder } from "kysely";
import type { Db, Tables } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import type { Write } from "../../records/lastWrite";
import { findRecord, publishRecord } from "../../records/records";

export type OwnActivity = { userId: string; id: string };

export async function readActivity(db: Db, { userId, id }: OwnActivity): Promise<Activity> {
  const activity = await findRecord(db, { userId, kind: "activity", id });
  if (!activity) throw notFound("activity");
  return activity;
}

export async function readTrackBytes(db: Db, { userId, id }: OwnActivity): Promise<Uint8Array> {
  const track = await db
    .selectFrom("activity")
    .innerJoin("activityTrack", "activityTrack.activityId", "activity.id")
    .select("bytes")
    .where("id", "=", id)
    .where("userId", "=", userId)
    .executeTakeFirst();
  if (!track) throw notFound("activity");
  return track.bytes;
}

export async function readAnalysedActivity(
  db: Db,
  own: OwnActivity,
): Promise<{ activity: Activity; analysis: Analysis }> {
  const activity = await readActivity(db, own);
  const track = decodeTrack(await readTrackBytes(db, own));
  return { activity, analysis: analyseTrack(track, activity.sport, activity.cuts) };
}

export async function findActivityOwner(db: Db, id: string): Promise<string | null> {
  const row = await db
    .selectFrom("activity")
    .select("userId")
    .where("id", "=", id)
    .executeTakeFirst();
  return row?.userId ?? null;
}

/** An activity row's record, as a subquery. For a join, PostgreSQL may start from all of the athlete's records. */
export function selectRecordOfActivity() {
  return expressionBuilder<Tables, "activity">()
    .selectFrom("record")
    .whereRef("record.userId", "=", "activity.userId")
    .where("record.kind", "=", "activity")
    .whereRef("record.id", "=", "activity.id");
}

export function selectActivityBodies(db: Db, userId: string) {
  return db
    .selectFrom("activity")
    .select(selectRecordOfActivity().select("body").as("body"))
    .where("activity.userId", "=", userId);
}

export async function listActivities(
  db: Db,
  userId: string,
  cursor?: string,
): Promise<Page<Activity>> {
  const query = selectActivityBodies(db, userId);
  const page = await newestFirstPage(
    query,
    { time: "activity.startAtMs", id: "activity.id" },
    cursor,
  );
  return { ...page, items: page.items.map(({ body }) => JSON.parse(body!)) };
}

type ActivityWrite = { userId: string; activity: Activity; write?: Write; nowMs: number };

export async function storeActivity(
  db: Db,
  { userId, activity, write, nowMs }: ActivityWrite,
): Promise<void> {
  const { id, sport, source, status, day, distanceM, movingS, ascentM } = activity;
  const columns = {
    sport,
    source,
    status,
    day,
    distanceM,
    movingS,
    ascentM,
    startAtMs: Date.parse(activity.startAt),
    endAtMs: Date.parse(activity.endAt),
    captureCount: activity.cells.captured,
    xp: activity.xp.total,
  };
  await db
    .insertInto("activity")
    .values({ id, userId, uploadedAtMs: nowMs, ...columns })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(columns))
    .execute();
  await publishRecord(db, { userId, kind: "activity", id, day, body: activity }, write);
}

export async function storeTrackBytes(
  db: Db,
  activityId: string,
  bytes: Uint8Array,
): Promise<void> {
  await db
    .insertInto("activityTrack")
    .values({ activityId, bytes })
    .onConflict((conflict) =>
      conflict.column("activityId").doUpdateSet((row) => ({ bytes: row.ref("excluded.bytes") })),
    )
    .execute();
}

export async function setUploadTime(db: Db, id: string, uploadedAtMs: number): Promise<void> {
  await db.updateTable("activity").set({ uploadedAtMs }).where("id", "=", id).execute();
}

export async function removeActivity(db: Db, { userId, id }: OwnActivity): Promise<void> {
  await db.deleteFrom("activity").where("id", "=", id).where("userId", "=", userId).execute();
  await publishRecord(db, { userId, kind: "activity", id, body: null });
}
