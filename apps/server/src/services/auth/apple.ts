import { MINUTE_MS } from "@stomp/rules/time";
import { importPKCS8, SignJWT } from "jose";
import * as z from "zod";
import { readOptionalVariables, type Environment } from "../../settings";
import { createIdTokenProvider, PROVIDER_TIMEOUT_MS } from "./identityProvider";
import type { Fetch, IdentityProvider } from "./identityProvider";

const APPLE = "https://appleid.apple.com";
const CLIENT_SECRET_LIFE_MS = 5 * MINUTE_MS;

const variables = z.object({
  APPLE_SIGN_IN_CLIENT_ID: z.string(),
  APPLE_SIGN_IN_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY: z
    .string()
    .trim()
    .startsWith("-----BEGIN PRIVATE KEY-----", "must be the text of the .p8 file")
    .overwrite((key) => key.replaceAll("\\n", "\n")),
});
type AppleSettings = z.infer<typeof variables>;

const tokenReply = z.union([
  z.object({ refresh_token: z.string() }),
  z.object({ error: z.string() }),
]);

export function createAppleProvider(
  environment: Environment,
  fetch: Fetch,
): IdentityProvider | null {
  const settings = readOptionalVariables(environment, variables.shape);
  if (!settings) return null;
  const clientId = settings.APPLE_SIGN_IN_CLIENT_ID;
  const idTokens = createIdTokenProvider(
    { issuer: [APPLE], audience: [clientId], keysUrl: `${APPLE}/auth/keys` },
    fetch,
  );

  const post = async (path: string, fields: Record<string, string>, nowMs: number) =>
    fetch(APPLE + path, {
      method: "POST",
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: await signClientSecret(settings, nowMs),
        ...fields,
      }),
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });

  return {
    async identify(proof, nowMs) {
      const identity = await idTokens.identify(proof, nowMs);
      const code = proof.credential.kind === "idToken" && proof.credential.authorizationCode;
      if (!identity || !code) return null;

      const response = await post("/auth/token", { grant_type: "authorization_code", code }, nowMs);
      const reply = tokenReply.parse(await response.json());
      if ("refresh_token" in reply) return { ...identity, revocableToken: reply.refresh_token };
      if (reply.error === "invalid_grant") return null;
      throw new Error(`Apple answered ${reply.error}.`);
    },

    async revoke(token, nowMs) {
      const response = await post(
        "/auth/revoke",
        { token, token_type_hint: "refresh_token" },
        nowMs,
      );
      if (!response.ok) throw new Error(`Apple answered ${response.status}.`);
    },
  };
}

async function signClientSecret(settings: AppleSettings, nowMs: number): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: settings.APPLE_SIGN_IN_KEY_ID })
    .setIssuer(settings.APPLE_SIGN_IN_TEAM_ID)
    .setSubject(settings.APPLE_SIGN_IN_CLIENT_ID)
    .setAudience(APPLE)
    .setIssuedAt(new Date(nowMs))
    .setExpirationTime(new Date(nowMs + CLIENT_SECRET_LIFE_MS))
    .sign(await importPKCS8(settings.APPLE_SIGN_IN_KEY, "ES256"));
}
