import { levelOf, tierOf } from "@stomp/rules/progress/xp";
import { inTransaction } from "../../db/transaction";
import { signedIn } from "../../http/procedures";
import { setConsents } from "./consents";
import { readProfile } from "./profile";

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
};
