import { openPractice } from "@stomp/dev/testing/practice";
import { addSlot, invite, linkUp, MEAL_PLAN } from "@stomp/dev/testing/professionals";
import { noticesOf, pulled } from "@stomp/dev/testing/pulled";
import { DAY_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";

const MISSING = { status: 404 };

async function openAssignments() {
  const practice = await openPractice();
  const { pro, client, asPro, nowMs } = practice;
  const linkId = await linkUp(pro, client);
  await asPro.assignTask({ linkIds: [linkId], title: "Weigh in", notes: "", dueAtMs: nowMs });
  await asPro.setMealPlan({ linkId, plan: MEAL_PLAN });
  await addSlot(pro, nowMs + DAY_MS, linkId);
  return { ...practice, linkId };
}

async function assignmentsOf(client) {
  return [
    ...(await pulled(client, "assignedTask")),
    ...(await pulled(client, "assignedNutritionPlan")),
    ...(await pulled(client, "appointment")),
  ];
}

test("an invited athlete approves, and chooses what to share", async () => {
  const { pro, client, asPro, asClient } = await openPractice();

  await asClient.approve({ linkId: await invite(pro, client), shared: ["weight"] });

  expect((await asPro.listClients()).clients).toMatchObject([{ shared: ["weight"] }]);
});

test("an invited athlete is notified", async () => {
  const { pro, client } = await openPractice();

  await invite(pro, client);

  expect(await noticesOf(client, "linkChanged")).toMatchObject([
    { params: { state: "requested" } },
  ]);
});

test("a professional cannot answer their own invitation", async () => {
  const { pro, client, asPro } = await openPractice();
  const linkId = await invite(pro, client);

  await expect(asPro.accept({ linkId })).rejects.toMatchObject(MISSING);
  await expect(pro.api.professionals.client.approve({ linkId, shared: [] })).rejects.toMatchObject(
    MISSING,
  );
});

test("an invitation reveals only the handle", async () => {
  const { pro, client, asPro } = await openPractice();
  await client.api.account.update({ handle: "quietone", displayName: "Private Name" });

  await invite(pro, client);

  const { items } = await asPro.listRequests({});
  expect(items).toMatchObject([{ athlete: { name: "@quietone" } }]);
  expect(JSON.stringify(items)).not.toContain(client.id);
});

test("another professional can neither see, accept nor close a request", async () => {
  const { pro, asClient, addProfessional } = await openPractice();
  const request = await asClient.ask({ proId: pro.id, shared: [] });

  const other = (await addProfessional()).api.professionals.pro;

  expect((await other.listRequests({})).items).toEqual([]);
  await expect(other.accept(request)).rejects.toMatchObject(MISSING);
  await expect(other.closeLink(request)).rejects.toMatchObject(MISSING);
});

test.each([
  ["declined", invite],
  ["ended", linkUp],
])("a professional cannot revive or alter a link that was %s", async (_, begin) => {
  const { pro, client, asPro, asClient } = await openPractice();
  const linkId = await begin(pro, client);

  await asClient.closeLink({ linkId });

  expect((await asPro.listRequests({})).items).toEqual([]);
  await expect(asPro.accept({ linkId })).rejects.toMatchObject(MISSING);
  await expect(asPro.closeLink({ linkId })).rejects.toMatchObject(MISSING);
});

test.each([
  ["requested", invite],
  ["active", linkUp],
])("a link that is %s cannot be asked for again", async (_, begin) => {
  const { pro, client } = await openPractice();
  await begin(pro, client);

  await expect(invite(pro, client)).rejects.toMatchObject({ code: "LINK_EXISTS" });
});

test("a declined invitation can be repeated only after a week", async () => {
  const { server, pro, client, asClient } = await openPractice();
  const linkId = await invite(pro, client);
  await asClient.closeLink({ linkId });
  await expect(invite(pro, client)).rejects.toMatchObject({ code: "RECENTLY_DECLINED" });

  server.clock.advance(7 * DAY_MS);

  expect(await invite(pro, client)).toBe(linkId);
});

test("a task, a plan and an appointment reach the client's phone", async () => {
  const { client } = await openAssignments();

  expect(await assignmentsOf(client)).toMatchObject([
    { title: "Weigh in" },
    MEAL_PLAN,
    { durationMin: 60 },
  ]);
});

test("ending a link takes its assignments off the client's phone", async () => {
  const { client, asPro, linkId } = await openAssignments();

  await asPro.closeLink({ linkId });

  expect(await assignmentsOf(client)).toEqual([]);
});

test("deleting a professional's account takes their assignments off the client's phone", async () => {
  const { pro, client } = await openAssignments();

  await pro.api.account.delete();

  expect(await assignmentsOf(client)).toEqual([]);
});

test("a task for several clients goes to none if one link has ended", async () => {
  const { server, pro, client, asPro, nowMs } = await openPractice();
  const linkIds = [await linkUp(pro, client), await linkUp(pro, await server.signIn())];
  await asPro.closeLink({ linkId: linkIds[1] });

  await expect(
    asPro.assignTask({ linkIds, title: "Weigh in", notes: "", dueAtMs: nowMs }),
  ).rejects.toMatchObject(MISSING);

  expect(await assignmentsOf(client)).toEqual([]);
});
