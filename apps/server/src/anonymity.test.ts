import { randomUUID } from "node:crypto";
import { createBelongings } from "@stomp/dev/testing/belongings";
import { listEndpoints } from "@stomp/dev/testing/endpoints";
import { idsFitting, seededRequest } from "@stomp/dev/testing/fittingValues";
import { uploadPhoto } from "@stomp/dev/testing/photos";
import { setConsents } from "@stomp/dev/testing/social";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test } from "vitest";

/** An athlete gives their name to a professional, the directory, the store and support by a step of their own. */
const NAMED_BY_CHOICE = /^\/(pro|professionals|links|operator\/orders|organiser\/tickets)(\/|$)/;
const REQUESTS_PER_ROUTE = 12;

async function routesThatTell(texts: string[], { friend, ids }) {
  const reads = (await listEndpoints()).filter(
    ({ method, path }) => method === "GET" && !NAMED_BY_CHOICE.test(path),
  );
  const telling = new Set<string>();
  for (const endpoint of reads) {
    const addresses = Array.from({ length: REQUESTS_PER_ROUTE }, (_, seed) => {
      const [address] = seededRequest(endpoint, seed, (place) => {
        const fitting = idsFitting(place, ids);
        return fitting[seed % fitting.length] ?? randomUUID();
      });
      return address.replace(/cursor=[^&]*/, "");
    });
    for (const address of new Set(addresses)) {
      const reply = await (await friend.fetch(address, { redirect: "manual" })).text();
      if (texts.some((text) => reply.includes(text))) telling.add(endpoint.path);
    }
  }
  return [...telling];
}

test("no reply or notification holds the id, handle or avatar of an athlete who has turned anonymous", async () => {
  const belongings = await createBelongings(await startTestServer());
  const { owner } = belongings;
  const profile = { handle: "riverloop", avatarId: await uploadPhoto(owner) };
  await owner.api.account.update(profile);
  const traces = [owner.id, profile.handle, profile.avatarId];
  expect(await routesThatTell(traces, belongings)).toEqual(
    expect.arrayContaining(["/cells", "/chats", "/notifications", "/rankings", "/team"]),
  );

  await setConsents(owner, { social: false, rankingVisible: false });

  expect(await routesThatTell(traces, belongings)).toEqual([]);
});
