import { randomUUID } from "node:crypto";
import { bboxOf } from "@stomp/contract/territory/endpoints";
import { startChampionship } from "@stomp/dev/testing/championships";
import { UUIDS } from "@stomp/dev/testing/fittingValues";
import { befriend, createEvent, createPost } from "@stomp/dev/testing/social";
import { boundsAround, moveBy } from "@stomp/rules/geo";
import { groupBy } from "@stomp/rules/lists";
import { samplesOf } from "@stomp/rules/social/together";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { HOUR_MS, MINUTE_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";
import { storeZone } from "./features/territory/zones";

const ZONE = { ...HOME, radiusM: 400, isActive: true };
/** Inside the zone. Both runs do the same loop from here, at the same time. */
const GATE = moveBy(HOME, 200, 0);
const LOOP = trackFrom(GATE, START_MS + HOUR_MS)
  .east(900)
  .north(600)
  .east(-900)
  .north(-600)
  .build();
const NAMED = { consents: { social: true, rankingVisible: true } };

/** Where each door lies from the gate, and how long its athlete stands there before and after. */
const DOORS = [
  { westM: 50, southM: 0, standingS: 0 },
  { westM: 400, southM: 150, standingS: 420 },
];

function runFrom({ westM, southM, standingS }) {
  const [, ...wayHome] = trackFrom(GATE, 0)
    .east(-westM)
    .north(-southM)
    .stand(standingS)
    .build().fixes;
  const fixes = [
    ...wayHome.toReversed().map((fix) => ({ ...fix, atMs: LOOP.startAtMs - fix.atMs })),
    ...LOOP.fixes,
    ...wayHome.map((fix) => ({ ...fix, atMs: LOOP.endAtMs + fix.atMs })),
  ];
  return { ...LOOP, fixes, startAtMs: fixes[0].atMs, endAtMs: fixes.at(-1).atMs };
}

async function startTown(door, kind) {
  const { server, id, addEntrant } = await startChampionship({ kind });
  const [runner, friend] = [await addEntrant(NAMED), await addEntrant(NAMED)];
  await runner.api.account.update({ handle: "runner" });
  await friend.api.account.update({ handle: "friend" });
  await befriend(runner, friend);
  await storeZone(server.db, runner.id, { ...ZONE, id: randomUUID() }, START_MS);
  return { server, championshipId: id, runner, friend, track: runFrom(door) };
}

/** What a friend sees in two towns that differ only in the runner's door, without the random ids. */
async function seenFromEachDoor(look, kind = "territory") {
  const views = [];
  for (const door of DOORS) views.push(await look(await startTown(door, kind)));
  return JSON.parse(JSON.stringify(views).replace(UUIDS, "an id"));
}

test("cells look the same from either door", async () => {
  const [near, far] = await seenFromEachDoor(async ({ runner, friend, track }) => {
    await runner.upload(track);
    return friend.api.territory.listCells({ bbox: bboxOf(boundsAround(ZONE, 3000)) });
  });

  expect(near.cells.length).toBeGreaterThan(10);
  expect(far).toEqual(near);
});

test("a friend who runs through the zone captures the same from either door", async () => {
  const [near, far] = await seenFromEachDoor(async ({ runner, friend, track }) => {
    await runner.upload(track);
    return friend.upload(
      trackFrom(moveBy(ZONE, -2000, 0), START_MS + 3 * HOUR_MS)
        .east(5000)
        .build(),
    );
  });

  expect(near.cells.captured).toBeGreaterThan(0);
  expect(far).toEqual(near);
});

test("a post looks the same from either door", async () => {
  const [near, far] = await seenFromEachDoor(async ({ runner, friend, track }) => {
    await createPost(runner, { activityId: (await runner.upload(track)).id });
    return friend.api.social.posts.feed({});
  });

  expect(near.items[0].activity.distanceM).toBeGreaterThan(2000);
  expect(far).toEqual(near);
});

test("a profile looks the same from either door, but for the level that private metres earn", async () => {
  const [near, far] = await seenFromEachDoor(async ({ runner, friend, track }) => {
    await runner.upload(track);
    return friend.api.social.athletes.get({ id: runner.id });
  });

  expect(far).toEqual({ ...near, details: { ...near.details, level: expect.any(Number) } });
});

test("a published route looks the same from either door", async () => {
  const [near, far] = await seenFromEachDoor(async ({ runner, friend, track }) => {
    await runner.api.routes.publish({ activityId: (await runner.upload(track)).id, name: "Loop" });
    return friend.api.routes.listNearby(HOME);
  });

  expect(near.items).toHaveLength(1);
  expect(far).toEqual(near);
});

test("asking who trained along a guessed way gets the same answer from either door", async () => {
  const guesses = DOORS.map(runFrom).flatMap(({ fixes }) => [
    fixes,
    fixes.filter(({ atMs }) => atMs < LOOP.startAtMs),
  ]);

  const [near, far] = await seenFromEachDoor(async ({ runner, friend, track }) => {
    await runner.upload(track);
    return Promise.all(
      guesses.map((fixes) => friend.api.social.partners.suggest({ samples: samplesOf([fixes]) })),
    );
  });

  expect(near.map(({ items }) => items.length)).toEqual([1, 0, 1, 0]);
  expect(far).toEqual(near);
});

async function readStandings({ server, championshipId, runner, friend, track }) {
  await runner.upload(track);
  await server.runDueJobs();
  return (await friend.api.championships.listStandings({ id: championshipId })).items;
}

test("a territory championship looks the same from either door", async () => {
  const [near, far] = await seenFromEachDoor(readStandings);

  expect(near[0].score).toBeGreaterThan(10);
  expect(far).toEqual(near);
});

test("a distance championship counts private metres, but only to the nearest 100", async () => {
  const town = await startTown({ westM: 65, southM: 0, standingS: 0 }, "distance");

  expect((await readStandings(town))[0].score).toBe(3100);
});

test.each(["friends", "event", "championship"])(
  "the %s live map looks the same from either door, minute by minute",
  async (kind) => {
    const [near, far] = await seenFromEachDoor(
      async ({ server, championshipId, runner, friend, track }) => {
        const audience = {
          kind,
          id: kind === "event" ? await createEvent(server, runner, friend) : championshipId,
        };
        const id = randomUUID();
        await runner.api.live.start({
          id,
          sport: "run",
          audience,
          phoneNowMs: server.clock.nowMs(),
        });
        const points = track.fixes.map(({ lat, lon, atMs }) => ({ lat, lon, t: atMs }));
        const pointsByMinute = groupBy(points, ({ t }) =>
          Math.floor((t - LOOP.startAtMs) / MINUTE_MS),
        );

        const { live } = friend.api;
        const views = [];
        for (let minute = -12; minute < 32; minute++) {
          if (pointsByMinute.has(minute))
            await runner.api.live.addPoints({ id, points: pointsByMinute.get(minute) });
          views.push({
            map: await (kind === "friends" ? live.getFriendsMap() : live.getMap(audience)),
            run: await live.watch({ id }).catch(({ code }) => code),
          });
        }
        return views;
      },
    );

    expect(near.filter(({ map }) => map.runners.length > 0).length).toBeGreaterThan(10);
    expect(far).toEqual(near);
  },
);
