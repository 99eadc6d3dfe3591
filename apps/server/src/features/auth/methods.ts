import type { SignInMethod } from "@stomp/contract/auth/schemas";
import type { Db } from "../../db/database";
import { ApiError, notFound } from "../../http/errors";
import { readProfile } from "../account/profile";
import { findUserByEmail, setEmail } from "../account/users";
import { removeIdentities } from "./identities";
import { listPasskeys } from "./passkeys";
import { methodTaken } from "./refusals";

export async function listMethods(db: Db, userId: string): Promise<SignInMethod[]> {
  const { email } = await readProfile(db, userId);
  const identities = await db
    .selectFrom("identity")
    .select(["id", "provider"])
    .where("userId", "=", userId)
    .orderBy("provider")
    .execute();
  const passkeys = await listPasskeys(db, userId);
  return [
    ...(email ? [{ id: "email", kind: "email" as const, label: email }] : []),
    ...identities.map(({ id, provider }) => ({ id, kind: provider, label: null })),
    ...passkeys.map(({ id, deviceName }) => ({ id, kind: "passkey" as const, label: deviceName })),
  ];
}

/** Replaces the account's address, if it has one. */
export async function addEmail(db: Db, userId: string, email: string): Promise<void> {
  const ownerId = await findUserByEmail(db, email);
  if (ownerId && ownerId !== userId) throw methodTaken();
  await setEmail(db, userId, email);
}

export async function removeMethod(db: Db, userId: string, id: string): Promise<void> {
  const methods = await listMethods(db, userId);
  const method = methods.find((method) => method.id === id);
  if (!method) throw notFound("sign-in method");
  if (methods.length === 1)
    throw new ApiError(409, "LAST_SIGN_IN", "Add another way to sign in first.");

  if (method.kind === "email") await setEmail(db, userId, null);
  else if (method.kind === "passkey") await db.deleteFrom("passkey").where("id", "=", id).execute();
  else await removeIdentities(db, userId, id);
}
