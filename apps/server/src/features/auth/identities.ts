import { randomUUID } from "node:crypto";
import type { Provider, ProviderProof } from "@stomp/contract/auth/schemas";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { ApiError } from "../../http/errors";
import { createUser } from "../account/users";
import { spendNonce, spendToken } from "./nonces";
import { badProof, methodTaken, notOffered } from "./refusals";

type ProvenIdentity = { provider: Provider; subject: string; revocableToken: string | null };

/** Asks the provider, so call it outside a transaction. */
export async function proveIdentity(
  context: ServerContext,
  proof: ProviderProof,
): Promise<ProvenIdentity> {
  const provider = context.identityProviders[proof.provider];
  if (!provider) throw notOffered();
  if (!(await spendNonce(context, proof.nonce))) throw badProof();

  const identity = await provider.identify(proof, context.clock.nowMs()).catch((error) => {
    throw new ApiError(
      503,
      "PROVIDER_FAILED",
      "The sign-in provider did not answer. Try again.",
      error,
    );
  });
  if (!identity) throw badProof();

  const { subject, revocableToken = null, replayableUntilMs } = identity;
  if (
    replayableUntilMs &&
    !(await spendToken(context, proof.credential.token, replayableUntilMs))
  ) {
    throw badProof();
  }
  return { provider: proof.provider, subject, revocableToken };
}

/** Never joins an account by its email address, which a provider may not have checked. */
export async function findOrCreateUserOf(
  db: Db,
  identity: ProvenIdentity,
  nowMs: number,
): Promise<string> {
  const known = await db
    .updateTable("identity")
    .set({ revocableToken: identity.revocableToken })
    .where("provider", "=", identity.provider)
    .where("subject", "=", identity.subject)
    .returning("userId")
    .executeTakeFirst();
  if (known) return known.userId;

  const userId = await createUser(db, null, nowMs);
  await addIdentity(db, userId, identity);
  return userId;
}

export async function addIdentity(db: Db, userId: string, identity: ProvenIdentity): Promise<void> {
  const added = await db
    .insertInto("identity")
    .values({ id: randomUUID(), userId, ...identity })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!added) throw methodTaken();
}

/** Removes one identity, or without an id all of them, and queues telling their providers. */
export async function removeIdentities(db: Db, userId: string, id?: string): Promise<void> {
  const all = db.deleteFrom("identity").where("userId", "=", userId).returningAll();
  const removed = await (id ? all.where("id", "=", id) : all).execute();
  const revocations = removed.flatMap(({ id, provider, revocableToken: token }) =>
    token ? { id, provider, token } : [],
  );
  if (revocations.length > 0) await db.insertInto("revocation").values(revocations).execute();
}
