import { startTestServer } from "@stomp/dev/testing/testServer";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import { distanceM } from "@stomp/rules/geo";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";
import { publishRecord } from "../../records/records";

const threeKilometres = trackFrom().east(3000).build();

test("trimming the fast part away corrects the stored best efforts", async () => {
  const athlete = await (await startTestServer()).signIn();
  const saved = await athlete.upload(trackFrom().east(1000, 4).east(1200, 2.5).build());

  const edited = await athlete.api.activities.edit({
    ...saved,
    cuts: [{ fromMs: START_MS, toMs: START_MS + 250_000 }],
  });

  expect(saved.bestEfforts[0]).toEqual({ distanceM: 1000, timeS: 250 });
  expect(edited.bestEfforts).toEqual([{ distanceM: 1000, timeS: 400 }]);
});

test("calories follow the athlete's latest weight", async () => {
  const server = await startTestServer();
  const [typical, heavy] = [await server.signIn(), await server.signIn()];
  const body = { day: "2027-02-01", kg: 140, bodyFatPct: null, source: "manual" as const };
  await publishRecord(server.db, {
    userId: heavy.id,
    kind: "weight",
    id: "1",
    day: body.day,
    body,
  });

  const [atTypical, atDouble] = [
    await typical.upload(threeKilometres),
    await heavy.upload(threeKilometres),
  ];

  expect(atDouble.calories).toBeCloseTo(2 * atTypical.calories, -1);
});

test("rating the effort changes the load", async () => {
  const athlete = await (await startTestServer()).signIn();
  const saved = await athlete.upload(threeKilometres);

  const rated = await athlete.api.activities.edit({ ...saved, effort: 9 });

  expect(rated.trainingLoad).toBeGreaterThan(saved.trainingLoad);
});

test("an old import gets its zones when it is first shared", async () => {
  const athlete = await (await startTestServer()).signIn();
  const { id } = await athlete.upload(
    trackFrom(HOME, START_MS - 90 * DAY_MS)
      .east(3000)
      .build(),
    { source: "file" },
  );

  const shared = await athlete.api.activities.share({ id });

  expect(distanceM(HOME, decodeSketch(shared.sketch)[0]![0]!)).toBeGreaterThan(140);
  expect(shared.distanceM).toBeLessThan(2800);
});

test("a shared activity holds neither notes nor times of day", async () => {
  const athlete = await (await startTestServer()).signIn();
  const { id } = await athlete.upload(threeKilometres, { notes: "Sore knee" });

  const shared = await athlete.api.activities.share({ id });

  expect(Object.keys(shared).sort()).toEqual([
    "ascentM",
    "day",
    "distanceM",
    "movingS",
    "sketch",
    "sport",
    "title",
  ]);
});

test("nobody can share another athlete's activity", async () => {
  const server = await startTestServer();
  const { id } = await (await server.signIn()).upload(threeKilometres);
  const stranger = await server.signIn();

  await expect(stranger.api.activities.share({ id })).rejects.toMatchObject({ status: 404 });
});
