import { contract } from "@stomp/contract";
import { exportOf } from "@stomp/dev/testing/accountExport";
import { uploadPhoto } from "@stomp/dev/testing/photos";
import { openPractice } from "@stomp/dev/testing/practice";
import { addSlot, linkUp, MEAL_PLAN } from "@stomp/dev/testing/professionals";
import { pushRecord } from "@stomp/dev/testing/pushRecord";
import { DAY_MS } from "@stomp/rules/time";
import { describe, expect, test } from "vitest";
import { inTransaction } from "../../db/transaction";
import { revokeRole } from "../account/roles";
import { setSuspension } from "../account/suspension";

/** Endpoints that name no client, or that links.test.ts tries in each state. */
const TRIED_ELSEWHERE = [
  "updateProfile",
  "listRequests",
  "invite",
  "accept",
  "closeLink",
  "listClients",
  "listSlots",
];

/** An active link that shares everything and has one of everything. */
async function openFullFile() {
  const practice = await openPractice();
  const { pro, client, asPro, nowMs, today: day } = practice;
  const linkId = await linkUp(pro, client);
  const photos = {
    attachment: await uploadPhoto(pro),
    meal: await uploadPhoto(client),
    avatar: await uploadPhoto(client),
  };
  await client.api.account.update({ avatarId: photos.avatar });
  await pushRecord(client, {
    kind: "meal",
    id: "lunch",
    day,
    body: { day, slot: "lunch", text: "", items: [], photoId: photos.meal },
  });
  await asPro.addNote({ linkId, day, text: "Low iron", attachmentIds: [photos.attachment] });
  await asPro.assignTask({ linkIds: [linkId], title: "Weigh in", notes: "", dueAtMs: nowMs });
  await addSlot(pro, nowMs + DAY_MS, linkId);

  const [note] = (await asPro.listNotes({ linkId })).items;
  const [task] = (await asPro.listTasks({ linkId })).items;
  const [slot] = (await asPro.listSlots({ month: day })).slots;
  const inputs = {
    getClient: { linkId },
    getShared: { linkId },
    getDiary: { linkId, day },
    listTasks: { linkId },
    assignTask: { ...task, linkIds: [linkId] },
    updateTask: { ...task, linkId },
    removeTask: { id: task.id, linkId },
    listNotes: { linkId },
    addNote: { ...note, linkId, attachmentIds: [] },
    updateNote: { ...note, linkId },
    removeNote: { id: note.id, linkId },
    getMealPlan: { linkId },
    setMealPlan: { linkId, plan: MEAL_PLAN },
    addSlots: { ...slot, startAtMs: nowMs + 2 * DAY_MS, count: 1 },
    updateSlot: slot,
    removeSlot: { id: slot.id },
  };
  return { ...practice, linkId, photos, inputs };
}

async function statusesOf(attempts, attempt) {
  const statuses = {};
  for (const [name, input] of Object.entries(attempts)) statuses[name] = await attempt(name, input);
  return statuses;
}

const callAll = (caller, { inputs }) =>
  statusesOf(inputs, (name, input) =>
    caller.api.professionals.pro[name](input).then(
      () => 200,
      ({ status }) => status,
    ),
  );
const viewAll = (caller, { photos }) =>
  statusesOf(photos, async (_, id) => (await caller.fetch(`/media/${id}`)).status);
const all = (attempts, status) =>
  Object.fromEntries(Object.keys(attempts).map((name) => [name, status]));

/** Each closes the full file, and returns the professional who then tries it. */
const WITHOUT_ACCESS = {
  "after the client ended the link": async ({ pro, asClient, linkId }) => {
    await asClient.closeLink({ linkId });
    return pro;
  },
  "after the professional ended the link": async ({ pro, asPro, linkId }) => {
    await asPro.closeLink({ linkId });
    return pro;
  },
  "while a link is requested": async ({ pro, asClient, linkId }) => {
    await asClient.closeLink({ linkId });
    await asClient.ask({ proId: pro.id, shared: ["food"] });
    return pro;
  },
  "after a request was declined": async ({ pro, asPro, client, asClient, linkId }) => {
    await asClient.closeLink({ linkId });
    await asPro.invite(await client.api.account.get());
    await asClient.closeLink({ linkId });
    return pro;
  },
  "as another professional": ({ addProfessional }) => addProfessional(),
};

