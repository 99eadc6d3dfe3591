import * as z from "zod";
import {
  callProvider,
  requestTokens,
  type ActivityProvider,
  type ProviderSettings,
} from "./activityProvider";

export const GARMIN_URLS = {
  consent: "https://connect.garmin.com/oauth2Confirm",
  tokens: "https://diauth.garmin.com/di-oauth2-service/oauth/token",
  api: "https://apis.garmin.com",
};

/** Garmin does not allow polling, so it pushes. Its pushes are unsigned, hence the secret address. */
export function createGarmin(settings: ProviderSettings, pushSecret: string): ActivityProvider {
  const { urls, clientId } = settings;
  const userUrl = `${urls.api}/partner-gateway/rest/user`;
  const historyUrl = `${urls.api}/wellness-api/rest/backfill/activityDetails`;
  return {
    authorisationUrl({ state, redirectUri, codeChallenge }) {
      const query = new URLSearchParams({
        response_type: "code",
        client_id: clientId,
        redirect_uri: redirectUri,
        code_challenge: codeChallenge,
        code_challenge_method: "S256",
        state,
      });
      return `${urls.consent}?${query}`;
    },

    exchangeCode: ({ code, redirectUri, codeVerifier }) =>
      requestTokens(settings, urls.tokens, {
        form: {
          grant_type: "authorization_code",
          code,
          code_verifier: codeVerifier,
          redirect_uri: redirectUri,
        },
      }),

    refresh: (refreshToken) =>
      requestTokens(settings, urls.tokens, {
        form: { grant_type: "refresh_token", refresh_token: refreshToken },
      }),

    async revoke(bearer) {
      await callProvider(settings, `${userUrl}/registration`, { method: "DELETE", bearer });
    },

    push: {
      secret: pushSecret,

      async readAccountId(bearer) {
        const response = await callProvider(settings, `${userUrl}/id`, { bearer });
        return z.object({ userId: z.string() }).parse(await response.json()).userId;
      },

      async requestHistory(bearer, { fromMs, toMs }) {
        const query = new URLSearchParams({
          summaryStartTimeInSeconds: String(Math.ceil(fromMs / 1000)),
          summaryEndTimeInSeconds: String(Math.floor(toMs / 1000)),
        });
        await callProvider(settings, `${historyUrl}?${query}`, { bearer });
      },
    },
  };
}
