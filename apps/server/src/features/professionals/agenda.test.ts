import { openPractice } from "@stomp/dev/testing/practice";
import { addSlot, invite, linkUp } from "@stomp/dev/testing/professionals";
import { pushRecord } from "@stomp/dev/testing/pushRecord";
import { noticesOf, pulled } from "@stomp/dev/testing/pulled";
import { DAY_MS, HOUR_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";

const DOUBLE_BOOKED = { code: "DOUBLE_BOOKED" };
const RIVALS = [0, 1, 2, 3, 4];

async function openAgenda() {
  const practice = await openPractice();
  const { pro, client, asClient, today, nowMs } = practice;
  const linkId = await linkUp(pro, client);
  const listOpenIds = async () =>
    (await asClient.listOpenSlots({ linkId, month: today })).slots.map(({ id }) => id);
  return { ...practice, linkId, listOpenIds, atMs: nowMs + DAY_MS };
}

async function refusalsOf(requests: Promise<unknown>[]): Promise<string[]> {
  const results = await Promise.allSettled(requests);
  return results.filter((result) => result.status === "rejected").map(({ reason }) => reason.code);
}

const allButOne = (code: string) => Array(RIVALS.length - 1).fill(code);

test("slots in a row touch without overlapping", async () => {
  const { asPro, atMs, today } = await openAgenda();

  await asPro.addSlots({ startAtMs: atMs, durationMin: 60, count: 2, place: "", linkId: null });

  expect((await asPro.listSlots({ month: today })).slots).toMatchObject([
    { startAtMs: atMs },
    { startAtMs: atMs + HOUR_MS },
  ]);
});

test.each([-0.5, 0, 0.5])("a slot that starts %d hours from another is refused", async (hours) => {
  const { pro, atMs } = await openAgenda();
  await addSlot(pro, atMs);

  await expect(addSlot(pro, atMs + hours * HOUR_MS)).rejects.toMatchObject(DOUBLE_BOOKED);
});

test("a slot cannot be moved onto another", async () => {
  const { pro, asPro, atMs } = await openAgenda();
  await addSlot(pro, atMs);
  const id = await addSlot(pro, atMs + HOUR_MS);

  await expect(
    asPro.updateSlot({ id, startAtMs: atMs, durationMin: 30, place: "", linkId: null }),
  ).rejects.toMatchObject(DOUBLE_BOOKED);
});

test("a slot that has passed cannot be booked", async () => {
  const { server, pro, asClient, linkId, atMs } = await openAgenda();
  const id = await addSlot(pro, atMs);

  server.clock.advance(DAY_MS);

  await expect(asClient.book({ linkId, id })).rejects.toMatchObject({ code: "SLOT_IN_THE_PAST" });
});

test("only an active client can book", async () => {
  const { server, pro, atMs } = await openAgenda();
  const invited = await server.signIn();
  const booking = { linkId: await invite(pro, invited), id: await addSlot(pro, atMs) };

  await expect(invited.api.professionals.client.book(booking)).rejects.toMatchObject({
    status: 404,
  });
});

test("of clients who book one slot at once, one gets it", async () => {
  const { server, pro, atMs } = await openAgenda();
  const id = await addSlot(pro, atMs);
  const clients = await Promise.all(RIVALS.map(() => server.signIn()));
  const linkIds = await Promise.all(clients.map((client) => linkUp(pro, client)));

  const bookings = clients.map(({ api }, index) =>
    api.professionals.client.book({ linkId: linkIds[index], id }),
  );

  expect(await refusalsOf(bookings)).toEqual(allButOne("SLOT_TAKEN"));
});

test("of overlapping slots that are added at once, one is kept", async () => {
  const { pro, atMs } = await openAgenda();

  const additions = RIVALS.map((index) => addSlot(pro, atMs + index));

  expect(await refusalsOf(additions)).toEqual(allButOne("DOUBLE_BOOKED"));
});

test("of professionals who give one client the same time at once, one succeeds", async () => {
  const { client, atMs, addProfessional } = await openAgenda();
  const pros = await Promise.all(RIVALS.map(() => addProfessional()));
  const linkIds = await Promise.all(pros.map((pro) => linkUp(pro, client)));

  const assignments = pros.map((pro, index) => addSlot(pro, atMs, linkIds[index]));

  expect(await refusalsOf(assignments)).toEqual(allButOne("DOUBLE_BOOKED"));
  expect(await pulled(client, "appointment")).toHaveLength(1);
});

test("editing a slot as open does not undo a booking made meanwhile", async () => {
  const { pro, asPro, asClient, linkId, atMs } = await openAgenda();
  const id = await addSlot(pro, atMs);
  await asClient.book({ linkId, id });

  await expect(
    asPro.updateSlot({ id, startAtMs: atMs, durationMin: 30, place: "", linkId: null }),
  ).rejects.toMatchObject({ code: "SLOT_TAKEN" });
});

test("a client learns that their appointment was moved", async () => {
  const { pro, client, asPro, linkId, atMs } = await openAgenda();
  const id = await addSlot(pro, atMs, linkId);
  const startAtMs = atMs + HOUR_MS / 2;

  await asPro.updateSlot({ id, linkId, startAtMs, durationMin: 60, place: "" });

  expect(await pulled(client, "appointment")).toMatchObject([{ startAtMs }]);
  expect(await noticesOf(client, "appointmentChanged")).toMatchObject([
    { params: { change: "moved" } },
  ]);
});

test("a client who moves to another slot frees the first", async () => {
  const { pro, asClient, linkId, atMs, listOpenIds } = await openAgenda();
  const [first, second] = [await addSlot(pro, atMs), await addSlot(pro, atMs + HOUR_MS)];
  await asClient.book({ linkId, id: first });

  await asClient.book({ linkId, id: second, insteadOfId: first });

  expect(await listOpenIds()).toEqual([first]);
});

test("a cancelled appointment that was assigned is not offered to others", async () => {
  const { pro, asClient, linkId, atMs, listOpenIds } = await openAgenda();

  await asClient.cancelAppointment({ linkId, id: await addSlot(pro, atMs, linkId) });

  expect(await listOpenIds()).toEqual([]);
});

test("removing a booked slot takes it off the client's phone", async () => {
  const { pro, client, asPro, linkId, atMs } = await openAgenda();

  await asPro.removeSlot({ id: await addSlot(pro, atMs, linkId) });

  expect(await pulled(client, "appointment")).toEqual([]);
});

test("a slot falls in each person's own month", async () => {
  const { pro, client, asPro, asClient, linkId } = await openAgenda();
  await pushRecord(client, {
    kind: "preference",
    id: "timeZone",
    day: null,
    body: { value: "Asia/Tokyo" },
  });

  await addSlot(pro, Date.parse("2040-01-31T20:00Z"));

  expect((await asPro.listSlots({ month: "2040-01-01" })).slots).toHaveLength(1);
  expect((await asClient.listOpenSlots({ linkId, month: "2040-02-01" })).slots).toHaveLength(1);
});
