import { startTestServer } from "@stomp/dev/testing/testServer";
import { trackOfTotals } from "@stomp/rules/activities/summary";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS, MINUTE_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";

const SKIPPED = { status: 409, code: "CONFLICT" };

const hourFrom = (startAtMs) => trackFrom(HOME, startAtMs).east(9000).build();
const untrackedHour = trackOfTotals({
  startAtMs: START_MS + MINUTE_MS,
  durationS: 3600,
  distanceM: 8000,
});

async function athleteWith(track, fields = {}) {
  const athlete = await (await startTestServer()).signIn();
  const first = await athlete.upload(track, fields);
  return {
    ...athlete,
    first,
    listActivities: async () => (await athlete.api.activities.list({})).items,
  };
}

test("against 10:00 to 11:00, an import from 10:29 to 11:29 is skipped", async () => {
  const athlete = await athleteWith(hourFrom(START_MS));

  const upload = athlete.upload(hourFrom(START_MS + 29 * MINUTE_MS), { source: "watch" });

  await expect(upload).rejects.toMatchObject(SKIPPED);
});

test("against 10:00 to 11:00, an import from 10:30 to 11:30 is kept", async () => {
  const athlete = await athleteWith(hourFrom(START_MS));

  await athlete.upload(hourFrom(START_MS + 30 * MINUTE_MS), { source: "watch" });

  expect(await athlete.listActivities()).toHaveLength(2);
});

test("a skipped duplicate leaves the original as it was", async () => {
  const athlete = await athleteWith(hourFrom(START_MS), { source: "watch" });

  await expect(athlete.upload(untrackedHour, { source: "health" })).rejects.toMatchObject(SKIPPED);

  expect(await athlete.listActivities()).toEqual([athlete.first]);
});

test("an import is judged by its moving time, not by a watch left running", async () => {
  const athlete = await athleteWith(trackFrom().east(1000).build());

  const upload = athlete.upload(trackFrom().east(1000).stand(3000).build(), { source: "watch" });

  await expect(upload).rejects.toMatchObject(SKIPPED);
});

test("a ride resumed weeks later does not swallow those weeks", async () => {
  const ride = trackFrom(HOME, START_MS - 21 * DAY_MS)
    .east(1000)
    .jump(0, 0, 20 * 86_400)
    .east(1000);
  const athlete = await athleteWith(ride.build(), { sport: "cycle" });

  await athlete.upload(hourFrom(START_MS - 10 * DAY_MS), { source: "health" });

  expect(await athlete.listActivities()).toHaveLength(2);
});

test("an activity without a track takes its duplicate's and keeps its name", async () => {
  const athlete = await athleteWith(untrackedHour, { source: "manual", title: "Club run" });

  await expect(athlete.upload(hourFrom(START_MS), { source: "watch" })).rejects.toMatchObject(
    SKIPPED,
  );

  const [kept, ...others] = await athlete.listActivities();
  expect(kept).toMatchObject({ id: athlete.first.id, title: "Club run", distanceM: 9000 });
  expect(kept.cells.captured).toBeGreaterThan(0);
  expect(others).toEqual([]);
});

test("the phone's own recording replaces a copy that arrived before it", async () => {
  const athlete = await athleteWith(hourFrom(START_MS + MINUTE_MS), { source: "watch" });
  const { xp } = await athlete.api.account.get();

  const recording = await athlete.upload(hourFrom(START_MS));

  expect(await athlete.listActivities()).toMatchObject([{ id: recording.id }]);
  expect(await athlete.api.account.get()).toMatchObject({ xp });
});

test("a watch's longer recording survives the upload of a phone that died midway", async () => {
  const athlete = await athleteWith(hourFrom(START_MS), { source: "watch" });

  await athlete.upload(trackFrom().east(6000).build());

  expect(await athlete.listActivities()).toContainEqual(athlete.first);
});

test("the phone's own recording is kept even where it overlaps another", async () => {
  const athlete = await athleteWith(hourFrom(START_MS));

  await athlete.upload(hourFrom(START_MS));

  expect(await athlete.listActivities()).toHaveLength(2);
});
