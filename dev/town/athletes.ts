import { isSkinUnlocked, SKINS } from "@stomp/rules/progress/skins";
import { seededRandom } from "@stomp/rules/seededRandom";
import type { Random } from "@stomp/rules/territory/zones";
import { DAY_MS, dayInZone, HOUR_MS, utcDayNumber } from "@stomp/rules/time";
import { inTransaction } from "@stomp/server/db/transaction";
import { findOrCreateUser } from "@stomp/server/features/account/users";
import { startSession } from "@stomp/server/features/auth/sessions";
import { checkIn } from "@stomp/server/features/progress/updateProgress";
import type { RunningServer } from "@stomp/server/server";
import { createStoppedClock } from "../movableClock";
import { createApiClient } from "../server/apiClient";
import { signedInFetch } from "../server/signedInFetch";
import { streetTrack, TOWN_TIME_ZONE, withSensors, type Outing } from "./streets";
import { saveRun, type Town, type TownAthlete } from "./town";

const HANDLES = ["river", "hill", "early", "park", "night", "tempo"].flatMap((first) =>
  ["loop", "repeats", "miles", "strides", "laps", "trails"].map((second) => first + second),
);
const TOWN_REGION = "PT.14";
const TOWN_RADIUS_BLOCKS = 36;
const HISTORY_DAYS = 30;
const MISSION_HISTORY_DAYS = 7;
const FORMER_ROUTE_DAYS_AGO = 23;
const KEEN_ATHLETE_COUNT = 6;
const RUNS_PER_DAY = { keen: 0.3, casual: 0.12 };
/** Fewer fixes build the town sooner. */
const SECONDS_PER_FIX = 4;
/** The first athlete has run on each of this many days before today. */
const FIRST_STREAK_DAYS = 4;

type PlannedRun = Outing & { athlete: TownAthlete; routeSeed: number };

/** A few dozen athletes with a month of runs. Every third one stays anonymous. */
export async function addAthletes(server: RunningServer): Promise<Town> {
  const random = seededRandom(1);
  const athletes: TownAthlete[] = [];
  for (const [index, handle] of HANDLES.entries())
    athletes.push(await signUp(server, handle, index % 3 !== 2));

  const nowMs = server.context.clock.nowMs();
  const runs = athletes.flatMap((athlete) => planRuns(athlete, nowMs, random));
  for (const run of runs.sort((a, b) => a.startAtMs - b.startAtMs))
    await savePlannedRun(server, run);
  for (const athlete of athletes.filter((_, index) => index % 4 === 3))
    await wearSomeSkin(athlete, random);
  return { server, athletes };
}

async function wearSomeSkin({ api }: TownAthlete, random: Random): Promise<void> {
  const { level } = await api.account.get();
  const unlocked = SKINS.filter((skin) => isSkinUnlocked(skin, level));
  await api.progress.wearSkin({ skin: unlocked[Math.floor(random() * unlocked.length)]! });
}

async function signUp(
  server: RunningServer,
  handle: string,
  isNamed: boolean,
): Promise<TownAthlete> {
  const { context, port } = server;
  const id = await inTransaction(context.db, (db) =>
    findOrCreateUser(db, `${handle}@example.com`, context.clock.nowMs()),
  );
  const send = signedInFetch(server, await startSession(context, id));
  const url = `http://127.0.0.1:${port}`;
  const api = createApiClient(url, send);

  await api.account.update({ handle, region: TOWN_REGION });
  const changes = { publicProfile: isNamed, social: isNamed, rankingVisible: isNamed };
  await api.account.setConsents({ changes, seenVersion: 0 });
  return {
    id,
    handle,
    isNamed,
    activities: [],
    api,
    fetch: (path, init) => send(new Request(url + path, init)),
  };
}

/** Like real runners, each keeps to two favourite routes. A third was given up, so its cells fade. */
function planRuns(athlete: TownAthlete, nowMs: number, random: Random): PlannedRun[] {
  const isFirst = athlete.handle === HANDLES[0];
  const isKeen = HANDLES.indexOf(athlete.handle) < KEEN_ATHLETE_COUNT;
  const runsPerDay = RUNS_PER_DAY[isKeen ? "keen" : "casual"];
  const anyBlock = () => Math.round((2 * random() - 1) * TOWN_RADIUS_BLOCKS);
  const home = isFirst ? { x: 0, y: 0 } : { x: anyBlock(), y: anyBlock() };
  const speedMps = 2.5 + 1.3 * random();
  const routeFrom = (shortestM: number) => ({
    lengthM: shortestM + 2000 * random(),
    routeSeed: Math.floor(random() * 1e6),
  });
  const [short, long, former] = [
    routeFrom(3500),
    routeFrom(5000 + 4000 * random()),
    routeFrom(4500),
  ];
  const routeOf = (daysAgo: number) => {
    if (daysAgo >= FORMER_ROUTE_DAYS_AGO) return former;
    return random() < 0.7 ? short : long;
  };
  const hasRun = (daysAgo: number) => {
    if (isFirst && daysAgo <= FIRST_STREAK_DAYS) return daysAgo > 0;
    return random() < runsPerDay || daysAgo === FORMER_ROUTE_DAYS_AGO;
  };

  return Array.from({ length: HISTORY_DAYS }, (_, daysAgo) => daysAgo)
    .filter(hasRun)
    .map((daysAgo) => {
      const midnightMs = (utcDayNumber(nowMs) - daysAgo) * DAY_MS;
      const startAtMs = midnightMs + Math.round((6 + 13 * random()) * HOUR_MS);
      return { athlete, home, speedMps, startAtMs, ...routeOf(daysAgo) };
    })
    .filter(({ startAtMs }) => startAtMs < nowMs - 2 * HOUR_MS);
}

/** Each run is saved as of its own finish, so that its captures are those of that day. */
async function savePlannedRun({ context }: RunningServer, run: PlannedRun): Promise<void> {
  const track = withSensors(streetTrack(run, seededRandom(run.routeSeed)));
  const fixes = track.fixes.filter((_, second) => second % SECONDS_PER_FIX === 0);
  if (context.clock.nowMs() - run.startAtMs < MISSION_HISTORY_DAYS * DAY_MS) {
    const day = dayInZone(run.startAtMs, TOWN_TIME_ZONE);
    await inTransaction(context.db, (db) =>
      checkIn(db, { userId: run.athlete.id, day, nowMs: run.startAtMs }),
    );
  }
  const atFinish = { ...context, userId: run.athlete.id, clock: createStoppedClock(track.endAtMs) };
  const activity = await saveRun(atFinish, { ...track, fixes });
  run.athlete.activities.push(activity);
}
