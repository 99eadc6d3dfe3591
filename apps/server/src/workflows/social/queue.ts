import type { Report, ReportState } from "@stomp/contract/social/moderation";
import type { Db } from "../../db/database";
import { newestFirstPage, oldestFirstPage, type Page } from "../../db/paging";
import { readAppearances } from "../../features/account/appearance";
import { hasRole } from "../../features/account/roles";
import type { MediaUse } from "../../mediaUse";

/** Open reports come in the order that they were made. An anonymous author stays so to moderators. */
export async function listReports(
  db: Db,
  viewerId: string,
  { state, cursor }: { state: ReportState; cursor?: string },
): Promise<Page<Report>> {
  const reports = db
    .selectFrom("abuseReport")
    .innerJoin("user", "user.id", "authorId")
    .selectAll("abuseReport")
    .select("suspensionReason")
    .where("state", "=", state)
    .where("authorId", "!=", viewerId);
  const readPage = state === "open" ? oldestFirstPage : newestFirstPage;
  const page = await readPage(
    reports,
    { time: "abuseReport.createdAtMs", id: "abuseReport.id" },
    cursor,
  );
  if (page.items.length === 0) return { ...page, items: [] };

  const athleteIds = page.items.map(({ authorId }) => authorId);
  const inSocial = await readAppearances(db, { viewerId, athleteIds, place: "social" });
  const inGame = await readAppearances(db, { viewerId, athleteIds, place: "game" });
  const photos = await selectPhotosUnderReview(db)
    .where(
      "reportId",
      "in",
      page.items.map(({ id }) => id),
    )
    .execute();
  const items = page.items.map(({ kind, targetId, authorId, ...report }) => ({
    ...report,
    target: { kind, id: targetId },
    author: kind === "route" ? inGame(authorId) : inSocial(authorId),
    isAuthorSuspended: report.suspensionReason !== null,
    photoIds: photos.filter(({ reportId }) => reportId === report.id).map(({ mediaId }) => mediaId),
  }));
  return { ...page, items };
}

/** A reported photo is kept, and shown to moderators, until the report is decided. */
export const reportedPhotoUse: MediaUse = {
  async findUsed(db, { mediaIds }) {
    const photos = await selectPhotosUnderReview(db).where("mediaId", "in", mediaIds).execute();
    return photos.map(({ mediaId }) => mediaId);
  },

  async mayView(db, { mediaId, viewerId }) {
    const photo = await selectPhotosUnderReview(db)
      .where("mediaId", "=", mediaId)
      .executeTakeFirst();
    return photo !== undefined && hasRole(db, viewerId, "organiser");
  },
};

function selectPhotosUnderReview(db: Db) {
  return db
    .selectFrom("reportedPhoto")
    .innerJoin("abuseReport", "abuseReport.id", "reportId")
    .select(["reportId", "mediaId"])
    .where("state", "=", "open");
}
