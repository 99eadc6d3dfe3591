import { inTransaction } from "../../db/transaction";
import { addZone, switchZone } from "../../features/territory/zones";
import { signedIn } from "../../http/procedures";
import { deleteAccount } from "./deleteAccount";

export const accountWorkflowHandlers = {
  delete: signedIn.account.delete.handler(({ context }) => deleteAccount(context, context.userId)),

  addZone: signedIn.account.addZone.handler(async ({ input, context }) => {
    const { userId, random, clock } = context;
    await inTransaction(context.db, (db) =>
      addZone(db, { userId, place: input, random, nowMs: clock.nowMs() }),
    );
    return {};
  }),

  switchZone: signedIn.account.switchZone.handler(async ({ input, context }) => {
    const { userId, clock } = context;
    await inTransaction(context.db, (db) =>
      switchZone(db, { userId, ...input, nowMs: clock.nowMs() }),
    );
    return {};
  }),
};
