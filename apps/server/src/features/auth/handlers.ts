import { PROVIDERS, type SignInMethod } from "@stomp/contract/auth/schemas";
import { asCommand } from "../../call";
import { inTransaction } from "../../db/transaction";
import { anyone, signedIn } from "../../http/procedures";
import { findOrCreateUser } from "../account/users";
import { listDevices, signOutDevice, signOutOtherDevices } from "./devices";
import { redeemEmailCode, sendEmailCode } from "./emailCodes";
import { addIdentity, findOrCreateUserOf, proveIdentity } from "./identities";
import { addEmail, listMethods, removeMethod } from "./methods";
import { issueNonce } from "./nonces";
import { addPasskey, provePasskey, startNewPasskey, startPasskeySignIn } from "./passkeys";
import { endSession, refreshSession, startSession } from "./sessions";

const publicHandlers = {
  listOffered: anyone.auth.listOffered.handler(
    ({ context: { identityProviders, passkeyApps } }) => {
      const kinds: SignInMethod["kind"][] = [
        "email",
        ...PROVIDERS.filter((name) => identityProviders[name]),
      ];
      if (passkeyApps) kinds.push("passkey");
      return { kinds };
    },
  ),

  startEmail: anyone.auth.startEmail.handler(async ({ input, context }) => {
    await sendEmailCode(context, input.email, input.language);
    return {};
  }),

  verifyEmail: anyone.auth.verifyEmail.handler(async ({ input, context }) => {
    await redeemEmailCode(context, input);
    return inTransaction(context.db, async (db) => {
      const userId = await findOrCreateUser(db, input.email, context.clock.nowMs());
      return startSession({ ...context, db }, userId, input.deviceName);
    });
  }),

  startProvider: anyone.auth.startProvider.handler(async ({ context }) => ({
    nonce: await issueNonce(context),
  })),

  verifyProvider: anyone.auth.verifyProvider.handler(async ({ input, context }) => {
    const identity = await proveIdentity(context, input);
    return inTransaction(context.db, async (db) => {
      const userId = await findOrCreateUserOf(db, identity, context.clock.nowMs());
      return startSession({ ...context, db }, userId, input.deviceName);
    });
  }),

  startPasskey: anyone.auth.startPasskey.handler(({ context }) => startPasskeySignIn(context)),

  verifyPasskey: anyone.auth.verifyPasskey.handler(async ({ input, context }) =>
    startSession(context, await provePasskey(context, input.assertion), input.deviceName),
  ),

  refresh: anyone.auth.refresh.handler(async ({ input, context }) => ({
    accessToken: await refreshSession(context, input.refreshToken),
  })),

  signOut: anyone.auth.signOut.handler(async ({ input, context }) => {
    await inTransaction(context.db, (db) => endSession({ ...context, db }, input.refreshToken));
    return {};
  }),
};

const methodHandlers = {
  listMethods: signedIn.auth.listMethods.handler(({ context: { db, userId } }) =>
    listMethods(db, userId),
  ),

  addEmail: signedIn.auth.addEmail.handler(async ({ input, context }) => {
    await redeemEmailCode(context, input);
    await inTransaction(context.db, (db) => addEmail(db, context.userId, input.email));
    return {};
  }),

  addProvider: signedIn.auth.addProvider.handler(async ({ input, context }) => {
    await addIdentity(context.db, context.userId, await proveIdentity(context, input));
    return {};
  }),

  startNewPasskey: signedIn.auth.startNewPasskey.handler(({ context }) =>
    startNewPasskey(context, context.userId),
  ),

  addPasskey: signedIn.auth.addPasskey.handler(async ({ input, context }) => {
    await addPasskey(context, context.userId, input);
    return {};
  }),

  removeMethod: signedIn.auth.removeMethod.handler(
    asCommand(({ db, userId }, { id }) => removeMethod(db, userId, id)),
  ),
};

const deviceHandlers = {
  listDevices: signedIn.auth.listDevices.handler(({ input, context }) =>
    listDevices(context.db, context, input.cursor),
  ),

  signOutDevice: signedIn.auth.signOutDevice.handler(
    asCommand(({ db, userId }, { id }) => signOutDevice(db, userId, id)),
  ),

  signOutOtherDevices: signedIn.auth.signOutOtherDevices.handler(async ({ context }) => {
    await inTransaction(context.db, (db) => signOutOtherDevices(db, context));
    return {};
  }),
};

export const authHandlers = { ...publicHandlers, ...methodHandlers, ...deviceHandlers };
