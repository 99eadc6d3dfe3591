import * as z from "zod";
import { id, text } from "../common";

export const PROVIDERS = ["apple", "google", "facebook"] as const;
export type Provider = (typeof PROVIDERS)[number];

const token = z.string().min(1).max(8000);
const base64url = z
  .string()
  .max(16_000)
  .regex(/^[\w-]+$/, "Not base64url");

/** The phone's model, by which the athlete tells devices and passkeys apart. */
export const deviceName = text(100).nullable().default(null);

export const providerCredential = z.discriminatedUnion("kind", [
  /** Apple also gives a code, which the server trades for a token that it can later revoke. */
  z.object({ kind: z.literal("idToken"), token, authorizationCode: token.optional() }),
  /** All that Facebook gives on Android. */
  z.object({ kind: z.literal("accessToken"), token }),
]);
export type ProviderCredential = z.infer<typeof providerCredential>;

export const providerProof = z.object({
  provider: z.enum(PROVIDERS),
  nonce: base64url,
  credential: providerCredential,
});
export type ProviderProof = z.infer<typeof providerProof>;

// The parts of WebAuthn's JSON forms that the app uses.

const publicKey = z.literal("public-key");
const required = z.literal("required");

export const passkeyCreation = z.object({
  challenge: base64url,
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: base64url, name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKey, alg: z.int() })),
  excludeCredentials: z.array(z.object({ type: publicKey, id: base64url })),
  authenticatorSelection: z.object({
    residentKey: required,
    requireResidentKey: z.literal(true),
    userVerification: required,
  }),
});
export type PasskeyCreation = z.infer<typeof passkeyCreation>;

export const passkeyRegistration = z.object({
  id: base64url,
  response: z.object({ clientDataJSON: base64url, attestationObject: base64url }),
});
export type PasskeyRegistration = z.infer<typeof passkeyRegistration>;

export const passkeyRequest = z.object({
  challenge: base64url,
  rpId: z.string(),
  userVerification: required,
});
export type PasskeyRequest = z.infer<typeof passkeyRequest>;

export const passkeyAssertion = z.object({
  id: base64url,
  response: z.object({
    clientDataJSON: base64url,
    authenticatorData: base64url,
    signature: base64url,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertion>;

/** An account has at most one address, which needs no id of its own. */
export const signInMethodId = z.union([id, z.literal("email")]);

export const signInMethod = z.object({
  id: signInMethodId,
  kind: z.enum(["email", "passkey", ...PROVIDERS]),
  /** The address, or the device that made the passkey. */
  label: z.string().nullable(),
});
export type SignInMethod = z.infer<typeof signInMethod>;

export const signedInDevice = z.object({
  id,
  deviceName: z.string().nullable(),
  usedAtMs: z.int(),
  isCurrent: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDevice>;
