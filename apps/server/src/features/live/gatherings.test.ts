import { liveChannel, mapChannels } from "@stomp/contract/live/channels";
import { startChampionship } from "@stomp/dev/testing/championships";
import { eastOfHome, goLive, IN_PUBLIC_M } from "@stomp/dev/testing/live";
import {
  befriend,
  createEvent,
  follow,
  setConsents,
  socialAthlete,
} from "@stomp/dev/testing/social";
import { NOT_FOUND } from "@stomp/dev/testing/socialServer";
import { openSocket } from "@stomp/dev/testing/socket";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { describe, expect, test } from "vitest";
import { revokeRole } from "../account/roles";

describe("an event's map", () => {
  async function eventOfTwo() {
    const server = await startTestServer();
    const [host, runner, viewer] = [
      await socialAthlete(server),
      await socialAthlete(server, "runner"),
      await socialAthlete(server),
    ];
    const event = { kind: "event", id: await createEvent(server, host, runner, viewer) } as const;
    return { server, runner, viewer, event };
  }

  test("shows its runners to its attendees", async () => {
    const { server, runner, viewer, event } = await eventOfTwo();

    const { id } = await goLive(server, runner, event);

    expect((await viewer.api.live.getMap(event)).runners).toMatchObject([
      { activityId: id, athlete: { handle: "runner" } },
    ]);
    expect((await viewer.api.live.watch({ id })).points).toHaveLength(1);
  });

  test.each(["stranger", "follower", "friend"])(
    "is closed to a %s who does not attend",
    async (relation) => {
      const { server, runner, event } = await eventOfTwo();
      const outsider = await socialAthlete(server);
      if (relation === "follower") await follow(outsider, runner);
      if (relation === "friend") await befriend(outsider, runner);
      const socket = await openSocket(server, outsider.tokens);

      const { id } = await goLive(server, runner, event);

      await expect(outsider.api.live.getMap(event)).rejects.toMatchObject(NOT_FOUND);
      await expect(outsider.api.live.watch({ id })).rejects.toMatchObject(NOT_FOUND);
      expect((await outsider.api.live.getFriendsMap()).runners).toEqual([]);
      expect(await socket.subscribe(mapChannels.event, event.id)).toBe("refused");
    },
  );

  test("takes shares only from attendees", async () => {
    const { server, runner, event } = await eventOfTwo();
    const outsider = await socialAthlete(server);

    expect((await runner.api.live.listGatherings()).items).toEqual([
      { ...event, name: "Bridge run" },
    ]);
    expect((await outsider.api.live.listGatherings()).items).toEqual([]);
    await expect(goLive(server, outsider, event)).rejects.toMatchObject(NOT_FOUND);
  });

  test("leaves a runner out for an attendee whom they have blocked", async () => {
    const { server, runner, viewer, event } = await eventOfTwo();
    const { id } = await goLive(server, runner, event);

    await runner.api.social.blocks.add({ id: viewer.id });

    expect(await viewer.api.live.getMap(event)).toEqual({ runners: [], anonymous: [] });
    await expect(viewer.api.live.watch({ id })).rejects.toMatchObject(NOT_FOUND);
  });

  test("is announced once for runners who move in the same few seconds", async () => {
    const { server, runner, viewer, event } = await eventOfTwo();
    const socket = await openSocket(server, viewer.tokens);
    await socket.subscribe(mapChannels.event, event.id);

    await goLive(server, runner, event);
    await goLive(server, viewer, event);
    await setConsents(viewer, { social: false });

    expect([await socket.next(), await socket.next()]).toMatchObject([
      { type: "event" },
      { type: "refused" },
    ]);
  });
});

describe("a championship's map", () => {
  async function entrantSharing({ rankingVisible }: { rankingVisible: boolean }) {
    const { server, id, addEntrant } = await startChampionship();
    const runner = await addEntrant({ consents: { social: true, rankingVisible } });
    const viewer = await addEntrant({ consents: { social: true } });
    const championship = { kind: "championship", id } as const;
    return {
      server,
      runner,
      viewer,
      championship,
      run: await goLive(server, runner, championship),
    };
  }

  test("gives only the position of an anonymous entrant, even to their friend", async () => {
    const { runner, viewer, championship, run } = await entrantSharing({ rankingVisible: false });
    await befriend(runner, viewer);

    expect(await viewer.api.live.getMap(championship)).toEqual({
      runners: [],
      anonymous: [eastOfHome(IN_PUBLIC_M)],
    });
    await expect(viewer.api.live.watch({ id: run.id })).rejects.toMatchObject(NOT_FOUND);
  });

  test("does not let a viewer name an anonymous dot by blocking its owner", async () => {
    const { runner, viewer, championship } = await entrantSharing({ rankingVisible: false });

    await viewer.api.social.blocks.add({ id: runner.id });

    expect((await viewer.api.live.getMap(championship)).anonymous).toHaveLength(1);
  });

  test("hides an anonymous entrant from someone whom they have blocked", async () => {
    const { runner, viewer, championship } = await entrantSharing({ rankingVisible: false });

    await runner.api.social.blocks.add({ id: viewer.id });

    expect((await viewer.api.live.getMap(championship)).anonymous).toEqual([]);
  });

  test("cuts off those who listen to an entrant who turns anonymous", async () => {
    const { server, runner, viewer, run } = await entrantSharing({ rankingVisible: true });
    const socket = await openSocket(server, viewer.tokens);
    expect(await socket.subscribe(liveChannel, run.id)).toBe("subscribed");

    await setConsents(runner, { rankingVisible: false });
    await run.pass(1015);

    expect(await socket.next()).toMatchObject({ type: "refused" });
  });

  test("is open to its organiser only while they hold the role", async () => {
    const { server, id, host } = await startChampionship();
    const readMap = () => host.api.live.getMap({ kind: "championship", id });
    await expect(readMap()).resolves.toBeDefined();

    await revokeRole(server.db, host.id, "organiser");

    await expect(readMap()).rejects.toMatchObject(NOT_FOUND);
  });

  test("is closed to those who have not entered", async () => {
    const { server, championship } = await entrantSharing({ rankingVisible: true });
    const outsider = await socialAthlete(server);

    await expect(outsider.api.live.getMap(championship)).rejects.toMatchObject(NOT_FOUND);
  });
});
