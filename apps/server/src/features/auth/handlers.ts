import { inTransaction } from "../../db/transaction";
import { anyone } from "../../http/procedures";
import { findOrCreateUser } from "../account/users";
import { redeemEmailCode, sendEmailCode } from "./emailCodes";
import { endSession, refreshSession, startSession } from "./sessions";

const startEmail = anyone.auth.startEmail.handler(async ({ input, context }) => {
  await sendEmailCode(context, input.email, input.language);
  return {};
});

const verifyEmail = anyone.auth.verifyEmail.handler(async ({ input, context }) => {
  await redeemEmailCode(context, input);
  return inTransaction(context.db, async (db) => {
    const userId = await findOrCreateUser(db, input.email, context.clock.nowMs());
    return startSession({ ...context, db }, userId);
  });
});

const refresh = anyone.auth.refresh.handler(async ({ input, context }) => ({
  accessToken: await refreshSession(context, input.refreshToken),
}));

const signOut = anyone.auth.signOut.handler(async ({ input, context }) => {
  await endSession(context, input.refreshToken);
  return {};
});

export const authHandlers = { startEmail, verifyEmail, refresh, signOut };
