import { drawPicture } from "@stomp/dev/device/drawPicture";
import { runOf, startChampionship } from "@stomp/dev/testing/championships";
import { uploadPhoto } from "@stomp/dev/testing/photos";
import { deadlineMs } from "@stomp/rules/championships/championship";
import { DAY_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";

async function startWithTwoResults() {
  const event = await startChampionship({ needsPhoto: true });
  async function addResult(distanceM: number) {
    const entrant = await event.addEntrant();
    const activity = await entrant.upload(runOf(distanceM));
    const photoId = await uploadPhoto(entrant, drawPicture(distanceM));
    await entrant.submit(photoId);
    return { ...entrant, activity, photoId };
  }
  const checkWinners = () => event.reviews.checkWinnersPhotos({ id: event.id });
  return { ...event, checkWinners, first: await addResult(2000), second: await addResult(1000) };
}

async function startWithCheck() {
  const event = await startWithTwoResults();
  await event.passTo(deadlineMs(event.terms) + 1);
  await event.checkWinners();
  return event;
}

test("the check shows the moderator the winner's photo and no other", async () => {
  const { host, first, second } = await startWithCheck();

  expect((await host.fetch(`/media/${first.photoId}`)).status).toBe(200);
  expect((await host.fetch(`/media/${second.photoId}`)).status).toBe(404);
});

test("the check shows none of the winner's tracks", async () => {
  const { reviews, readFirstReview, first } = await startWithCheck();
  const { id } = await readFirstReview();

  expect((await reviews.get({ id })).activities).toEqual([]);
  await expect(reviews.getRecording({ id, activityId: first.activity.id })).rejects.toMatchObject({
    code: "NOT_FOUND",
  });
});

test("closing waits for the check, however long it takes", async () => {
  const { id, terms, passTo, organiser } = await startWithCheck();

  await passTo(deadlineMs(terms) + DAY_MS);

  await expect(organiser.close({ id })).rejects.toMatchObject({ code: "FLAGS_UNDECIDED" });
});

test("a cleared photo is not checked twice", async () => {
  const { decide, checkWinners, first } = await startWithCheck();
  await decide("valid");

  await checkWinners();

  expect((await first.readEntry())?.state).toBe("valid");
});

test("after a rejection, the next check takes whoever moved up", async () => {
  const { decide, checkWinners, second } = await startWithCheck();
  await decide("rejected");

  await checkWinners();

  expect(await second.readEntry()).toMatchObject({ state: "flagged", reasons: ["winnersPhoto"] });
});

test("there is no check while uploads are still taken", async () => {
  const { checkWinners } = await startWithTwoResults();

  await expect(checkWinners()).rejects.toMatchObject({ code: "CHAMPIONSHIP_STATE" });
});
