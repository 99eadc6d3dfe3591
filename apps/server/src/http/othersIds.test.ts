import { randomUUID } from "node:crypto";
import { createBelongings } from "@stomp/dev/testing/belongings";
import { listEndpoints, type Endpoint } from "@stomp/dev/testing/endpoints";
import { idsFitting, kindsFitting, seededRequest, UUIDS } from "@stomp/dev/testing/fittingValues";
import { readEveryRow } from "@stomp/dev/testing/schema";
import { openSocket } from "@stomp/dev/testing/socket";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test } from "vitest";
import { areas } from "../areas/areas";

const ABOUT_A_CHAMPIONSHIP = /^GET \/championships\/\{id\}(\/standings)?$|\/entry$/;

/** The routes that are meant to take each of someone else's things. The rest are open to none. */
const OPEN_ROUTES: Record<string, RegExp> = {
  friend:
    / \/(athletes|chats|following|friends|professionals)\/|^POST \/(links|abuse-reports)$|^PUT \/groups\//,
  publicPost: /^GET \/posts\/|\/cheer$/,
  publicRoute: /^GET \/routes\/|\/rating$/,
  publicEvent: /^GET \/events\/|\/attendance$/,
  openGroup: /^GET \/groups\/\{id\}$|\/membership$/,
  championship: ABOUT_A_CHAMPIONSHIP,
  weightChampionship: ABOUT_A_CHAMPIONSHIP,
  product: / (\/operator)?\/products\//,
  variant: /^POST \/(quotes|orders)$/,
  order: / \/operator\/orders\//,
  abuseReport: / \/organiser\/abuse-reports\//,
  review: / \/organiser\/reviews\//,
  ticket: / \/organiser\/tickets\//,
  // A ticket's messages have ids of their own, which count only within that ticket.
  message: /\/tickets\//,
};

/** These hold a phone's or a passkey's id, which names nothing that the server hands out. */
const PLACES_WITHOUT_A_THING = ["assertion", "registration", "writerId"];

const endpoints = await listEndpoints();
const SEEDS = Array.from({ length: 100 }, (_, seed) => seed);

/** The places in an endpoint's requests that hold an id. */
function idPlacesOf(endpoint: Endpoint): string[] {
  const places = new Set<string>();
  for (const seed of SEEDS) {
    seededRequest(endpoint, seed, (place) => {
      places.add(place);
      return randomUUID();
    });
  }
  return [...places];
}

async function replyTo(stranger, request) {
  // A refusal for too many requests would hide the real answer.
  await stranger.server.db.deleteFrom("rateLimitHit").execute();
  const response = await stranger.owner.fetch(...request);
  return `${response.status} ${(await response.text()).replace(UUIDS, "an id")}`;
}

/**
 * Well-formed requests with a gap for an id at one place, each with its reply to an unknown id.
 * The other ids are the stranger's own or new ones. There is a request for each mix of them, and
 * for each `kind` that says what an id means.
 */
async function* probesOf(stranger, endpoint: Endpoint, gap: string) {
  const shapes = new Set();
  for (const seed of SEEDS) {
    const requestWith = (id: string, newId = () => randomUUID()) =>
      seededRequest(endpoint, seed, (place) => {
        const choices = place === gap ? [id] : [...idsFitting(place, stranger.ids), newId()];
        return choices[seed % choices.length];
      });
    const [address, { body = "" }] = requestWith("the-gap", () => "new");
    const shape = [
      address.replace(/\?.*|\/\d{4}-\d\d-\d\d/g, ""),
      body.match(/"kind":"\w+","id"|^\{"id":"new"/),
    ].join();
    if (shapes.has(shape) || !(address + body).includes("the-gap")) continue;

    const replyToUnknown = await replyTo(stranger, requestWith(randomUUID()));
    if (replyToUnknown.includes("BAD_REQUEST")) continue;
    shapes.add(shape);
    yield { requestWith, replyToUnknown };
  }
  if (shapes.size === 0) throw new Error(`No request to ${endpoint.name} was well formed.`);
}

/** Where someone else's id is answered otherwise than a missing or an unknown one. */
async function* faultsOf(stranger, endpoint: Endpoint, ids: Record<string, string>) {
  for (const place of idPlacesOf(endpoint)) {
    const kinds = kindsFitting(place).filter((kind) => !OPEN_ROUTES[kind]?.test(endpoint.name));
    if (kinds.length === 0) continue;
    for await (const { requestWith, replyToUnknown } of probesOf(stranger, endpoint, place)) {
      for (const kind of kinds) {
        const reply = await replyTo(stranger, requestWith(ids[kind]));
        if (!reply.startsWith("404") && reply !== replyToUnknown)
          yield `${endpoint.name} with a ${kind}: ${reply}`;
      }
    }
  }
}

test("every route treats someone else's id like an unknown one, and leaves their rows alone", async () => {
  const server = await startTestServer();
  const { ids } = await createBelongings(server);
  const stranger = await createBelongings(server);
  await server.runDueJobs();
  const readTheirRows = async () =>
    (await readEveryRow(server.db)).filter((row) =>
      Object.values(ids).some((id) => row.includes(id)),
    );
  const rowsBefore = await readTheirRows();

  const faults = [];
  for (const endpoint of endpoints) {
    for await (const fault of faultsOf(stranger, endpoint, ids)) faults.push(fault);
  }

  const rowsAfter = new Set(await readTheirRows());
  expect(faults).toEqual([]);
  expect(rowsBefore.filter((row) => !rowsAfter.has(row))).toEqual([]);
});

test("every channel refuses someone else's id", async () => {
  const server = await startTestServer();
  const { ids } = await createBelongings(server);
  const stranger = await createBelongings(server);

  const answers = new Map();
  for (const { channel } of areas.flatMap(({ channels = [] }) => channels)) {
    const socket = await openSocket(server, stranger.owner.tokens);
    for (const [kind, id] of Object.entries(ids))
      answers.set(`${channel.name} of ${kind}`, await socket.subscribe(channel, id));
  }

  expect(answers.size).toBeGreaterThan(0);
  expect([...answers].filter(([, answer]) => answer !== "refused")).toEqual([]);
});

test("every place that takes an id has a real one to try", () => {
  const places = [...new Set(endpoints.flatMap(idPlacesOf))];

  expect(places.filter((place) => kindsFitting(place).length === 0).sort()).toEqual(
    PLACES_WITHOUT_A_THING,
  );
});
