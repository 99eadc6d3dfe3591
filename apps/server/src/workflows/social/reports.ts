import { randomUUID } from "node:crypto";
import type { Decision, ReportDraft } from "@stomp/contract/social/moderation";
import { reportNotice } from "@stomp/contract/social/notifications";
import type { Call } from "../../call";
import type { Db, Tables } from "../../db/database";
import { notifyRole } from "../../features/account/notifyRole";
import { setSuspension } from "../../features/account/suspension";
import { requireOptedIn } from "../../features/social/standing";
import { ApiError, notFound } from "../../http/errors";
import { recheckAthletes } from "../../realtime/publish";
import { REPORTABLES } from "./reportables";

export async function createReport(
  { db, userId, nowMs }: Call,
  { target, reason, note }: ReportDraft,
): Promise<void> {
  // Routes are open to all.
  if (target.kind !== "route") await requireOptedIn(db, userId);
  const { authorId, text, photoIds } = await REPORTABLES[target.kind].read(db, {
    viewerId: userId,
    id: target.id,
  });
  if (authorId === userId) throw new ApiError(403, "FORBIDDEN", "Nobody reports themselves.");

  const subject = {
    reporterId: userId,
    kind: target.kind,
    targetId: target.id,
    state: "open",
  } as const;
  const earlier = await db
    .selectFrom("abuseReport")
    .select("id")
    .where((report) => report.and(subject))
    .executeTakeFirst();
  if (earlier) return;

  const id = randomUUID();
  await db
    .insertInto("abuseReport")
    .values({ id, ...subject, authorId, reason, note, text, createdAtMs: nowMs })
    .execute();
  const photos = [...new Set(photoIds)].map((mediaId) => ({ reportId: id, mediaId }));
  if (photos.length > 0) await db.insertInto("reportedPhoto").values(photos).execute();
  await notifyRole(db, reportNotice, { role: "organiser", exceptId: authorId, nowMs });
}

export async function decideReport(
  { db, userId, nowMs }: Call,
  { id, removesContent, suspensionReason }: Decision,
): Promise<void> {
  const { kind, targetId, authorId, state } = await readReportAsModerator(db, userId, id);
  if (state !== "open") throw new ApiError(409, "REPORT_DECIDED", "This report has been decided.");

  if (removesContent) await REPORTABLES[kind].remove(db, targetId, nowMs);
  if (suspensionReason) {
    await setSuspension(db, authorId, suspensionReason);
    recheckAthletes(db, [authorId]);
  }
  await db
    .updateTable("abuseReport")
    .set({ state: removesContent || suspensionReason ? "upheld" : "dismissed" })
    .where((report) => report.and({ authorId, kind, targetId, state: "open" }))
    .execute();
}

export async function liftSuspension({ db, userId }: Call, { id }: { id: string }): Promise<void> {
  const { authorId } = await readReportAsModerator(db, userId, id);
  await setSuspension(db, authorId, null);
}

/** Nobody moderates their own content. */
function readReportAsModerator(db: Db, userId: string, id: string): Promise<Tables["abuseReport"]> {
  return db
    .selectFrom("abuseReport")
    .selectAll()
    .where("id", "=", id)
    .where("authorId", "!=", userId)
    .executeTakeFirstOrThrow(() => notFound("report"));
}
