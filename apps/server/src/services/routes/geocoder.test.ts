import { once } from "node:events";
import { serve } from "@hono/node-server";
import { expect, onTestFinished, test } from "vitest";
import { createPhotonGeocoder } from "./geocoder";

const HOUSE = {
  type: "Feature",
  geometry: { type: "Point", coordinates: [-9.14, 38.72] },
  properties: { street: "Rua Nova", housenumber: "7", city: "Lisboa", countrycode: "PT" },
};

async function startPhoton(reply = Response.json({ features: [HOUSE] })) {
  const requests: URL[] = [];
  const fetch = (request: Request) => {
    requests.push(new URL(request.url));
    return reply;
  };
  const server = serve({ fetch, hostname: "127.0.0.1", port: 0 });
  await once(server, "listening");
  onTestFinished(() => void server.close());
  return { requests, geocoder: createPhotonGeocoder(`http://127.0.0.1:${server.address().port}/`) };
}

test("a house without a name is called by its street and number", async () => {
  const { geocoder } = await startPhoton();

  expect(await geocoder.search("rua nova 7")).toMatchObject([
    { name: "Rua Nova 7", position: { lat: 38.72, lon: -9.14 }, countryCode: "PT", postcode: null },
  ]);
});

test("typed text reaches Photon as one parameter", async () => {
  const { geocoder, requests } = await startPhoton();

  await geocoder.search("café & limit=1", { lat: 38.7, lon: -9.1 });

  expect(requests[0].pathname).toBe("/api");
  expect(Object.fromEntries(requests[0].searchParams)).toMatchObject({
    q: "café & limit=1",
    lat: "38.7",
  });
});

test("a throttled search fails rather than finding nothing", async () => {
  const { geocoder } = await startPhoton(new Response("", { status: 429 }));

  await expect(geocoder.search("lisboa")).rejects.toThrow("429");
});
