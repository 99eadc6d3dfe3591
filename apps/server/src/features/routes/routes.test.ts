import { pulled } from "@stomp/dev/testing/pulled";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import { moveBy } from "@stomp/rules/geo";
import { distanceToLinesM } from "@stomp/rules/routes/course";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS, HOUR_MS } from "@stomp/rules/time";
import { describe, expect, test } from "vitest";
import { createPrivateRoute } from "./createRoute";

async function publish(author, track, name = "Riverside") {
  return author.api.routes.publish({ activityId: (await author.upload(track)).id, name });
}

async function startWithRoute(track = trackFrom().east(5000).build()) {
  const server = await startTestServer();
  const [author, visitor] = [await server.signIn(), await server.signIn()];
  const { id } = await publish(author, track);
  return { server, author, visitor, id };
}

const gapTo = (position, route) => distanceToLinesM(position, decodeSketch(route.sketch));

describe("publishing", () => {
  test("a route leaves out where its author started", async () => {
    const { visitor, id } = await startWithRoute();

    const route = await visitor.api.routes.get({ id });

    expect(gapTo(HOME, route)).toBeGreaterThan(140);
    expect(route.distanceM).toBeLessThan(4850);
  });

  test("a route does not name an anonymous author", async () => {
    const { visitor, id } = await startWithRoute();

    const { author } = await visitor.api.routes.get({ id });

    expect(author).toEqual({ kind: "anonymous", name: "Athlete" });
  });

  test("an old import gets its zones when it is published", async () => {
    const { author } = await startWithRoute(
      trackFrom(HOME, START_MS - 90 * DAY_MS)
        .east(5000)
        .build(),
    );

    expect(await pulled(author, "zone")).toHaveLength(2);
  });

  test("a later zone is cut out of a route too", async () => {
    const { author, visitor, id } = await startWithRoute();
    const office = moveBy(HOME, 2475, 0);

    await author.upload(
      trackFrom(office, START_MS + HOUR_MS)
        .north(1000)
        .build(),
    );

    expect(gapTo(office, await visitor.api.routes.get({ id }))).toBeGreaterThan(70);
  });

  test.each([
    ["ROUTE_TOO_SHORT", trackFrom().east(400).build()],
    ["NOT_A_ROUTE", trackFrom().east(5000, 12).build()],
  ])("an unfit activity is refused with %s", async (code, track) => {
    const author = await (await startTestServer()).signIn();

    await expect(publish(author, track)).rejects.toMatchObject({ code });
  });

  test("publishing an activity twice makes one route", async () => {
    const { author } = await startWithRoute();
    const [activity] = await pulled(author, "activity");

    await author.api.routes.publish({ activityId: activity.id, name: "Renamed" });

    expect((await author.api.routes.listOwn({})).items).toMatchObject([{ name: "Renamed" }]);
  });

  test("nobody publishes someone else's activity", async () => {
    const { author, visitor } = await startWithRoute();
    const [activity] = await pulled(author, "activity");

    await expect(
      visitor.api.routes.publish({ activityId: activity.id, name: "Mine" }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test("a deleted route is no longer listed", async () => {
    const { author, visitor, id } = await startWithRoute();

    await author.api.routes.delete({ id });

    expect((await visitor.api.routes.listNearby(HOME)).items).toEqual([]);
  });

  test("nobody deletes someone else's route", async () => {
    const { visitor, id } = await startWithRoute();

    await expect(visitor.api.routes.delete({ id })).rejects.toMatchObject({ status: 404 });
  });

  test("a private route is whole for its author and missing for others", async () => {
    const { server, author, visitor } = await startWithRoute();
    const lines = [[HOME, moveBy(HOME, 0, 2000)]];

    const { id } = await createPrivateRoute(server.db, {
      userId: author.id,
      name: "Drawn",
      lines,
      nowMs: START_MS,
    });

    expect(await author.api.routes.get({ id })).toMatchObject({
      distanceM: expect.closeTo(2000, -1),
    });
    await expect(visitor.api.routes.get({ id })).rejects.toMatchObject({ status: 404 });
  });
});

describe("finding", () => {
  test("the nearest route comes first, and another town's not at all", async () => {
    const { server, visitor } = await startWithRoute();
    await publish(
      visitor,
      trackFrom(moveBy(HOME, 0, 4000))
        .east(3000)
        .build(),
      "Uptown",
    );
    await publish(
      await server.signIn(),
      trackFrom(moveBy(HOME, 0, 80_000))
        .east(3000)
        .build(),
      "Far away",
    );

    const { items } = await visitor.api.routes.listNearby(moveBy(HOME, 0, 3000));

    expect(items.map(({ name }) => name)).toEqual(["Uptown", "Riverside"]);
  });

  test("a route is found from across the antimeridian", async () => {
    const { visitor } = await startWithRoute(
      trackFrom({ lat: -16.8, lon: -179.99 }).east(3000).build(),
    );

    expect((await visitor.api.routes.listNearby({ lat: -16.8, lon: 179.99 })).items).toHaveLength(
      1,
    );
  });
});

describe("rating", () => {
  test("each athlete counts once, with their latest stars", async () => {
    const { server, visitor, id } = await startWithRoute();
    await (await server.signIn()).api.routes.rate({ id, stars: 4 });
    await visitor.api.routes.rate({ id, stars: 1 });

    const route = await visitor.api.routes.rate({ id, stars: 5 });

    expect(route).toMatchObject({ ratingAvg: 4.5, ratingCount: 2, myStars: 5 });
  });

  test.each([0, 6, 2.5])("%s stars are refused", async (stars) => {
    const { visitor, id } = await startWithRoute();

    await expect(visitor.api.routes.rate({ id, stars })).rejects.toMatchObject({ status: 400 });
  });

  test("nobody rates their own route", async () => {
    const { author, id } = await startWithRoute();

    await expect(author.api.routes.rate({ id, stars: 5 })).rejects.toMatchObject({ status: 403 });
  });
});
