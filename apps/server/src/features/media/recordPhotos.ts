import { idsIn } from "../../idsIn";
import type { MediaUse } from "../../mediaUse";

/** An image is in use while its id stands anywhere in one of its owner's synced records, of any kind. */
export const recordPhotos: MediaUse = {
  async findUsed(db, { ownerId }) {
    const records = await db
      .selectFrom("record")
      .select("body")
      .where("userId", "=", ownerId)
      .execute();
    return records.flatMap(({ body }) => idsIn(body ?? ""));
  },
};
