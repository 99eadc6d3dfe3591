import { noticesOf } from "@stomp/dev/testing/pulled";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { moveBy } from "@stomp/rules/geo";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS } from "@stomp/rules/time";
import { describe, expect, test } from "vitest";

const RAID = trackFrom(moveBy(HOME, -1000, 0))
  .east(5000)
  .east(-5000)
  .build();

async function startWithTerritory() {
  const server = await startTestServer();
  const [runner, rival] = [
    await server.signIn(),
    await server.signIn({ consents: { rankingVisible: true } }),
  ];
  const activity = await runner.upload(trackFrom().east(3000).build());
  async function lossNotices() {
    await server.runDueJobs();
    return noticesOf(runner, "territoryLost");
  }
  return { server, runner, rival, activity, lossNotices, heldCount: activity.cells.captured };
}

describe("losses", () => {
  test("all cells that a rival takes come in one notice, which points at one of them", async () => {
    const { runner, rival, lossNotices, heldCount } = await startWithTerritory();
    const { heldKeys } = await runner.api.territory.getOwn();

    await rival.upload(RAID);

    const notices = await lossNotices();
    expect(notices).toMatchObject([{ count: heldCount, params: { cause: "taken" } }]);
    expect(heldKeys).toContain(notices[0].params.cellKey);
    expect(JSON.stringify(notices)).not.toContain(rival.id);
  });

  test("cells lost to decay are announced too", async () => {
    const { server, lossNotices, heldCount } = await startWithTerritory();

    server.clock.advance(30 * DAY_MS);

    expect(await lossNotices()).toMatchObject([{ count: heldCount, params: { cause: "faded" } }]);
  });

  test("cells that came back before the notice are not announced", async () => {
    const { rival, lossNotices } = await startWithTerritory();

    await rival.api.activities.delete(await rival.upload(RAID));

    expect(await lossNotices()).toEqual([]);
  });

  test("deleting one's own activity announces no loss", async () => {
    const { runner, activity, lossNotices } = await startWithTerritory();

    await runner.api.activities.delete(activity);

    expect(await lossNotices()).toEqual([]);
  });

  test("a deleted account's cells can be taken", async () => {
    const { runner, rival } = await startWithTerritory();
    await runner.api.account.delete();

    expect((await rival.upload(RAID)).cells.contested).toBe(0);
  });
});

describe("my territory", () => {
  test.each([
    [22, false],
    [23, true],
  ])("after %i days the cells fade within the week: %s", async (days, areFading) => {
    const { server, runner, heldCount } = await startWithTerritory();

    server.clock.advance(days * DAY_MS);

    const { heldKeys, fadingKeys } = await runner.api.territory.getOwn();
    expect([heldKeys.length, fadingKeys.length]).toEqual([heldCount, areFading ? heldCount : 0]);
  });

  test("the lifetime map keeps faded cells and counts each once", async () => {
    const { runner } = await startWithTerritory();
    await runner.upload(
      trackFrom(HOME, START_MS - 400 * DAY_MS)
        .east(4500)
        .build(),
    );

    const { totalCount, keys } = await runner.api.territory.listVisited({ bbox: "-10,38,-9,39" });

    expect([totalCount, keys.length]).toEqual([30, 30]);
  });
});
