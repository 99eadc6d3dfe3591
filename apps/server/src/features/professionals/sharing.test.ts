import { openPractice } from "@stomp/dev/testing/practice";
import { linkUp, markPain, MEAL_PLAN } from "@stomp/dev/testing/professionals";
import { pushRecord } from "@stomp/dev/testing/pushRecord";
import { CATEGORIES, type Category } from "@stomp/rules/professionals/sharing";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS } from "@stomp/rules/time";
import { describe, expect, test } from "vitest";

async function openLink(shared: Category[] = [...CATEGORIES]) {
  const practice = await openPractice();
  const { pro, client, asPro, today: day } = practice;
  return {
    ...practice,
    linkId: await linkUp(pro, client, shared),
    log: (kind: string, body: object | null) =>
      pushRecord(client, { kind, id: day, day, body: body && { day, ...body } }),
    readSigns: async () => (await asPro.listClients()).clients[0],
  };
}

const WEIGH_IN = { kg: 70, bodyFatPct: null, source: "manual" };

test("a professional sees only the chosen categories", async () => {
  const { asPro, linkId, log, today } = await openLink(["weight"]);
  await log("weight", WEIGH_IN);
  await log("steps", { steps: 4000, source: "phone" });

  expect(await asPro.getShared({ linkId })).toMatchObject({
    weight: [WEIGH_IN],
    steps: null,
    activities: null,
    painDays: null,
  });
  expect(await asPro.getDiary({ linkId, day: today })).toEqual({ diary: null });
});

test("a shared activity carries its totals and no map", async () => {
  const { client, asPro, linkId } = await openLink();
  await client.upload(trackFrom().east(1000).build());

  const { activities } = await asPro.getShared({ linkId });

  expect(Object.keys(activities[0])).toEqual([
    "id",
    "sport",
    "title",
    "day",
    "distanceM",
    "movingS",
    "calories",
  ]);
});

test("the client's preview is what the professional gets", async () => {
  const { asPro, asClient, linkId, log } = await openLink(["weight"]);
  await log("weight", WEIGH_IN);

  expect(await asClient.getShared({ linkId })).toEqual(await asPro.getShared({ linkId }));
});

test("the diary never shows another professional's plan", async () => {
  const { client, asPro, linkId, today, addProfessional } = await openLink();
  const other = await addProfessional();

  await other.api.professionals.pro.setMealPlan({
    linkId: await linkUp(other, client),
    plan: MEAL_PLAN,
  });

  expect((await asPro.getDiary({ linkId, day: today })).diary).toMatchObject({ plan: null });
});

describe.each([
  ["mood", { mood: 2, note: "Slept badly" }],
  ["cycleDay", { flow: "light", symptoms: ["cramps"] }],
] as const)("a %s entry", (kind, body) => {
  async function openSharedEntry() {
    const link = await openLink();
    const { asPro, asClient, linkId, log } = link;
    await log(kind, body);
    const [{ version }] = (await asClient.listEntries({ linkId, kind })).items;
    const share = (isShared: boolean) => asClient.shareEntry({ linkId, kind, version, isShared });
    await share(true);
    return { ...link, share, readEntries: async () => (await asPro.getShared({ linkId })).entries };
  }

  test("is hidden though every category is shared", async () => {
    const { asPro, linkId, log } = await openLink();

    await log(kind, body);

    expect((await asPro.getShared({ linkId })).entries).toEqual([]);
  });

  test("is seen once it is shared", async () => {
    const { readEntries } = await openSharedEntry();

    expect(await readEntries()).toMatchObject([{ kind, body }]);
  });

  test("stays hidden from the client's other professional", async () => {
    const { client, addProfessional } = await openSharedEntry();
    const other = await addProfessional();

    const shared = await other.api.professionals.pro.getShared({
      linkId: await linkUp(other, client),
    });

    expect(shared.entries).toEqual([]);
  });

  test("can be withdrawn", async () => {
    const { share, readEntries } = await openSharedEntry();

    await share(false);

    expect(await readEntries()).toEqual([]);
  });

  test("does not inherit the consent of a deleted one of its day", async () => {
    const { log, readEntries } = await openSharedEntry();

    await log(kind, null);
    await log(kind, body);

    expect(await readEntries()).toEqual([]);
  });

  test("loses its consent when it is overwritten, as after a deletion made offline", async () => {
    const { log, readEntries } = await openSharedEntry();

    await log(kind, body);

    expect(await readEntries()).toEqual([]);
  });

  test("is not shared again by a renewed link", async () => {
    const { pro, client, asClient, linkId, readEntries } = await openSharedEntry();

    await asClient.closeLink({ linkId });
    await linkUp(pro, client);

    expect(await readEntries()).toEqual([]);
  });
});

describe("the client list", () => {
  test("puts pain first, then overdue tasks, then silence", async () => {
    const { server, pro, client, asPro, linkId: inPain, nowMs } = await openLink();
    const fine = await linkUp(pro, await server.signIn(), []);
    const quiet = await linkUp(pro, await server.signIn(), ["food"]);
    const late = await linkUp(pro, await server.signIn(), []);
    await markPain(client, nowMs);
    await asPro.assignTask({ linkIds: [late], title: "Weigh in", notes: "", dueAtMs: nowMs - 1 });

    const { clients } = await asPro.listClients();

    expect(clients.map(({ linkId }) => linkId)).toEqual([inPain, late, quiet, fine]);
  });

  test("shows no pain unless activities are shared", async () => {
    const { client, readSigns, nowMs } = await openLink(["food", "weight", "steps"]);

    await markPain(client, nowMs);

    expect(await readSigns()).toMatchObject({ hasPain: false });
  });

  test.each([
    [6, false],
    [7, true],
  ])("%i days after the last entry, says quiet: %s", async (days, isQuiet) => {
    const { server, log, readSigns } = await openLink();
    await log("weight", WEIGH_IN);

    server.clock.advance(days * DAY_MS);

    expect(await readSigns()).toMatchObject({ isQuiet });
  });

  test("does not count a finished task as overdue", async () => {
    const { client, asPro, linkId, readSigns, nowMs } = await openLink();
    await asPro.assignTask({ linkIds: [linkId], title: "Weigh in", notes: "", dueAtMs: nowMs - 1 });
    const [{ id }] = (await asPro.listTasks({ linkId })).items;

    await pushRecord(client, { kind: "taskMark", id, day: null, body: { doneAtMs: nowMs } });

    expect(await readSigns()).toMatchObject({ overdueTaskCount: 0 });
  });
});
