import { drawPicture } from "@stomp/dev/device/drawPicture";
import { ELIGIBLE, runOf, startChampionship } from "@stomp/dev/testing/championships";
import { uploadPhoto } from "@stomp/dev/testing/photos";
import { moveBy } from "@stomp/rules/geo";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS, HOUR_MS } from "@stomp/rules/time";
import { describe, expect, test } from "vitest";

const TOMORROW_MS = START_MS + DAY_MS;
const WEIGHT_LOSS = { kind: "weightLoss", feeCents: 500, endAtMs: START_MS + 30 * DAY_MS } as const;

async function weigh(athlete, id: string, kg: number) {
  const { code } = await athlete.championships.issueProofCode({ id });
  const photoId = await uploadPhoto(athlete, drawPicture(kg));
  await athlete.championships.weighIn({ id, kg, code, photoId });
}

/** Out and back, so that it puts twice the metres of `runOf(3000)` into the same cells. */
const thereAndBack = () =>
  trackFrom(moveBy(HOME, -1500, 0))
    .east(4500)
    .east(-4500)
    .build();

describe("from draft to closed", () => {
  test("a distance championship ranks the metres in its window", async () => {
    const event = await startChampionship({ startAtMs: TOMORROW_MS });
    const [first, second] = [await event.addEntrant(), await event.addEntrant()];
    await event.passTo(TOMORROW_MS + 8 * HOUR_MS);
    await first.upload(runOf(1000, 24));
    await first.upload(runOf(2000, 25));
    await second.upload(runOf(2500, 24));

    await event.close();

    expect(await event.listScores()).toEqual([3000, 2500]);
    expect(await first.readEntry()).toMatchObject({ place: 1, prize: "unclaimed" });
    expect(await second.readEntry()).toMatchObject({ place: 2, prize: null });
  });

  test("a territory championship ranks the cells owned at its end", async () => {
    const event = await startChampionship({ kind: "territory" });
    const [early, stronger] = [await event.addEntrant(), await event.addEntrant()];
    await early.upload(runOf(3000));
    const { cells } = await stronger.upload(thereAndBack());

    await event.close();

    expect(cells.captured).toBeGreaterThan(20);
    expect(await event.listScores()).toEqual([cells.captured, 0]);
    expect((await stronger.readEntry())?.prize).toBe("unclaimed");
  });

  test("a weight-loss championship ranks the capped percentage lost", async () => {
    const event = await startChampionship(WEIGHT_LOSS);
    const [keen, steady] = [await event.addEntrant(), await event.addEntrant()];
    await weigh(keen, event.id, 100);
    await weigh(steady, event.id, 80);
    event.server.clock.advance(28 * DAY_MS);
    await weigh(keen, event.id, 94);
    await weigh(steady, event.id, 78);

    await event.close();

    expect(await event.listScores()).toEqual([4, 2.5]);
    expect((await keen.readEntry())?.prize).toBe("unclaimed");
  });

  test("a team championship ranks the sums of each team's best members", async () => {
    const event = await startChampionship({ kind: "team", countedMembers: 3 });
    const owls = await enterTeam(event, "Owls", [200, 500, 400, 300]);
    await enterTeam(event, "Larks", [1100]);

    await event.close();

    expect(await event.listStandings()).toMatchObject([
      { score: 1200, competitor: { name: "Owls" } },
      { score: 1100, competitor: { name: "Larks" } },
    ]);
    expect((await owls.captain.readEntry())?.prize).toBe("unclaimed");
  });
});

async function enterTeam(event, name: string, distancesM: number[]) {
  const captain = await event.addAthlete();
  await captain.championships.teams.create({ name });
  const { team } = await captain.championships.teams.getOwn();
  for (const [index, distanceM] of distancesM.entries()) {
    const member = index === 0 ? captain : await event.addAthlete();
    if (member !== captain) await member.championships.teams.join({ code: team.inviteCode });
    await member.join();
    await member.upload(runOf(distanceM));
  }
  return { captain, teamId: team.id };
}

