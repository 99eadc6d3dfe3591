import { randomUUID } from "node:crypto";
import { liveChannel, mapChannels } from "@stomp/contract/live/channels";
import { eastOfHome, goLive, IN_PUBLIC_M } from "@stomp/dev/testing/live";
import { befriend, follow, setConsents, socialAthlete } from "@stomp/dev/testing/social";
import { NOT_FOUND } from "@stomp/dev/testing/socialServer";
import { openSocket } from "@stomp/dev/testing/socket";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { HOUR_MS, MINUTE_MS } from "@stomp/rules/time";
import { describe, expect, test } from "vitest";
import { forgetExpiredShares } from "./shares";

async function runWithListeningFriend() {
  const server = await startTestServer();
  const [runner, friend] = [await socialAthlete(server), await socialAthlete(server, "fan")];
  await befriend(runner, friend);
  const run = await goLive(server, runner);
  const socket = await openSocket(server, friend.tokens);
  expect(await socket.subscribe(liveChannel, run.id)).toBe("subscribed");
  const watch = (afterSequence = 0) => friend.api.live.watch({ id: run.id, afterSequence });
  return { server, runner, friend, run, socket, watch };
}

describe("a friend", () => {
  test("hears each position", async () => {
    const { server, run, socket } = await runWithListeningFriend();

    await run.pass(1015);

    expect(await socket.next()).toMatchObject({
      channel: `live:${run.id}`,
      event: { ...eastOfHome(1015), t: server.clock.nowMs() + 15_000 },
    });
  });

  test("who joins late gets the track so far, and later only the rest", async () => {
    const { run, watch } = await runWithListeningFriend();

    await run.pass(1015, 1030);

    expect((await watch()).points).toMatchObject([1000, 1015, 1030].map(eastOfHome));
    expect((await watch(2)).points).toMatchObject([eastOfHome(1030)]);
  });

  test("finds the runner on the friends' map", async () => {
    const { friend, run } = await runWithListeningFriend();

    expect((await friend.api.live.getFriendsMap()).runners).toMatchObject([
      { activityId: run.id, position: eastOfHome(IN_PUBLIC_M) },
    ]);
  });

  test("is notified once, also when the run passes through a zone", async () => {
    const { friend, run } = await runWithListeningFriend();

    await run.pass(0);
    await run.pass(IN_PUBLIC_M);

    const { items } = await friend.api.notifications.list({});
    expect(items.filter(({ kind }) => kind === "friendIsLive")).toMatchObject([{ count: 1 }]);
  });

  test("shows to the runner only while watching", async () => {
    const { server, runner, run, watch } = await runWithListeningFriend();

    await watch();
    expect(await runner.api.live.listWatchers({ id: run.id })).toMatchObject({
      count: 1,
      athletes: [{ handle: "fan" }],
    });

    server.clock.advance(2 * MINUTE_MS);
    expect(await runner.api.live.listWatchers({ id: run.id })).toEqual({ count: 0, athletes: [] });
  });

  test("cannot list the watchers", async () => {
    const { friend, run } = await runWithListeningFriend();

    await expect(friend.api.live.listWatchers({ id: run.id })).rejects.toMatchObject(NOT_FOUND);
  });

  test("cannot add points", async () => {
    const { server, friend, run, watch } = await runWithListeningFriend();
    const points = [{ ...eastOfHome(2000), t: server.clock.nowMs() + MINUTE_MS }];

    await expect(friend.api.live.addPoints({ id: run.id, points })).rejects.toMatchObject(
      NOT_FOUND,
    );
    expect((await watch()).points).toHaveLength(1);
  });

  test("cannot stop the run", async () => {
    const { friend, run, watch } = await runWithListeningFriend();

    await friend.api.live.stop({ id: run.id });

    expect((await watch()).points).toHaveLength(1);
  });
});

