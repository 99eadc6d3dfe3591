import { SECOND_MS } from "@stomp/rules/time";
import * as z from "zod";
import { readOptionalVariables, type Environment } from "../../settings";
import { createIdTokenProvider, PROVIDER_TIMEOUT_MS } from "./identityProvider";
import type { Fetch, Identity, IdentityProvider } from "./identityProvider";

const NEVER_EXPIRES = 0;

export function createFacebookProvider(
  environment: Environment,
  fetch: Fetch,
): IdentityProvider | null {
  const values = readOptionalVariables(environment, {
    FACEBOOK_APP_ID: z.string(),
    FACEBOOK_APP_SECRET: z.string(),
  });
  if (!values) return null;
  const { FACEBOOK_APP_ID: appId, FACEBOOK_APP_SECRET: appSecret } = values;

  const facts = {
    issuer: ["https://www.facebook.com"],
    audience: [appId],
    keysUrl: "https://limited.facebook.com/.well-known/oauth/openid/jwks/",
  };
  const limitedLogin = createIdTokenProvider(facts, fetch);
  const approval = z.object({
    data: z.object({
      is_valid: z.literal(true),
      app_id: z.literal(appId),
      type: z.literal("USER"),
      user_id: z.string(),
      expires_at: z.int(),
    }),
  });

  async function inspectAccessToken(token: string, nowMs: number): Promise<Identity | null> {
    const query = new URLSearchParams({
      input_token: token,
      access_token: `${appId}|${appSecret}`,
    });
    const response = await fetch(`https://graph.facebook.com/debug_token?${query}`, {
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
    // A token of another app is answered with a 400.
    if (!response.ok && response.status !== 400)
      throw new Error(`Facebook answered ${response.status}.`);

    const approved = approval.safeParse(await response.json()).data?.data;
    if (!approved) return null;
    const expiresAtMs =
      approved.expires_at === NEVER_EXPIRES
        ? Number.MAX_SAFE_INTEGER
        : approved.expires_at * SECOND_MS;
    return nowMs < expiresAtMs
      ? { subject: approved.user_id, replayableUntilMs: expiresAtMs }
      : null;
  }

  return {
    identify: (proof, nowMs) =>
      proof.credential.kind === "accessToken"
        ? inspectAccessToken(proof.credential.token, nowMs)
        : limitedLogin.identify(proof, nowMs),
  };
}
