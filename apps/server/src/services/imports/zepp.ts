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
  consent: "https://user.huami.com/oauth/index.html#/",
  tokens: "https://auth.huami.com/oauth2",
  api: "https://api-open.huami.com",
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
      });
      return `${urls.consent}?${query}`;
    },

    exchangeCode: ({ code, redirectUri }) =>
      requestTokens(settings, `${urls.tokens}/access_token`, {
        form: { grant_type: "authorization_code", code, redirect_uri: redirectUri },
      }),

    refresh: (refreshToken) =>
      requestTokens(settings, `${urls.tokens}/refresh_token`, {
        bearer: refreshToken,
        form: { grant_type: "refresh_token" },
      }),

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
          const { trackId, device } = summary;
          return zeppWorkoutOf(
            summary,
            zeppDetail.parse(await read(accessToken, "sportDetail", { trackId, device })),
          );
        },
      }));
    },
  };
}
