import { bboxOf } from "@stomp/contract/territory/endpoints";
import { readMap } from "@stomp/dev/testing/mapView";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { boundsAround, moveBy } from "@stomp/rules/geo";
import { ROWS_PER_BAND, southOfRow } from "@stomp/rules/territory/grid";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";

const WORLD = "-180,-90,180,90";
const viewOf = (athlete, centre, radiusM) =>
  readMap(athlete, bboxOf(boundsAround(centre, radiusM)));

async function startTown() {
  const server = await startTestServer();
  return { runner: await server.signIn(), rival: await server.signIn() };
}

/** Up and down every row of a square of 80 by 80 cells. */
function mowedSquare() {
  const track = trackFrom(HOME, START_MS - 2 * DAY_MS);
  for (let row = 0; row < 80; row++) {
    for (let column = 0; column < 80; column++) track.jump(row % 2 ? -150 : 150, 0, 15);
    track.jump(0, 150, 15);
  }
  return track.build();
}

test("a view of more than 5,000 cells gets fewer, coarser blocks", async () => {
  const { runner, rival } = await startTown();
  await runner.upload(mowedSquare(), { sport: "cycle" });

  const { cells, blockLevel } = await viewOf(rival, moveBy(HOME, 6000, 6000), 7000);

  expect(blockLevel).toBe(16);
  expect(cells.length).toBeGreaterThan(600);
  expect(cells.length).toBeLessThan(750);
});

test("a wide view of few cells still lists each one", async () => {
  const { runner, rival } = await startTown();
  const { cells } = await runner.upload(trackFrom().east(3000).build());

  const view = await viewOf(rival, HOME, 100_000);

  expect([view.blockLevel, view.cells.length]).toEqual([null, cells.captured]);
});

test("the whole world shows one block for each town", async () => {
  const { runner, rival } = await startTown();
  await runner.upload(trackFrom().east(3000).build());
  await rival.upload(trackFrom({ lat: -23.55, lon: -46.63 }).east(3000).build());

  const { cells } = await readMap(runner, WORLD);

  expect(cells.map(({ owner }) => owner)).toEqual(["rival", "you"]);
});

test("each of two neighbours finds their own territory in a shared block", async () => {
  const { runner, rival } = await startTown();
  await runner.upload(trackFrom().east(3000).build());
  await rival.upload(trackFrom().north(3000).build());

  expect((await viewOf(runner, HOME, 3_000_000)).cells).toMatchObject([{ owner: "you" }]);
  expect((await viewOf(rival, HOME, 3_000_000)).cells).toMatchObject([{ owner: "you" }]);
});

test("private cells make no block for others", async () => {
  const { runner, rival } = await startTown();
  await runner.upload(trackFrom().east(100).build());

  expect((await readMap(rival, WORLD)).cells).toEqual([]);
});

test.each([
  ["cells", 4000, 20],
  ["blocks", 500_000, 2],
])("a run across the antimeridian shows its %s on both sides", async (_, radiusM, leastCount) => {
  const { runner } = await startTown();
  const dateLine = { lat: -16.8, lon: -180 };
  await runner.upload(
    trackFrom(moveBy(dateLine, -1500, 0))
      .east(3000)
      .build(),
  );

  expect((await viewOf(runner, dateLine, radiusM)).cells.length).toBeGreaterThanOrEqual(leastCount);
});

test("a run across the seam of two bands leaves no gap", async () => {
  const { runner } = await startTown();
  const seam = { lat: southOfRow(186 * ROWS_PER_BAND), lon: -9.14 };
  await runner.upload(
    trackFrom(moveBy(seam, 0, -1425))
      .north(2850)
      .build(),
  );

  expect((await viewOf(runner, seam, 2000)).cells).toHaveLength(20);
});
