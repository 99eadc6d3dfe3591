import { inTransaction } from "../../db/transaction";
import { signedIn } from "../../http/procedures";
import { readAppearanceToOthers } from "./appearance";
import { setConsents } from "./consents";
import { readAccount } from "./readAccount";
import { suggestRegion } from "./suggestRegion";

export const accountHandlers = {
  get: signedIn.account.get.handler(({ context: { db, userId } }) => readAccount(db, userId)),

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
