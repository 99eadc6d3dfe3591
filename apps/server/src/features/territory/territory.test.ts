import { bboxOf } from "@stomp/contract/territory/endpoints";
import { readMap } from "@stomp/dev/testing/mapView";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { boundsAround, moveBy } from "@stomp/rules/geo";
import { cellAt } from "@stomp/rules/territory/grid";
import { metresOfWeight } from "@stomp/rules/territory/shares";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS, HOUR_MS } from "@stomp/rules/time";
import { describe, expect, test } from "vitest";

const MIDWAY = moveBy(HOME, 1575, 0);
const oneWay = (startAtMs = START_MS) => trackFrom(HOME, startAtMs).east(3000).build();
const thereAndBack = (startAtMs = START_MS) =>
  trackFrom(HOME, startAtMs).east(3000).east(-3000).build();

const mapOf = (athlete) => readMap(athlete, bboxOf(boundsAround(HOME, 4000)));
const cellSeenBy = async (athlete, position) =>
  (await mapOf(athlete)).cells.find(({ key }) => key === cellAt(position));

async function startTown() {
  const server = await startTestServer();
  return { server, runner: await server.signIn(), rival: await server.signIn() };
}

describe("owners", () => {
  test("a run takes the empty cells that it crosses", async () => {
    const { runner } = await startTown();

    await runner.upload(oneWay());

    expect(await cellSeenBy(runner, MIDWAY)).toMatchObject({ owner: "you", ownWeight: 150 * 30 });
  });

  test.each([true, false])(
    "decay changes the owner without an upload (nightly job has run: %s)",
    async (hasJobRun) => {
      const { server, runner, rival } = await startTown();
      await runner.upload(thereAndBack());
      server.clock.advance(10 * DAY_MS);
      await rival.upload(oneWay(START_MS + 10 * DAY_MS));

      server.clock.advance(11 * DAY_MS);
      if (hasJobRun) await server.runDueJobs();

      const { owner, ownWeight, rivals } = await cellSeenBy(runner, MIDWAY);
      expect([owner, metresOfWeight(ownWeight), metresOfWeight(rivals[0].weight)]).toEqual([
        "rival",
        90,
        95,
      ]);
    },
  );

  test("athletes see their own share, however small", async () => {
    const { runner, rival } = await startTown();
    await runner.upload(oneWay(START_MS - 29 * DAY_MS));
    await rival.upload(thereAndBack());

    expect(await cellSeenBy(runner, MIDWAY)).toMatchObject({ ownWeight: 150, totalWeight: 9150 });
  });

  test("deleting an activity hands its cells back", async () => {
    const { runner, rival } = await startTown();
    await runner.upload(oneWay());
    const before = await mapOf(runner);
    const { id } = await rival.upload(thereAndBack());

    await rival.api.activities.delete({ id });

    expect(await mapOf(runner)).toEqual(before);
  });
});

describe("captures", () => {
  test("cells that a stronger rival holds are contested", async () => {
    const { runner, rival } = await startTown();
    await rival.upload(
      trackFrom(moveBy(HOME, -1000, 0))
        .east(5000)
        .east(-5000)
        .build(),
    );

    const { cells } = await runner.upload(oneWay());

    expect(cells).toMatchObject({ captured: 0, contested: 20 - cells.private });
  });

  test("one's own cells are not captured again", async () => {
    const { runner } = await startTown();
    const first = await runner.upload(oneWay());

    const second = await runner.upload(oneWay(START_MS + HOUR_MS));

    expect(second.cells).toMatchObject({ captured: 0, defended: first.cells.captured });
  });

  test("a rival's late upload changes nobody's XP, even after an edit", async () => {
    const { runner, rival } = await startTown();
    const saved = await runner.upload(oneWay());
    await rival.upload(thereAndBack(START_MS - 2 * HOUR_MS));

    const renamed = await runner.api.activities.edit({ ...saved, title: "Lunch run" });

    expect(renamed.xp).toEqual(saved.xp);
  });

  test("after an edit only the captures that the track still crosses count", async () => {
    const { runner } = await startTown();
    const saved = await runner.upload(oneWay());
    const twoCellsAndABit = { fromMs: START_MS + 590_000, toMs: START_MS + 730_000 };

    const edited = await runner.api.activities.edit({ ...saved, cuts: [twoCellsAndABit] });

    expect(edited.cells.captured).toBe(saved.cells.captured - 2);
  });

  test.each([
    ["an activity 30 days old", oneWay(START_MS - 30 * DAY_MS), {}],
    ["a virtual ride", oneWay(), { sport: "indoorCycle" }],
    ["a manual entry", oneWay(), { source: "manual" }],
  ])("%s captures nothing", async (_, track, fields) => {
    const { runner } = await startTown();

    const { xp } = await runner.upload(track, fields);

    expect([xp.cells, (await mapOf(runner)).cells]).toEqual([0, []]);
  });
});

describe("privacy", () => {
  test("all anonymous owners appear as one Athlete", async () => {
    const { server, runner, rival } = await startTown();
    await runner.upload(oneWay());
    await rival.upload(trackFrom().north(3000).build());

    const { athletes } = await mapOf(await server.signIn());

    expect(athletes).toEqual([{ kind: "anonymous", name: "Athlete" }]);
  });

  test("an owner who chose to be visible is named", async () => {
    const { server, rival } = await startTown();
    const visible = await server.signIn({ consents: { rankingVisible: true } });
    await visible.upload(oneWay());

    expect((await mapOf(rival)).athletes).toMatchObject([{ kind: "named", id: visible.id }]);
  });

  test.each([
    ["start", moveBy(HOME, 10, 0)],
    ["finish", moveBy(HOME, 2990, 0)],
  ])("only the athlete sees the cell of the %s", async (_, position) => {
    const { runner, rival } = await startTown();

    await runner.upload(oneWay());

    expect(await cellSeenBy(runner, position)).toMatchObject({ isPrivate: true });
    expect(await cellSeenBy(rival, position)).toBeUndefined();
  });

  test("others see a private cell as if the athlete had never been there", async () => {
    const { runner, rival } = await startTown();
    await rival.upload(oneWay());
    const before = await cellSeenBy(rival, MIDWAY);

    await runner.upload(trackFrom(MIDWAY).north(1000).north(-1000).build());

    expect(await cellSeenBy(rival, MIDWAY)).toEqual(before);
  });

  test("a new zone hides earlier activities too", async () => {
    const { runner, rival } = await startTown();
    await runner.upload(oneWay());

    await runner.upload(
      trackFrom(MIDWAY, START_MS + HOUR_MS)
        .north(1000)
        .build(),
    );

    expect(await cellSeenBy(rival, MIDWAY)).toBeUndefined();
  });

  test("the start that a trim leaves is hidden as well", async () => {
    const { runner, rival } = await startTown();
    const saved = await runner.upload(oneWay());

    await runner.api.activities.edit({
      ...saved,
      cuts: [{ fromMs: START_MS, toMs: START_MS + 630_000 }],
    });

    expect(await cellSeenBy(rival, MIDWAY)).toBeUndefined();
  });
});

test.each(["1,2,3", "0,95,1,96", "0,2,1,1", "a,b,c,d"])("the bbox %s is refused", async (bbox) => {
  const { runner } = await startTown();

  await expect(runner.api.territory.listCells({ bbox })).rejects.toMatchObject({ status: 400 });
});
