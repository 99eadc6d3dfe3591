import { hasPosition, type Track } from "@stomp/rules/recording/track";
import { utcDay, type Clock } from "@stomp/rules/time";
import { createZepp } from "@stomp/server/services/imports/zepp";
import { Hono } from "hono";
import { bearerOf, createFakeOAuth, demand, FAKE_CLIENT } from "./fakeOAuth";

const ACCESS_LIFE_S = 43_200;
// Requests are handed straight to the app below, so this name is never looked up.
const ORIGIN = "https://zepp.invalid";

type Sport = { accountId: string; type: string; track: Track };

/** The real adapter, talking to a server that speaks Zepp's protocol. */
export function createFakeZepp(clock: Clock) {
  const oauth = createFakeOAuth(clock, {
    accessLifeS: ACCESS_LIFE_S,
    consentNeeds: { token: '["access","refresh"]' },
  });
  const sports: Sport[] = [];
  const sportsOf = (accountId: string) => sports.filter((sport) => sport.accountId === accountId);

  const app = new Hono()
    .post("/access_token", async (http) => http.json(oauth.exchange(await oauth.readForm(http))))
    .post("/refresh_token", async (http) => {
      const { refresh_token } = await oauth.readForm(http);
      demand(bearerOf(http) === refresh_token, 401);
      return http.json(oauth.refresh(refresh_token));
    })
    .post("/users/-/thirdparty/unauthorize", (http) => {
      oauth.accountIds.delete(oauth.accountOf(http));
      return http.json({});
    })
    .get("/users/-/sports", (http) => {
      const { startDate, endDate, sportCategory } = http.req.query();
      demand(startDate && endDate, 400);
      const items = sportsOf(oauth.accountOf(http))
        .filter(({ type }) => sportCategory === "all" || type.endsWith("RUN"))
        .filter(
          ({ track }) => startDate <= utcDay(track.startAtMs) && utcDay(track.startAtMs) <= endDate,
        );
      return http.json({ items: items.map(summaryOf) });
    })
    .get("/users/-/sportDetail", (http) => {
      const { trackId } = http.req.query();
      const sport = sportsOf(oauth.accountOf(http)).find(
        (each) => summaryOf(each).trackId === trackId,
      );
      demand(sport, 400);
      return http.json(detailOf(sport.track));
    });

  const urls = { consent: `${ORIGIN}/oauth2/index.html#/login`, tokens: ORIGIN, api: ORIGIN };
  return {
    oauth,
    adapter: createZepp({ ...FAKE_CLIENT, urls, fetch: app.fetch }),
    /** Gives every connected account this workout. */
    record(track: Track, type = "OUTDOOR_RUN") {
      for (const accountId of oauth.accountIds) sports.push({ accountId, type, track });
    },
  };
}

function summaryOf({ type, track }: Sport) {
  const startTime = secondsOf(track.startAtMs);
  return {
    trackId: String(startTime),
    startTime,
    endTime: secondsOf(track.endAtMs),
    type,
  };
}

function detailOf(track: Track) {
  const startTime = secondsOf(track.startAtMs);
  const fixes = track.fixes.filter(hasPosition);
  const latitudes = differences(fixes.map(({ lat }) => Math.round(lat * 1e8)));
  const longitudes = differences(fixes.map(({ lon }) => Math.round(lon * 1e8)));
  return {
    startTime,
    samplingTime: differences(fixes.map(({ atMs }) => secondsOf(atMs) - startTime)).join(";"),
    latitudeLongitude: latitudes.map((lat, index) => `${lat},${longitudes[index]}`).join(";"),
  };
}

function differences(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function secondsOf(ms: number): number {
  return Math.floor(ms / 1000);
}
