import { levelOf, tierOf } from "@stomp/rules/progress/xp";
import { inTransaction } from "../../db/transaction";
import { signedIn } from "../../http/procedures";
import { readAppearanceToOthers } from "./appearance";
import { setConsents } from "./consents";
import { readProfile } from "./profile";
import { suggestRegion } from "./suggestRegion";

export const accountHandlers = {
  get: signedIn.account.get.handler(async ({ context: { db, userId } }) => {
    const progress = await db
      .selectFrom("progress")
      .select("xp")
      .where("userId", "=", userId)
      .executeTakeFirst();
    const xp = progress?.xp ?? 0;
    return { ...(await readProfile(db, userId)), xp, level: levelOf(xp), tier: tierOf(xp) };
  }),

  setConsents: signedIn.account.setConsents.handler(({ input, context: { db, userId } }) =>
    inTransaction(db, (db) => setConsents(db, userId, input)),
  ),

  suggestRegion: signedIn.account.suggestRegion.handler(async ({ context: { db, userId } }) => ({
    region: await suggestRegion(db, userId),
  })),

  getAppearance: signedIn.account.getAppearance.handler(async ({ context: { db, userId } }) => ({
    game: await readAppearanceToOthers(db, userId, "game"),
    social: await readAppearanceToOthers(db, userId, "social"),
  })),
};
