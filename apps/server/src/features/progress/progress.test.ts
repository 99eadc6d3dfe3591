import { noticesOf, pulled } from "@stomp/dev/testing/pulled";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { sumOf } from "@stomp/rules/lists";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS, HOUR_MS } from "@stomp/rules/time";
import { describe, expect, test } from "vitest";

const longRun = (startAtMs = START_MS) => trackFrom(HOME, startAtMs).east(6000).build();
const xpOf = async (athlete) => (await athlete.api.account.get()).xp;
const progressOf = async (athlete) => (await pulled(athlete, "progress"))[0];
const doneMissions = async (athlete) =>
  (await pulled(athlete, "mission")).filter(({ doneOn }) => doneOn);
const checkIn = (athlete, timeZone = "UTC") => athlete.api.progress.checkIn({ timeZone });

async function startWithMissions(consents = {}) {
  const server = await startTestServer();
  const runner = await server.signIn({ consents });
  await checkIn(runner);
  return { server, runner };
}

describe("missions", () => {
  test("every point of XP is an activity's or a done mission's", async () => {
    const { runner } = await startWithMissions();

    const { xp } = await runner.upload(longRun());

    const done = await doneMissions(runner);
    expect(done).toHaveLength(4);
    expect(await xpOf(runner)).toBe(xp.total + sumOf(done, ({ rewardXp }) => rewardXp));
  });

  test("each completed mission is announced once", async () => {
    const { runner } = await startWithMissions();
    await runner.upload(longRun());

    await checkIn(runner);

    expect(await noticesOf(runner, "missionDone")).toHaveLength(4);
  });

  test("deleting an activity takes back its XP and the rewards that needed it", async () => {
    const { runner } = await startWithMissions();

    await runner.api.activities.delete(await runner.upload(longRun()));

    expect([await xpOf(runner), await doneMissions(runner)]).toEqual([0, []]);
  });

  test("saving a deleted activity again gains nothing", async () => {
    const { runner } = await startWithMissions();
    const saved = await runner.upload(longRun());
    const xp = await xpOf(runner);

    await runner.api.activities.delete(saved);
    await runner.upload(longRun());

    expect(await xpOf(runner)).toBe(xp);
  });

  test("a run from before the app was opened counts for that day's missions", async () => {
    const runner = await (await startTestServer()).signIn();
    await runner.upload(longRun());

    await checkIn(runner);

    expect(await doneMissions(runner)).toHaveLength(4);
  });

  test("a later run does nothing for expired missions", async () => {
    const { server, runner } = await startWithMissions();
    server.clock.advance(7 * DAY_MS);

    await runner.upload(longRun(START_MS + 7 * DAY_MS));

    expect(await doneMissions(runner)).toEqual([]);
  });

  test("only cells never visited before count as explored", async () => {
    const { server, runner } = await startWithMissions();
    server.clock.advance(DAY_MS);
    const exploring = async () =>
      (await pulled(runner, "mission")).find(
        ({ kind, period }) => kind === "explore" && period === "day",
      );
    await runner.upload(
      trackFrom(HOME, START_MS - 90 * DAY_MS)
        .east(4500)
        .build(),
    );

    await runner.upload(longRun(Date.parse((await exploring()).firstDay)));

    expect((await exploring()).progress).toBe(10);
  });

  test("a manual entry earns XP but counts for no mission", async () => {
    const { runner } = await startWithMissions();

    await runner.upload(longRun(), { source: "manual" });

    expect([await xpOf(runner), await doneMissions(runner)]).toEqual([60, []]);
  });

  test("22:00 in São Paulo counts for that day after a flight to Lisbon", async () => {
    const { server, runner } = await startWithMissions();
    server.clock.advance(2 * DAY_MS);
    await checkIn(runner, "Europe/Lisbon");

    await runner.upload(longRun(Date.parse("2027-03-02T22:00-03:00")), {
      timeZone: "America/Sao_Paulo",
    });

    expect(new Set((await doneMissions(runner)).map(({ doneOn }) => doneOn))).toEqual(
      new Set(["2027-03-02"]),
    );
  });
});

describe("achievements and skins", () => {
  test("what an activity unlocked stays after it is deleted", async () => {
    const { runner } = await startWithMissions();
    await runner.api.activities.delete(await runner.upload(longRun()));

    await runner.api.progress.wearSkin({ skin: "ember" });

    expect(await progressOf(runner)).toMatchObject({
      xp: 0,
      skin: "ember",
      feats: { longestOnFootM: 0 },
      unlockedAtMs: { highFive: START_MS + 8 * HOUR_MS },
    });
  });

  test("a manual entry keeps a streak", async () => {
    const { runner } = await startWithMissions();
    await runner.upload(longRun(START_MS - 2 * DAY_MS));
    await runner.upload(longRun());

    await runner.upload(longRun(START_MS - DAY_MS), { source: "manual" });

    expect((await progressOf(runner)).unlockedAtMs).toHaveProperty("spark");
  });

  test("a skin above the athlete's level is refused", async () => {
    const { runner } = await startWithMissions();

    await expect(runner.api.progress.wearSkin({ skin: "ember" })).rejects.toMatchObject({
      status: 403,
    });
  });

  test.each([
    [true, "ember"],
    [false, undefined],
  ])("others see a skin only with a name (visible: %s)", async (rankingVisible, skin) => {
    const { server, runner } = await startWithMissions({ rankingVisible });
    await runner.upload(longRun());
    await runner.api.progress.wearSkin({ skin: "ember" });

    const { athletes } = await (
      await server.signIn()
    ).api.territory.listCells({ bbox: "-10,38,-9,39" });

    expect(athletes.map((athlete) => athlete.skin)).toEqual([skin]);
  });
});

describe("a drive saved as a run", () => {
  const drive = trackFrom().east(9000, 12).build();

  test("wins no XP, cell, mission, achievement or place", async () => {
    const { runner } = await startWithMissions();

    await runner.upload(drive);

    expect(await xpOf(runner)).toBe(0);
    expect((await runner.api.territory.getOwn()).heldKeys).toEqual([]);
    expect(await doneMissions(runner)).toEqual([]);
    expect(await noticesOf(runner, "achievementUnlocked")).toEqual([]);
    expect((await runner.api.rankings.list({})).items).toEqual([]);
  });

  test("scores once its sport is changed to a ride", async () => {
    const { runner } = await startWithMissions();

    const ride = await runner.api.activities.edit({
      ...(await runner.upload(drive)),
      sport: "cycle",
    });

    expect((await runner.api.rankings.list({})).me).toMatchObject({ place: 1, xp: ride.xp.total });
  });
});
