import { utcDay } from "@stomp/rules/time";
import * as z from "zod";
import {
  callProvider,
  requestTokens,
  type ActivityProvider,
  type ProviderSettings,
} from "./activityProvider";
import { zeppDetail, zeppSummary, zeppWorkoutOf } from "./zeppWorkout";

export const ZEPP_URLS = {
  consent: "https://user.zepp.com/oauth2/index.html#/login",
  tokens: "https://auth.zepp.com/v2/oauth2",
  api: "https://api-open.zepp.com",
};

export function createZepp(settings: ProviderSettings): ActivityProvider {
  const { urls, clientId } = settings;

  async function read(
    bearer: string,
    path: string,
    query: Record<string, string>,
  ): Promise<unknown> {
    const url = `${urls.api}/users/-/${path}?${new URLSearchParams(query)}`;
    return (await callProvider(settings, url, { bearer })).json();
  }

  return {
    authorisationUrl({ state, redirectUri }) {
      const query = new URLSearchParams({
        response_type: "code",
        client_id: clientId,
        redirect_uri: redirectUri,
        state,
        // Without this there is no refresh token.
        token: JSON.stringify(["access", "refresh"]),
      });
      // The page's own script reads this query, and Zepp's example leaves the comma as it is.
      return `${urls.consent}?${query}`.replaceAll("%2C", ",");
    },

    exchangeCode: ({ code, redirectUri }) =>
      requestTokens(settings, `${urls.tokens}/access_token`, {
        form: { grant_type: "authorization_code", code, redirect_uri: redirectUri },
      }),

    // Zepp documents the access token as the bearer here, but takes only the refresh token.
    refresh: (refreshToken) =>
      requestTokens(settings, `${urls.tokens}/refresh_token`, {
        bearer: refreshToken,
        form: { grant_type: "refresh_token", refresh_token: refreshToken },
      }),

    async revoke(bearer) {
      const url = `${urls.api}/users/-/thirdparty/unauthorize`;
      await callProvider(settings, url, { method: "POST", bearer, json: {} });
    },

    async listWorkouts(accessToken, { fromMs, toMs }) {
      // Without a category only runs are listed.
      const query = {
        startDate: utcDay(fromMs),
        endDate: utcDay(toMs),
        timezone: "UTC",
        sportCategory: "all",
      };
      const { items } = z
        .object({ items: z.array(zeppSummary) })
        .parse(await read(accessToken, "sports", query));
      return items.map((summary) => ({
        id: summary.trackId,
        async load() {
          const detail = await read(accessToken, "sportDetail", { trackId: summary.trackId });
          return zeppWorkoutOf(summary, zeppDetail.parse(detail));
        },
      }));
    },
  };
}
