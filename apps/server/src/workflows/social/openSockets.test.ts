import { liveChannel, mapChannels } from "@stomp/contract/live/channels";
import { goLive } from "@stomp/dev/testing/live";
import { befriend, buildEvent, createEvent, createGroup } from "@stomp/dev/testing/social";
import { startWithAthletes } from "@stomp/dev/testing/socialServer";
import { openSocket } from "@stomp/dev/testing/socket";
import { expect, test } from "vitest";

async function startWithSocket() {
  const { server, one: host, two: viewer } = await startWithAthletes();
  return { server, host, viewer, socket: await openSocket(server, viewer.tokens) };
}

test("unfriending cuts a live run that is being watched", async () => {
  const { server, host, viewer, socket } = await startWithSocket();
  await befriend(host, viewer);
  expect(await socket.subscribe(liveChannel, (await goLive(server, host)).id)).toBe("subscribed");

  await host.api.social.athletes.unfriend({ id: viewer.id });

  expect(await socket.next()).toMatchObject({ type: "refused" });
});

test("leaving an event cuts its live map", async () => {
  const { server, host, viewer, socket } = await startWithSocket();
  const id = await createEvent(server, host, viewer);
  expect(await socket.subscribe(mapChannels.event, id)).toBe("subscribed");

  await viewer.api.social.events.leave({ id });

  expect(await socket.next()).toMatchObject({ type: "refused" });
});

test("removal from a group cuts the live map of its event", async () => {
  const { server, host, viewer, socket } = await startWithSocket();
  const groupId = await createGroup(host, viewer);
  const event = buildEvent(server, { audience: "group", groupId });
  await host.api.social.events.save(event);
  await viewer.api.social.events.attend({ id: event.id });
  expect(await socket.subscribe(mapChannels.event, event.id)).toBe("subscribed");

  await host.api.social.groups.removeMember({ id: groupId, athleteId: viewer.id });

  expect(await socket.next()).toMatchObject({ type: "refused" });
});
