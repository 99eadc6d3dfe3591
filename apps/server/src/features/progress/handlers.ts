import { isSkinUnlocked, SKIN_UNLOCK_LEVELS, type Skin } from "@stomp/rules/progress/skins";
import { dayInZone } from "@stomp/rules/time";
import type { Db } from "../../db/database";
import { inTransaction } from "../../db/transaction";
import { ApiError } from "../../http/errors";
import { signedIn } from "../../http/procedures";
import { readProgress, storeProgress } from "./storedProgress";
import { checkIn } from "./updateProgress";

export const progressHandlers = {
  checkIn: signedIn.progress.checkIn.handler(async ({ input, context: { db, userId, clock } }) => {
    const nowMs = clock.nowMs();
    await inTransaction(db, (db) =>
      checkIn(db, { userId, day: dayInZone(nowMs, input.timeZone), nowMs }),
    );
    return {};
  }),

  wearSkin: signedIn.progress.wearSkin.handler(async ({ input, context: { db, userId } }) => {
    await inTransaction(db, (db) => wearSkin(db, userId, input.skin));
    return {};
  }),
};

async function wearSkin(db: Db, userId: string, skin: Skin): Promise<void> {
  const progress = await readProgress(db, userId);
  if (!isSkinUnlocked(skin, progress.feats.peakLevel)) {
    throw new ApiError(403, "FORBIDDEN", `This skin unlocks at level ${SKIN_UNLOCK_LEVELS[skin]}.`);
  }
  await storeProgress(db, userId, { ...progress, skin });
}