test("these tests try every endpoint of professionals", async () => {
  const { inputs } = await openFullFile();

  expect([...Object.keys(inputs), ...TRIED_ELSEWHERE].sort()).toEqual(
    Object.keys(contract.professionals.pro).sort(),
  );
});

test("an active link opens every image, read and write", async () => {
  const file = await openFullFile();

  expect(await viewAll(file.pro, file)).toEqual(all(file.photos, 200));
  expect(await callAll(file.pro, file)).toEqual(all(file.inputs, 200));
});

describe.each(Object.entries(WITHOUT_ACCESS))("%s", (_, close) => {
  test("every image, read and write looks missing", async () => {
    const file = await openFullFile();

    const caller = await close(file);

    expect(await viewAll(caller, file)).toEqual(all(file.photos, 404));
    expect(await callAll(caller, file)).toEqual(all(file.inputs, 404));
  });

  test("neither the client list nor the agenda shows the client", async () => {
    const file = await openFullFile();

    const { pro } = (await close(file)).api.professionals;

    expect((await pro.listClients()).clients).toEqual([]);
    expect((await pro.listSlots({ month: file.today })).slots).toEqual([]);
  });
});

test("losing the role closes everything, though the link is active", async () => {
  const file = await openFullFile();

  await inTransaction(file.server.db, (db) => revokeRole(db, file.pro.id, "pro"));

  expect(await viewAll(file.pro, file)).toEqual(all(file.photos, 404));
  expect(await callAll(file.pro, file)).toEqual(all(file.inputs, 403));
});

test("a suspension closes everything, though the link is active", async () => {
  const file = await openFullFile();

  await setSuspension(file.server.db, file.pro.id, "Harassment");

  expect(await viewAll(file.pro, file)).toEqual(all(file.photos, 404));
  expect(await callAll(file.pro, file)).toEqual(all(file.inputs, 403));
});

test("a client's second professional cannot reach the first one's file through their own link", async () => {
  const file = await openFullFile();
  const other = await file.addProfessional();
  const linkId = await linkUp(other, file.client);
  const names = ["updateTask", "removeTask", "updateNote", "removeNote"];
  const inputs = Object.fromEntries(names.map((name) => [name, { ...file.inputs[name], linkId }]));
  inputs.addNote = inputs.updateNote;

  expect(await callAll(other, { inputs })).toEqual(all(inputs, 404));
  expect(await viewAll(other, file)).toMatchObject({ attachment: 404 });
});

test("meal photos close when food is no longer shared", async () => {
  const file = await openFullFile();

  await file.asClient.shareCategory({ linkId: file.linkId, category: "food", isShared: false });

  expect(await viewAll(file.pro, file)).toEqual({ meal: 404, attachment: 200, avatar: 200 });
});

test("sharing food opens no photo that is not of a meal", async () => {
  const { pro, client } = await openFullFile();

  const response = await pro.fetch(`/media/${await uploadPhoto(client)}`);

  expect(response.status).toBe(404);
});

test("the care file is there again when a client comes back", async () => {
  const { pro, client, asPro, asClient, linkId, photos } = await openFullFile();
  await asClient.closeLink({ linkId });

  const { items } = await asPro.listNotes({ linkId: await linkUp(pro, client) });

  expect(items).toMatchObject([{ text: "Low iron", attachmentIds: [photos.attachment] }]);
});

test.each([
  ["client", true],
  ["pro", false],
])("the %s's export holds the care file: %s", async (side, isHeld) => {
  const file = await openFullFile();

  const contents = Object.entries(await exportOf(file[side])).join();

  expect(contents.includes("Low iron")).toBe(isHeld);
  expect(contents.includes(`${file.photos.attachment}.jpg`)).toBe(isHeld);
});
