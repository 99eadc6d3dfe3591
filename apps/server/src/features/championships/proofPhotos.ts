import type { MediaUse } from "../../mediaUse";
import { hasRole } from "../account/roles";

/** Only moderators see a proof photo, and only while its entry awaits their decision. */
export const proofPhotos: MediaUse = {
  async findUsed(db, { mediaIds }) {
    const submissions = await db
      .selectFrom("submission")
      .select("photoId")
      .where("photoId", "in", mediaIds)
      .execute();
    return submissions.map(({ photoId }) => photoId);
  },
  async mayView(db, { mediaId, viewerId }) {
    const review = await db
      .selectFrom("submission")
      .innerJoin("review", "review.entryId", "submission.entryId")
      .select("review.id")
      .where("photoId", "=", mediaId)
      .where("decision", "is", null)
      .executeTakeFirst();
    return review !== undefined && hasRole(db, viewerId, "organiser");
  },
};
