import type { Db } from "../../db/database";
import type { MediaUse } from "../../mediaUse";
import { listRecords } from "../../records/records";
import { readProfile } from "../account/profile";
import { hasRole } from "../account/roles";
import { findLinkBetween, type Link, type Pair } from "./access";
import { selectListed } from "./directory";

export const careAttachments: MediaUse = {
  async findUsed(db, { mediaIds }) {
    const rows = await db
      .selectFrom("careAttachment")
      .select("mediaId")
      .where("mediaId", "in", mediaIds)
      .execute();
    return rows.map(({ mediaId }) => mediaId);
  },

  async mayView(db, { mediaId, ownerId, viewerId }) {
    const link = await findAccess(db, { proId: viewerId, clientId: ownerId });
    if (!link) return false;
    const attachment = await db
      .selectFrom("careAttachment")
      .innerJoin("careNote", "careNote.id", "careAttachment.noteId")
      .select("mediaId")
      .where("mediaId", "=", mediaId)
      .where("linkId", "=", link.id)
      .executeTakeFirst();
    return attachment !== undefined;
  },
};

/** Images that other areas hold: a listed professional's avatar, and a client's avatar and meals. */
export const linkedPhotos: MediaUse = {
  findUsed: async () => [],

  async mayView(db, { mediaId, ownerId, viewerId }) {
    const listed = await selectListed(db, viewerId)
      .where("user.id", "=", ownerId)
      .executeTakeFirst();
    if (listed?.avatarId === mediaId) return true;

    const link = await findAccess(db, { proId: viewerId, clientId: ownerId });
    if (!link) return false;
    if ((await readProfile(db, ownerId)).avatarId === mediaId) return true;
    if (!link.shared.includes("food")) return false;
    const meals = await listRecords(db, { userId: ownerId, kind: "meal" });
    return meals.some(({ body }) => body.photoId === mediaId);
  },
};

async function findAccess(db: Db, pair: Pair): Promise<Link | null> {
  const link = await findLinkBetween(db, pair);
  return link?.state === "active" && (await hasRole(db, pair.proId, "pro")) ? link : null;
}
