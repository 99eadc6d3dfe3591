import { runOf, startChampionship } from "@stomp/dev/testing/championships";
import { uploadPhoto } from "@stomp/dev/testing/photos";
import { trackOfTotals } from "@stomp/rules/activities/summary";
import { deadlineMs } from "@stomp/rules/championships/championship";
import { START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { expect, test } from "vitest";

test("an entrant sees why each activity counted or not", async () => {
  const { id, terms, addEntrant, server } = await startChampionship();
  const athlete = await addEntrant();
  await athlete.upload(runOf(1000, -0.05));
  await athlete.upload(runOf(1000, 1), { sport: "walk" });
  await athlete.upload(runOf(1000, 2), { source: "manual" });
  await athlete.upload(runOf(2000, 3, 12));
  server.clock.advanceTo(deadlineMs(terms));
  await athlete.upload(runOf(700, 4));
  server.clock.advance(1);
  await athlete.upload(runOf(1000, 5));

  const { items } = await athlete.championships.listActivities({ id });

  expect(items.map(({ verdict }) => verdict)).toEqual([
    "uploadedLate",
    "counted",
    "flagged",
    "manual",
    "otherSport",
    "outsideWindow",
  ]);
  expect((await athlete.readEntry())?.score).toBe(700);
});

test("activities in the window count although they came before joining", async () => {
  const athlete = await (await startChampionship()).addAthlete();
  await athlete.upload(runOf(1000));

  await athlete.join();

  expect((await athlete.readEntry())?.score).toBe(1000);
});

test("deleting an activity takes back its score", async () => {
  const athlete = await (await startChampionship()).addEntrant();
  await athlete.upload(runOf(500));
  const { id } = await athlete.upload(runOf(1000, 1));

  await athlete.api.activities.delete({ id });

  expect((await athlete.readEntry())?.score).toBe(500);
});

test("submitting again with the missing photo lifts the flag", async () => {
  const { addEntrant, reviews } = await startChampionship({ needsPhoto: true });
  const athlete = await addEntrant();
  await athlete.submit();
  expect(await athlete.readEntry()).toMatchObject({ state: "flagged", reasons: ["missingPhoto"] });

  await athlete.submit(await uploadPhoto(athlete));

  expect((await athlete.readEntry())?.state).toBe("valid");
  expect((await reviews.list({})).items).toEqual([]);
});

test("a photo that someone has submitted before flags the later entry", async () => {
  const { addEntrant } = await startChampionship({ needsPhoto: true });
  const [first, copier] = [await addEntrant(), await addEntrant()];
  await first.submit(await uploadPhoto(first));

  await copier.submit(await uploadPhoto(copier));

  expect((await copier.readEntry())?.reasons).toEqual(["reusedPhoto"]);
  expect((await first.readEntry())?.state).toBe("valid");
});

test("someone else's photo cannot be submitted", async () => {
  const { addEntrant } = await startChampionship();
  const photoId = await uploadPhoto(await addEntrant());

  await expect((await addEntrant()).submit(photoId)).rejects.toMatchObject({ code: "NOT_FOUND" });
});

test("an entry is judged on the original recording, whatever was trimmed", async () => {
  const athlete = await (await startChampionship()).addEntrant();
  const cuts = [{ fromMs: START_MS, toMs: START_MS + 200_000 }];
  await athlete.upload(trackFrom().east(2400, 12).east(1000).build(), { cuts });

  await athlete.submit();

  expect(await athlete.readEntry()).toMatchObject({ score: 1000, reasons: ["vehicleSpeed"] });
});

test("the end flags an entry that never sent its photo, and closing waits for the decision", async () => {
  const event = await startChampionship({ needsPhoto: true });
  await (await event.addEntrant()).upload(runOf(1000));
  await expect(event.close()).rejects.toMatchObject({ code: "FLAGS_UNDECIDED" });

  await event.decide("valid");
  await event.close();

  expect(await event.listScores()).toEqual([1000]);
});

test("an entry that did nothing needs no photo", async () => {
  const event = await startChampionship({ needsPhoto: true });
  const athlete = await event.addEntrant();

  await event.close();

  expect((await athlete.readEntry())?.state).toBe("valid");
});

test("a moderator's clearing does not cover a later activity", async () => {
  const event = await startChampionship();
  const athlete = await event.addEntrant();
  await athlete.upload(runOf(2000, 0, 12));
  await athlete.submit();
  await event.decide("valid");

  await athlete.upload(runOf(2000, 1, 12));
  await athlete.submit();

  expect((await athlete.readEntry())?.state).toBe("flagged");
});

test("a track that comes after the deadline is late, though its manual entry was in time", async () => {
  const { id, terms, addEntrant, server } = await startChampionship();
  const athlete = await addEntrant();
  const run = runOf(1000, 1);
  const typed = trackOfTotals({ startAtMs: run.startAtMs, durationS: 400, distanceM: 1000 });
  await athlete.upload(typed, { source: "manual" });
  server.clock.advanceTo(deadlineMs(terms) + 1);

  await expect(athlete.upload(run, { source: "watch" })).rejects.toMatchObject({ status: 409 });

  const { items } = await athlete.championships.listActivities({ id });
  expect(items).toMatchObject([{ verdict: "uploadedLate" }]);
});
