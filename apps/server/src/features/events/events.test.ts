import { noticesOf, pulled } from "@stomp/dev/testing/pulled";
import { buildEvent } from "@stomp/dev/testing/social";
import { NOT_FOUND, startWithAthletes } from "@stomp/dev/testing/socialServer";
import { DAY_MS, MINUTE_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";

async function startWithEvent() {
  const { server, one: host, two: guest, three: latecomer } = await startWithAthletes();
  const event = buildEvent(server);
  await host.api.social.events.save(event);
  await guest.api.social.events.attend({ id: event.id });
  return { server, host, guest, latecomer, event, id: event.id };
}

test("a new time reaches each guest's schedule and notifications", async () => {
  const { host, guest, event } = await startWithEvent();
  const startAtMs = event.startAtMs + DAY_MS;

  await host.api.social.events.save({ ...event, startAtMs });

  expect(await pulled(guest, "attendedEvent")).toMatchObject([{ startAtMs }]);
  expect(await noticesOf(guest, "eventChange")).toMatchObject([{ params: { isCancelled: false } }]);
});

test("guests are told when the meeting point moves under the same name", async () => {
  const { host, guest, event } = await startWithEvent();

  await host.api.social.events.save({ ...event, position: { lat: 38.7, lon: -9.1 } });

  expect(await noticesOf(guest, "eventChange")).toHaveLength(1);
});

test("an event that is called off leaves each guest's schedule", async () => {
  const { host, guest, id } = await startWithEvent();

  await host.api.social.events.cancel({ id });

  expect(await pulled(guest, "attendedEvent")).toEqual([]);
  expect(await noticesOf(guest, "eventChange")).toMatchObject([{ params: { isCancelled: true } }]);
});

test("deleting the host's account calls the event off", async () => {
  const { host, guest } = await startWithEvent();

  await host.api.account.delete();

  expect(await pulled(guest, "attendedEvent")).toEqual([]);
});

test("a guest whom the host blocks is out of the event", async () => {
  const { host, guest, id } = await startWithEvent();

  await host.api.social.blocks.add({ id: guest.id });

  await expect(guest.api.social.events.get({ id })).rejects.toMatchObject(NOT_FOUND);
});

test("a guest can neither change nor call off an event", async () => {
  const { guest, event, id } = await startWithEvent();

  await expect(guest.api.social.events.save(event)).rejects.toMatchObject(NOT_FOUND);
  await expect(guest.api.social.events.cancel({ id })).rejects.toMatchObject(NOT_FOUND);
});

test("an event cannot start in the past", async () => {
  const { server, host } = await startWithEvent();
  const past = buildEvent(server, { startAtMs: server.clock.nowMs() - MINUTE_MS });

  await expect(host.api.social.events.save(past)).rejects.toMatchObject({ code: "EVENT_IN_PAST" });
});

test("the soonest event is listed first", async () => {
  const { server, host, event } = await startWithEvent();
  const later = buildEvent(server, { startAtMs: event.startAtMs + DAY_MS });
  await host.api.social.events.save(later);

  const { items } = await host.api.social.events.list({});

  expect(items.map(({ id }) => id)).toEqual([event.id, later.id]);
});

test("the day after, an event is neither listed nor open to join", async () => {
  const { server, latecomer, id } = await startWithEvent();

  server.clock.advance(DAY_MS);

  expect((await latecomer.api.social.events.list({})).items).toEqual([]);
  await expect(latecomer.api.social.events.attend({ id })).rejects.toMatchObject({
    code: "EVENT_OVER",
  });
});

test("a stranger's event is listed only in the host's region", async () => {
  const { host, latecomer } = await startWithEvent();
  await host.api.account.update({ region: "PT.14" });
  expect((await latecomer.api.social.events.list({})).items).toEqual([]);

  await latecomer.api.account.update({ region: "PT.14" });

  expect((await latecomer.api.social.events.list({})).items).toHaveLength(1);
});
