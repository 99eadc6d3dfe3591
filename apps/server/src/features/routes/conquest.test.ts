import { startTestServer } from "@stomp/dev/testing/testServer";
import { streetTrack, TOWN_CENTRE } from "@stomp/dev/town/streets";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import { moveBy } from "@stomp/rules/geo";
import type { Track } from "@stomp/rules/recording/track";
import { withPointsEvery } from "@stomp/rules/routes/course";
import { seededRandom } from "@stomp/rules/seededRandom";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS, HOUR_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";

const street = (northM: number, lengthM = 5000, startAtMs = START_MS) =>
  trackFrom(moveBy(HOME, 0, northM), startAtMs)
    .east(lengthM)
    .build();

async function startTown() {
  const server = await startTestServer();
  const runner = await server.signIn();
  return {
    server,
    runner,
    plan: async (near = HOME) =>
      (await runner.api.routes.planConquest({ near, distanceM: 5000 })).items,
    async publish(track: Track, name = "Route") {
      const author = await server.signIn();
      await author.api.routes.publish({ activityId: (await author.upload(track)).id, name });
    },
  };
}

/** Along every part at about 3 m/s, pausing from the end of one to the start of the next. */
function trackAlong(sketch: string[], startAtMs: number): Track {
  const track: Track = { startAtMs, endAtMs: startAtMs, autoPause: true, fixes: [], events: [] };
  for (const line of decodeSketch(sketch)) {
    if (track.fixes.length > 0) {
      track.events.push(
        { kind: "pause", atMs: track.endAtMs },
        { kind: "resume", atMs: (track.endAtMs += 600_000) },
      );
    }
    for (const position of withPointsEvery(3, line))
      track.fixes.push({ ...position, atMs: (track.endAtMs += 1000) });
  }
  return track;
}

test.each([1, 2, 3, 4, 5, 6])(
  "running a suggestion exactly gives what it promised (town %i)",
  async (seed) => {
    const { runner, plan, publish } = await startTown();
    const random = seededRandom(seed);
    const loop = (daysAgo: number) =>
      streetTrack(
        {
          home: { x: Math.round(6 * random()), y: 0 },
          lengthM: 5500,
          speedMps: 3,
          startAtMs: START_MS - daysAgo * DAY_MS,
        },
        random,
      );
    for (const daysAgo of [20, 9, 2, 1]) await publish(loop(daysAgo));
    await runner.upload(loop(25));
    const suggestion = (await plan(TOWN_CENTRE))[seed % 3];

    const { cells, xp } = await runner.upload(trackAlong(suggestion.sketch, START_MS));

    const { heldKeys } = await runner.api.territory.getOwn();
    expect([cells.captured, xp.total]).toEqual([suggestion.capturedKeys.length, suggestion.xp]);
    expect(heldKeys).toEqual(expect.arrayContaining(suggestion.capturedKeys));
  },
);

test("running one's own past route saves the fading cells that it promised to", async () => {
  const { runner, plan } = await startTown();
  const { cells } = await runner.upload(street(0, 5000, START_MS - 25 * DAY_MS));
  const [suggestion] = await plan();

  await runner.upload(trackAlong(suggestion.sketch, START_MS));

  expect(suggestion.savedKeys).toHaveLength(cells.captured);
  expect((await runner.api.territory.getOwn()).fadingKeys).toEqual([]);
});

test("the three routes that win the most cells are suggested, the best first", async () => {
  const { server, plan, publish } = await startTown();
  for (const [index, lengthM] of [4800, 6600, 5400, 6000].entries())
    await publish(street(index * 600, lengthM), `${lengthM}`);
  server.clock.advance(DAY_MS);

  expect((await plan()).map(({ source }) => source.name)).toEqual(["6600", "6000", "5400"]);
});

test("the same street is suggested once", async () => {
  const { runner, plan } = await startTown();
  await runner.upload(street(0, 5000, START_MS - 40 * DAY_MS));
  await runner.upload(street(0, 5000, START_MS - 41 * DAY_MS));

  expect(await plan()).toHaveLength(1);
});

test.each([
  ["too long", street(0, 9000, START_MS - 40 * DAY_MS)],
  ["too far away", street(5000, 5000, START_MS - 40 * DAY_MS)],
  ["safely held already", street(0, 5000, START_MS - HOUR_MS)],
])("a route that is %s is not suggested", async (_, track) => {
  const { runner, plan } = await startTown();
  await runner.upload(track);

  expect(await plan()).toEqual([]);
});
