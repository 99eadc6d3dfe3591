import { asCommand } from "../../call";
import { inTransaction } from "../../db/transaction";
import { updateProfile } from "../../features/account/profile";
import { followLeague } from "../../features/rankings/scores";
import { addZone, switchZone } from "../../features/territory/zones";
import { signedIn } from "../../http/procedures";
import { deleteAccount } from "./deleteAccount";

export const accountWorkflowHandlers = {
  update: signedIn.account.update.handler(({ input, context: { db, userId } }) =>
    inTransaction(db, async (db) => {
      const profile = await updateProfile(db, userId, input);
      await followLeague(db, userId);
      return profile;
    }),
  ),

  delete: signedIn.account.delete.handler(({ context }) => deleteAccount(context, context.userId)),

  addZone: signedIn.account.addZone.handler(
    asCommand(({ db, userId, random, nowMs }, place) =>
      addZone(db, { userId, place, random, nowMs }),
    ),
  ),

  switchZone: signedIn.account.switchZone.handler(
    asCommand(({ db, userId, nowMs }, input) => switchZone(db, { ...input, userId, nowMs })),
  ),
};
