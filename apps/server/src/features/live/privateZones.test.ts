import { randomUUID } from "node:crypto";
import { liveChannel, mapChannels } from "@stomp/contract/live/channels";
import { eastOfHome, goLive, startSharing } from "@stomp/dev/testing/live";
import { befriend, socialAthlete } from "@stomp/dev/testing/social";
import { openSocket } from "@stomp/dev/testing/socket";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { POINT_EVERY_MS } from "@stomp/rules/live/timing";
import { expect, test } from "vitest";
import { storeZone } from "../territory/zones";

async function runnerAndFriend() {
  const server = await startTestServer();
  const [runner, friend] = [await socialAthlete(server, "runner"), await socialAthlete(server)];
  await befriend(runner, friend);
  return { server, runner, friend };
}

/** All that a friend can learn after each five seconds of a run. A number is a point east of the zone's centre. */
async function observe(steps: (number | "wait" | "start" | "finish")[]) {
  const { server, runner, friend } = await runnerAndFriend();
  const zone = { id: randomUUID(), isActive: true, ...eastOfHome(0), radiusM: 400 };
  await storeZone(server.db, runner.id, zone, server.clock.nowMs());
  const id = randomUUID();
  const { live } = runner.api;

  const seen = [];
  for (const step of steps) {
    server.clock.advance(POINT_EVERY_MS);
    const t = server.clock.nowMs();
    if (step === "start")
      await live.start({ id, sport: "run", audience: { kind: "friends" }, phoneNowMs: t });
    else if (step === "finish") await live.stop({ id });
    else if (step !== "wait") await live.addPoints({ id, points: [{ ...eastOfHome(step), t }] });

    seen.push({
      run: await friend.api.live.watch({ id }).catch(({ message }) => message),
      map: await friend.api.live.getFriendsMap(),
      notifications: (await friend.api.notifications.list({})).items.filter(
        ({ kind }) => kind === "friendIsLive",
      ),
      channel: await (await openSocket(server, friend.tokens)).subscribe(liveChannel, id),
    });
  }
  return JSON.parse(JSON.stringify(seen).replaceAll(/[\da-f-]{36}/g, "an id"));
}

test("two runners who differ only inside a private zone look the same at every moment", async () => {
  const nearTheEdge = await observe([
    "wait",
    "wait",
    "start",
    250,
    700,
    800,
    700,
    250,
    "finish",
    "wait",
    "wait",
  ]);
  const deepInside = await observe(["start", -200, 0, 200, 700, 800, 700, 200, 0, -200, "finish"]);

  expect(nearTheEdge[6].run.points).toHaveLength(3);
  expect(deepInside).toEqual(nearTheEdge);
});

test("a start somewhere new has its zone before any position is passed on", async () => {
  const { server, runner, friend } = await runnerAndFriend();
  const run = await startSharing(server, runner);

  await run.pass(0, 20, 1000);

  expect((await friend.api.live.watch({ id: run.id })).points).toMatchObject([
    { ...eastOfHome(1000), sequence: 1 },
  ]);
});

test("nothing is announced from inside a private zone, not even the finish", async () => {
  const { server, runner, friend } = await runnerAndFriend();
  const run = await goLive(server, runner);
  const socket = await openSocket(server, friend.tokens);
  await socket.subscribe(mapChannels.friends, friend.id);
  await run.pass(20);
  expect(await socket.next()).toMatchObject({ type: "event" });

  server.clock.advance(POINT_EVERY_MS);
  await run.pass(0);
  await run.stop();

  // Announcements arrive in order, so any of the run would come before this one.
  await friend.api.auth.signOut({ refreshToken: friend.tokens.refreshToken });
  expect(await socket.next()).toEqual({ type: "closed" });
});

test("a zone added during a run hides what was shared there before", async () => {
  const { server, runner, friend } = await runnerAndFriend();
  const run = await goLive(server, runner);
  await run.pass(3000);

  await storeZone(
    server.db,
    runner.id,
    { id: randomUUID(), isActive: true, ...eastOfHome(3000), radiusM: 400 },
    server.clock.nowMs(),
  );

  expect((await friend.api.live.watch({ id: run.id })).points).toMatchObject([eastOfHome(1000)]);
  expect((await friend.api.live.getFriendsMap()).runners).toEqual([]);
});
