import type { ProviderProof } from "@stomp/contract/auth/schemas";
import { createRemoteJWKSet, customFetch, errors, jwtVerify } from "jose";

export const PROVIDER_TIMEOUT_MS = 4000;

/** Any other error means that the provider's keys could not be had. */
const TOKEN_FAULTS = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
];

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export type Identity = {
  subject: string;
  /** To be handed to `revoke` when the identity is removed. */
  revocableToken?: string;
  /** For a token without a nonce: until when it could be replayed. */
  replayableUntilMs?: number;
};

export interface IdentityProvider {
  /** Null if the proof is no good. Throws if the provider cannot be reached. */
  identify(proof: ProviderProof, nowMs: number): Promise<Identity | null>;
  revoke?(token: string, nowMs: number): Promise<void>;
}

type OpenIdFacts = { issuer: string[]; audience: string[]; keysUrl: string };

export function createIdTokenProvider(
  { issuer, audience, keysUrl }: OpenIdFacts,
  fetch: Fetch,
): IdentityProvider {
  const keys = createRemoteJWKSet(new URL(keysUrl), {
    [customFetch]: fetch,
    timeoutDuration: PROVIDER_TIMEOUT_MS,
  });
  return {
    async identify({ credential, nonce }, nowMs) {
      if (credential.kind !== "idToken") return null;
      try {
        const { payload } = await jwtVerify<{ sub: string }>(credential.token, keys, {
          issuer,
          audience,
          algorithms: ["RS256"],
          requiredClaims: ["sub", "exp"],
          currentDate: new Date(nowMs),
        });
        return payload.nonce === nonce ? { subject: payload.sub } : null;
      } catch (error) {
        if (TOKEN_FAULTS.some((fault) => error instanceof fault)) return null;
        throw error;
      }
    },
  };
}
