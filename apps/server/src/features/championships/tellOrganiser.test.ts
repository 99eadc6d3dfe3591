import { startChampionship } from "@stomp/dev/testing/championships";
import { expect, test } from "vitest";

async function startWithPhotoRule() {
  const event = await startChampionship({ needsPhoto: true });
  async function listTasks() {
    const { items } = await event.host.api.notifications.list({});
    return items.filter(({ kind }) => kind === "organiserNeeded");
  }
  return { ...event, listTasks };
}

test("flagged entries reach the organiser as one notice", async () => {
  const { addEntrant, listTasks } = await startWithPhotoRule();

  await (await addEntrant()).submit();
  await (await addEntrant()).submit();

  expect(await listTasks()).toMatchObject([{ params: { task: "review" }, count: 2 }]);
});

test("an appeal reaches the organiser", async () => {
  const { id, addEntrant, decide, listTasks } = await startWithPhotoRule();
  const entrant = await addEntrant();
  await entrant.submit();
  await decide("rejected");

  await entrant.championships.appeal({ id, text: "My camera broke" });

  expect(await listTasks()).toMatchObject([{ params: { task: "review" }, count: 2 }]);
});

test("an organiser is not asked to review their own entry", async () => {
  const { id, host, listTasks } = await startWithPhotoRule();
  await host.api.championships.join({ id });

  await host.api.championships.submit({ id, photoId: null });

  expect(await listTasks()).toEqual([]);
});

test("the end asks the organiser to close", async () => {
  const { terms, passTo, listTasks } = await startWithPhotoRule();

  await passTo(terms.endAtMs);

  expect(await listTasks()).toMatchObject([{ params: { task: "close" } }]);
});

test("only undecided flags are counted", async () => {
  const { id, reviews, addEntrant, decide } = await startWithPhotoRule();
  await (await addEntrant()).submit();
  await (await addEntrant()).submit();

  await decide("valid");

  expect(await reviews.countFlags({ id })).toEqual({ count: 1 });
});
