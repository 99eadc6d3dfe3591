import { randomUUID } from "node:crypto";
import { startTestServer, uploadOf } from "@stomp/dev/testing/testServer";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";

const threeKm = trackFrom().east(3000).build();
const signIn = async () => (await startTestServer()).signIn();
const xpOf = async (athlete) => (await athlete.api.account.get()).xp;

test("the server works the totals out from the track", async () => {
  const athlete = await signIn();

  await athlete.upload(trackFrom().east(500).stand(30).east(500).build());

  expect(await athlete.api.activities.list({})).toMatchObject({
    items: [{ sport: "run", distanceM: 1000, movingS: 400, pausedS: 30, status: "saved" }],
    nextCursor: null,
  });
});

test("XP comes from the distance and the captures", async () => {
  const athlete = await signIn();

  const { cells } = await athlete.upload(threeKm);

  expect(cells.captured).toBeGreaterThan(10);
  expect(await xpOf(athlete)).toBe(30 + 2 * cells.captured);
});

test("an upload sent twice at once counts once", async () => {
  const athlete = await signIn();
  const upload = uploadOf(threeKm);

  const [saved] = await Promise.all([
    athlete.api.activities.save(upload),
    athlete.api.activities.save(upload),
  ]);

  expect(await xpOf(athlete)).toBe(saved.xp.total);
});

test("deleting an activity takes its XP back", async () => {
  const athlete = await signIn();
  const { id } = await athlete.upload(threeKm);

  await athlete.api.activities.delete({ id });

  expect(await xpOf(athlete)).toBe(0);
});

test("a late retry does not revive a deleted activity", async () => {
  const athlete = await signIn();
  const { id } = await athlete.upload(threeKm);
  await athlete.api.activities.delete({ id });

  await expect(athlete.upload(threeKm, { id })).rejects.toMatchObject({ status: 409 });
});

test("an edit older than the last one is a conflict", async () => {
  const athlete = await signIn();
  const { id } = await athlete.upload(threeKm);
  const stamp = { writerId: randomUUID(), sequence: 1, ageMs: 60_000 };

  await expect(athlete.api.activities.edit({ id, sport: "walk", stamp })).rejects.toMatchObject({
    status: 409,
  });
});

test("undoing a trim restores the activity as it was", async () => {
  const athlete = await signIn();
  const saved = await athlete.upload(threeKm);
  await athlete.api.activities.edit({
    ...saved,
    cuts: [{ fromMs: START_MS, toMs: START_MS + 600_000 }],
  });

  expect(await athlete.api.activities.edit(saved)).toEqual(saved);
});

test("an activity's day is the date where the athlete was", async () => {
  const athlete = await signIn();
  const track = trackFrom(HOME, Date.parse("2027-02-03T01:00:00Z")).east(100).build();

  expect((await athlete.upload(track, { timeZone: "America/Sao_Paulo" })).day).toBe("2027-02-02");
});

test("a long history comes in pages", async () => {
  const athlete = await signIn();
  for (let day = 0; day < 51; day++)
    await athlete.upload(
      trackFrom(HOME, START_MS - day * DAY_MS)
        .east(10)
        .build(),
    );

  const { nextCursor } = await athlete.api.activities.list({});

  expect(await athlete.api.activities.list({ cursor: nextCursor })).toMatchObject({
    items: [{ day: "2027-01-10" }],
    nextCursor: null,
  });
});

test.each([
  ["impossible coordinate", { ...threeKm, fixes: [{ atMs: START_MS, lat: 91, lon: 0 }] }],
  ["no points", { ...threeKm, fixes: [] }],
  ["at most 250,000 points", { ...threeKm, fixes: Array(250_001).fill(threeKm.fixes[0]) }],
  [
    "in the future",
    trackFrom(HOME, START_MS + DAY_MS)
      .east(100)
      .build(),
  ],
])("a bad track is refused and changes nothing: %s", async (cause, track) => {
  const athlete = await signIn();

  await expect(athlete.upload(track)).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining(cause),
  });
  expect((await athlete.api.activities.list({})).items).toEqual([]);
});

test.each(["save", "edit", "delete", "get", "getTrack"])(
  "%s with someone else's id finds nothing and changes nothing",
  async (action) => {
    const server = await startTestServer();
    const [owner, stranger] = [await server.signIn(), await server.signIn()];
    const saved = await owner.upload(threeKm);
    const input = action === "save" ? uploadOf(threeKm) : { sport: "walk" };

    await expect(stranger.api.activities[action]({ ...input, id: saved.id })).rejects.toMatchObject(
      { status: 404 },
    );
    expect(await owner.api.activities.get({ id: saved.id })).toEqual(saved);
  },
);
