import { createHash, randomUUID } from "node:crypto";
import type { Clock } from "@stomp/rules/time";
import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";

export const FAKE_CLIENT = { clientId: "stomp", clientSecret: "stand-in-secret" };

/** The part of OAuth that the watch makers share. Codes and refresh tokens work once. */
export function createFakeOAuth(
  clock: Clock,
  { accessLifeS, consentNeeds }: { accessLifeS: number; consentNeeds: Record<string, string> },
) {
  const consents = new Map<string, { accountId: string; query: URLSearchParams }>();
  const accessTokens = new Map<string, { accountId: string; expiresAtMs: number }>();
  const refreshTokens = new Map<string, string>();
  const accountIds = new Set<string>();

  function issueTokens(accountId: string) {
    const [access_token, refresh_token] = [`access-${randomUUID()}`, `refresh-${randomUUID()}`];
    accessTokens.set(access_token, { accountId, expiresAtMs: clock.nowMs() + accessLifeS * 1000 });
    refreshTokens.set(refresh_token, accountId);
    accountIds.add(accountId);
    return { access_token, refresh_token, token_type: "Bearer", expires_in: accessLifeS };
  }

  return {
    /** Those who are connected. Removing one withdraws their consent. */
    accountIds,

    /** Presses Allow on the consent page, and gives what the athlete is sent back with. */
    allow(consentUrl: string, accountId: string = randomUUID()) {
      const query = new URLSearchParams(consentUrl.split("?")[1]);
      const needs = { client_id: FAKE_CLIENT.clientId, response_type: "code", ...consentNeeds };
      for (const [name, value] of Object.entries(needs)) demand(query.get(name) === value, 400);
      const code = randomUUID();
      consents.set(code, { accountId, query });
      return { code, state: query.get("state") ?? "" };
    },

    async readForm(http: Context) {
      const form = await http.req.parseBody<Record<string, string>>();
      demand(
        form.client_id === FAKE_CLIENT.clientId && form.client_secret === FAKE_CLIENT.clientSecret,
        401,
      );
      return form;
    },

    exchange({ grant_type, code = "", redirect_uri, code_verifier = "" }: Record<string, string>) {
      const consent = consents.get(code);
      consents.delete(code);
      demand(
        grant_type === "authorization_code" &&
          consent &&
          consent.query.get("redirect_uri") === redirect_uri,
        400,
      );
      const challenge = consent.query.get("code_challenge");
      demand(
        !challenge || challenge === createHash("sha256").update(code_verifier).digest("base64url"),
        400,
      );
      return issueTokens(consent.accountId);
    },

    refresh(refreshToken = "") {
      const accountId = refreshTokens.get(refreshToken);
      refreshTokens.delete(refreshToken);
      demand(accountId && accountIds.has(accountId), 400);
      return issueTokens(accountId);
    },

    accountOf(http: Context): string {
      const access = accessTokens.get(bearerOf(http));
      demand(access && accountIds.has(access.accountId) && clock.nowMs() < access.expiresAtMs, 401);
      return access.accountId;
    },
  };
}

export function bearerOf(http: Context): string {
  return http.req.header("authorization")?.replace("Bearer ", "") ?? "";
}

export function demand(condition: unknown, status: 400 | 401): asserts condition {
  if (!condition) throw new HTTPException(status);
}
