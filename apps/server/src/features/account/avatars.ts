import type { MediaUse } from "../../mediaUse";
import { readProfile } from "./profile";

/** An avatar is seen only where its owner's name is. */
export const avatarUse: MediaUse = {
  findUsed: async (db, { ownerId }) => [(await readProfile(db, ownerId)).avatarId],

  async mayView(db, { ownerId, mediaId }) {
    const { avatarId, consents, suspensionReason } = await readProfile(db, ownerId);
    return (
      avatarId === mediaId &&
      suspensionReason === null &&
      (consents.social || consents.rankingVisible)
    );
  },
};
