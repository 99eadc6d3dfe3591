import type { MediaUse } from "../../mediaUse";

const UUIDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** An image is in use while its id stands anywhere in one of its owner's synced records, of any kind. */
export const recordPhotos: MediaUse = {
  async findUsed(db, { ownerId }) {
    const records = await db
      .selectFrom("record")
      .select("body")
      .where("userId", "=", ownerId)
      .execute();
    return records.flatMap(({ body }) => body?.toLowerCase().match(UUIDS) ?? []);
  },
};
