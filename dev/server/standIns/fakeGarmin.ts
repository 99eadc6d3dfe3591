import { activeStretches, durationUntilMs } from "@stomp/rules/recording/timeline";
import type { Track } from "@stomp/rules/recording/track";
import type { Clock } from "@stomp/rules/time";
import { createGarmin } from "@stomp/server/services/imports/garmin";
import { Hono } from "hono";
import { createFakeOAuth, demand, FAKE_CLIENT } from "./fakeOAuth";

const DAY_S = 86_400;
const PUSH_SECRET = "stand-in-push-secret";
// Requests are handed straight to the app below, so this name is never looked up.
const ORIGIN = "https://garmin.invalid";

/** The real adapter, talking to a server that speaks Garmin's protocol. */
export function createFakeGarmin(clock: Clock) {
  const oauth = createFakeOAuth(clock, {
    accessLifeS: DAY_S,
    consentNeeds: { code_challenge_method: "S256" },
  });
  const state = { isDown: false, backfilledDays: [] as number[] };

  const app = new Hono()
    .use(async (http, next) => (state.isDown ? http.body(null, 503) : next()))
    .post("/token", async (http) => {
      const form = await oauth.readForm(http);
      return http.json(
        form.grant_type === "refresh_token"
          ? oauth.refresh(form.refresh_token)
          : oauth.exchange(form),
      );
    })
    .get("/partner-gateway/rest/user/id", (http) => http.json({ userId: oauth.accountOf(http) }))
    .delete("/partner-gateway/rest/user/registration", (http) => {
      oauth.accountIds.delete(oauth.accountOf(http));
      return http.body(null, 204);
    })
    .get("/wellness-api/rest/backfill/activityDetails", (http) => {
      oauth.accountOf(http);
      const { summaryStartTimeInSeconds, summaryEndTimeInSeconds } = http.req.query();
      const days = (Number(summaryEndTimeInSeconds) - Number(summaryStartTimeInSeconds)) / DAY_S;
      demand(days <= 30, 400);
      state.backfilledDays.push(days);
      return http.body(null, 202);
    });

  const urls = { consent: `${ORIGIN}/oauth2Confirm`, tokens: `${ORIGIN}/token`, api: ORIGIN };
  return {
    oauth,
    state,
    adapter: createGarmin({ ...FAKE_CLIENT, urls, fetch: app.fetch }, PUSH_SECRET),
    pushPath: `/integrations/garmin/push/${PUSH_SECRET}`,
    /** What Garmin posts when every connected account has run this track. */
    pushOf: (track: Track) => ({
      activityDetails: [...oauth.accountIds].map((userId) => detailOf(userId, track)),
    }),
  };
}

function detailOf(userId: string, { startAtMs, endAtMs, events, fixes }: Track) {
  const stretches = activeStretches(startAtMs, events, []);
  const seconds = (ms: number) => Math.floor(ms / 1000);
  return {
    userId,
    summaryId: `${startAtMs}-detail`,
    summary: {
      activityName: "Morning Run",
      activityType: "RUNNING",
      startTimeInSeconds: seconds(startAtMs),
      durationInSeconds: seconds(durationUntilMs(stretches, endAtMs)),
    },
    samples: fixes.map(({ atMs, lat, lon }) => ({
      startTimeInSeconds: seconds(atMs),
      latitudeInDegree: lat,
      longitudeInDegree: lon,
      stepsPerMinute: 170,
      timerDurationInSeconds: seconds(durationUntilMs(stretches, atMs)),
    })),
  };
}