describe("territory", () => {
  test("an outsider's activity takes no cell from an entrant", async () => {
    const event = await startChampionship({ kind: "territory" });
    const { cells } = await (await event.addEntrant()).upload(runOf(3000));
    await (await event.addAthlete()).upload(thereAndBack());

    await event.server.passMinutes(5);

    expect(await event.listScores()).toEqual([cells.captured]);
  });

  test("metres in a rival's private cells change no score", async () => {
    const event = await startChampionship({ kind: "territory" });
    const { cells } = await (await event.addEntrant()).upload(runOf(3000));
    const laps = trackFrom(moveBy(HOME, 1510, 0))
      .east(120)
      .east(-120)
      .east(120)
      .east(-120);
    await (await event.addEntrant()).upload(laps.build());

    await event.server.passMinutes(5);

    expect(await event.listScores()).toEqual([cells.captured, 0]);
  });

  test("cells do not fade while the review lasts", async () => {
    const event = await startChampionship({ kind: "territory" });
    const { cells } = await (await event.addEntrant()).upload(runOf(3000));
    event.server.clock.advance(40 * DAY_MS);

    await event.close();

    expect(await event.listScores()).toEqual([cells.captured]);
  });
});

describe("weight loss", () => {
  test.each([{ birthDay: "2010-01-01" }, { kg: 59 }])(
    "refuses an athlete with %o",
    async (facts) => {
      const athlete = await (await startChampionship(WEIGHT_LOSS)).addAthlete();

      await expect(athlete.join({ ...ELIGIBLE, ...facts })).rejects.toMatchObject({
        code: "NOT_ELIGIBLE",
      });
    },
  );

  test("losing twice the cap flags the entry", async () => {
    const event = await startChampionship(WEIGHT_LOSS);
    const athlete = await event.addEntrant();
    await weigh(athlete, event.id, 100);
    event.server.clock.advance(7 * DAY_MS);

    await weigh(athlete, event.id, 97);

    expect(await athlete.readEntry()).toMatchObject({
      state: "flagged",
      reasons: ["crashDiet"],
      score: 1,
    });
  });

  test("a proof code lasts half an hour", async () => {
    const { id, server, addEntrant } = await startChampionship(WEIGHT_LOSS);
    const { championships } = await addEntrant();
    const { code } = await championships.issueProofCode({ id });

    await server.passMinutes(30);

    await expect(championships.weighIn({ id, code, kg: 90, photoId: null })).rejects.toMatchObject({
      code: "STALE_PROOF_CODE",
    });
  });

  test("weighing in again at once corrects a mistyped weight", async () => {
    const event = await startChampionship(WEIGHT_LOSS);
    const athlete = await event.addEntrant();
    await weigh(athlete, event.id, 190);

    await weigh(athlete, event.id, 109);

    expect((await athlete.readEntry())?.submissions).toMatchObject([{ kg: 109 }]);
  });
});

describe("teams", () => {
  test("entering takes a team", async () => {
    const athlete = await (await startChampionship({ kind: "team" })).addAthlete();

    await expect(athlete.join()).rejects.toMatchObject({ code: "NEEDS_TEAM" });
  });

  test("a team's page gives each member's part", async () => {
    const event = await startChampionship({ kind: "team" });
    const { captain, teamId } = await enterTeam(event, "Owls", [200, 500]);

    const { members } = await captain.championships.getTeamResult({ id: event.id, teamId });

    expect(members).toMatchObject([
      { score: 500, isMine: false },
      { score: 200, isMine: true },
    ]);
  });

  test("an entry stays with the team that it was made for", async () => {
    const event = await startChampionship({ kind: "team" });
    const { captain } = await enterTeam(event, "Owls", [500]);

    await captain.championships.teams.leave();
    await captain.championships.teams.create({ name: "Larks" });

    expect(await event.listStandings()).toMatchObject([
      { score: 500, competitor: { name: "Owls" } },
    ]);
  });
});