test.each(["stranger", "follower", "blocked friend"])(
  "a %s sees nothing of a run shared with friends",
  async (relation) => {
    const { server, runner, friend, run } = await runWithListeningFriend();
    const viewer = await socialAthlete(server);
    if (relation === "follower") await follow(viewer, runner);
    if (relation === "blocked friend") {
      await befriend(viewer, runner);
      await runner.api.social.blocks.add({ id: viewer.id });
    }
    const socket = await openSocket(server, viewer.tokens);

    await expect(viewer.api.live.watch({ id: run.id })).rejects.toMatchObject(NOT_FOUND);
    await expect(viewer.api.live.listWatchers({ id: run.id })).rejects.toMatchObject(NOT_FOUND);
    expect((await viewer.api.live.getFriendsMap()).runners).toEqual([]);
    expect(await socket.subscribe(liveChannel, run.id)).toBe("refused");
    expect(await socket.subscribe(mapChannels.friends, friend.id)).toBe("refused");
  },
);

describe("an open connection is cut", () => {
  test("by a block", async () => {
    const { runner, friend, run, socket } = await runWithListeningFriend();

    await runner.api.social.blocks.add({ id: friend.id });
    await run.pass(1015);

    expect(await socket.next()).toMatchObject({ type: "refused" });
  });

  test("by the finish", async () => {
    const { run, socket, watch } = await runWithListeningFriend();

    await run.stop();

    expect(await socket.next()).toMatchObject({ type: "refused" });
    await expect(watch()).rejects.toMatchObject(NOT_FOUND);
  });

  test("when the runner opts out", async () => {
    const { runner, run, socket } = await runWithListeningFriend();

    await setConsents(runner, { social: false });

    await expect(run.pass(1015)).rejects.toMatchObject(NOT_FOUND);
    expect(await socket.next()).toMatchObject({ type: "refused" });
  });

  test("when the runner shares another activity", async () => {
    const { server, runner, socket } = await runWithListeningFriend();

    await goLive(server, runner);

    expect(await socket.next()).toMatchObject({ type: "refused" });
  });
});

describe("after twelve hours", () => {
  test("a share can be neither fed nor watched", async () => {
    const { server, run, watch } = await runWithListeningFriend();

    server.clock.advance(12 * HOUR_MS);

    await expect(run.pass(1015)).rejects.toMatchObject(NOT_FOUND);
    await expect(watch()).rejects.toMatchObject(NOT_FOUND);
  });

  test("its points are deleted", async () => {
    const { server } = await runWithListeningFriend();

    server.clock.advance(12 * HOUR_MS);
    await forgetExpiredShares.run(server.context);

    expect(await server.db.selectFrom("livePoint").selectAll().execute()).toEqual([]);
  });
});

test("points that are sent again count once", async () => {
  const { server, runner, run, watch } = await runWithListeningFriend();
  const sent = {
    id: run.id,
    points: [{ ...eastOfHome(1100), t: server.clock.nowMs() + MINUTE_MS }],
  };

  await runner.api.live.addPoints(sent);
  await runner.api.live.addPoints(sent);

  expect((await watch()).points).toHaveLength(2);
});

test("a phone whose clock is an hour slow still shows a fresh position", async () => {
  const { server, runner, friend } = await runWithListeningFriend();
  const [id, phoneNowMs] = [randomUUID(), server.clock.nowMs() - HOUR_MS];
  await runner.api.live.start({ id, sport: "run", audience: { kind: "friends" }, phoneNowMs });

  const start = { ...eastOfHome(0), t: phoneNowMs - 5 * MINUTE_MS };
  await runner.api.live.addPoints({
    id,
    points: [start, { ...eastOfHome(IN_PUBLIC_M), t: phoneNowMs }],
  });

  const { points, nowMs } = await friend.api.live.watch({ id });
  expect(points).toMatchObject([{ t: nowMs }]);
});

test("a viewer cannot save an activity under the run's id before the runner does", async () => {
  const { runner, friend, run } = await runWithListeningFriend();
  const track = trackFrom().east(500).build();
  await run.stop();

  await expect(friend.upload(track, { id: run.id })).rejects.toMatchObject(NOT_FOUND);

  expect(await runner.upload(track, { id: run.id })).toMatchObject({ status: "saved" });
});
