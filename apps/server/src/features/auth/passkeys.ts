import { randomUUID } from "node:crypto";
import { verifyAuthenticationResponse, verifyRegistrationResponse } from "@simplewebauthn/server";
import type {
  PasskeyAssertion,
  PasskeyCreation,
  PasskeyRegistration,
  PasskeyRequest,
} from "@stomp/contract/auth/schemas";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { ApiError } from "../../http/errors";
import type { RequestContext } from "../../http/procedures";
import { readProfile } from "../account/profile";
import { issueNonce, spendNonce } from "./nonces";
import { badProof, methodTaken, notOffered } from "./refusals";

const MAX_PASSKEYS = 20;
/** ES256 and RS256, as COSE numbers them. */
const ALGORITHMS = [-7, -257];

export async function startNewPasskey(
  context: RequestContext,
  userId: string,
): Promise<PasskeyCreation> {
  const { email, handle } = await readProfile(context.db, userId);
  const name = email ?? `@${handle}`;
  const existing = await listPasskeys(context.db, userId);
  requireRoomBeside(existing);
  return {
    rp: { id: expectationsOf(context).expectedRPID, name: "Stomp" },
    challenge: await issueNonce(context),
    user: { id: Buffer.from(userId).toString("base64url"), name, displayName: name },
    pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: "public-key", alg })),
    excludeCredentials: existing.map(({ credentialId }) => ({
      type: "public-key",
      id: credentialId,
    })),
    authenticatorSelection: {
      residentKey: "required",
      requireResidentKey: true,
      userVerification: "required",
    },
  };
}

type NewPasskey = { registration: PasskeyRegistration; deviceName: string | null };

export async function addPasskey(
  context: ServerContext,
  userId: string,
  { registration, deviceName }: NewPasskey,
): Promise<void> {
  const { db, clock } = context;
  requireRoomBeside(await listPasskeys(db, userId));
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expectationsOf(context),
    response: credentialJsonOf(registration),
    supportedAlgorithmIDs: ALGORITHMS,
  }).catch(refuse);
  if (!registrationInfo) throw badProof();

  const { id: credentialId, publicKey, counter } = registrationInfo.credential;
  const added = await db
    .insertInto("passkey")
    .values({
      id: randomUUID(),
      userId,
      credentialId,
      publicKey,
      counter,
      deviceName,
      createdAtMs: clock.nowMs(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!added) throw methodTaken();
}

export async function startPasskeySignIn(context: RequestContext): Promise<PasskeyRequest> {
  return {
    rpId: expectationsOf(context).expectedRPID,
    challenge: await issueNonce(context),
    userVerification: "required",
  };
}

/** Gives the id of the passkey's owner. */
export async function provePasskey(
  context: ServerContext,
  assertion: PasskeyAssertion,
): Promise<string> {
  const { db } = context;
  const passkey = await db
    .selectFrom("passkey")
    .selectAll()
    .where("credentialId", "=", assertion.id)
    .executeTakeFirst();
  if (!passkey) throw new ApiError(400, "UNKNOWN_PASSKEY", "That passkey belongs to no account.");

  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expectationsOf(context),
    response: credentialJsonOf(assertion),
    credential: {
      id: assertion.id,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.counter,
    },
  }).catch(refuse);
  if (!verified) throw badProof();

  await db
    .updateTable("passkey")
    .set({ counter: authenticationInfo.newCounter })
    .where("id", "=", passkey.id)
    .execute();
  return passkey.userId;
}

export function listPasskeys(db: Db, userId: string) {
  return db
    .selectFrom("passkey")
    .select(["id", "credentialId", "deviceName"])
    .where("userId", "=", userId)
    .orderBy("createdAtMs")
    .execute();
}

function requireRoomBeside(passkeys: unknown[]): void {
  if (passkeys.length < MAX_PASSKEYS) return;
  throw new ApiError(
    422,
    "TOO_MANY_PASSKEYS",
    `An account can have at most ${MAX_PASSKEYS} passkeys.`,
  );
}

function expectationsOf(context: ServerContext) {
  const { passkeyApps, settings } = context;
  if (!passkeyApps) throw notOffered();
  const { hostname } = new URL(settings.publicUrl);
  // iOS names the domain as the origin, and Android the app's signing certificate.
  const androidOrigins = (passkeyApps.android?.fingerprints ?? []).map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(":", ""), "hex");
    return `android:apk-key-hash:${hash.toString("base64url")}`;
  });
  return {
    expectedRPID: hostname,
    expectedOrigin: [`https://${hostname}`, ...androidOrigins],
    expectedChallenge: (challenge: string) => spendNonce(context, challenge),
    requireUserVerification: true,
  };
}

function credentialJsonOf<Response>({ id, response }: { id: string; response: Response }) {
  return { id, rawId: id, response, type: "public-key" as const, clientExtensionResults: {} };
}

function refuse(cause: unknown): never {
  throw badProof(cause);
}
