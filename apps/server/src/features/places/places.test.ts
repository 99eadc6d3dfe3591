import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test } from "vitest";

test("a search gives places with their address parts", async () => {
  const athlete = await (await startTestServer()).signIn();

  const { places } = await athlete.api.routes.searchPlaces({ query: "mill street" });

  expect(places).toMatchObject([{ street: "Mill Street", houseNumber: "12", countryCode: "PT" }]);
});

test("the geocoder is not told exactly where the athlete is", async () => {
  const told: unknown[] = [];
  async function search(_query, near) {
    told.push(near);
    return [];
  }
  const athlete = await (await startTestServer({ geocoder: { search } })).signIn();

  await athlete.api.routes.searchPlaces({ query: "park", near: { lat: 38.7234, lon: -9.1412 } });

  expect(told).toEqual([{ lat: 38.7, lon: -9.1 }]);
});

test("a server without a geocoder says so", async () => {
  const athlete = await (await startTestServer({ geocoder: null })).signIn();

  expect(await athlete.api.routes.getPlaceSearch()).toEqual({ isAvailable: false });
});
