import { randomUUID } from "node:crypto";
import { recordKinds } from "@stomp/contract/records";
import { createBelongings } from "@stomp/dev/testing/belongings";
import { listEndpoints, requestTo, type Endpoint } from "@stomp/dev/testing/endpoints";
import { EXAMPLES, idsFitting } from "@stomp/dev/testing/fittingValues";
import { BAD_INPUT_SEEDS, pickerOf, valueMaker } from "@stomp/dev/testing/generatedValues";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { watchWrites } from "@stomp/dev/testing/writeLog";
import { seededRandom } from "@stomp/rules/seededRandom";
import { DAY_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";
import * as z from "zod";

/** For each round over all endpoints, how often a value ignores its schema. */
const AWKWARD_SHARES = [0, 0.1, 0, 0.3];
const REAL_ID_SHARE = 0.85;
const REPLY_TIMEOUT_MS = 30_000;
/** The test means little unless most endpoints also carry a request out. */
const MIN_REACHED_SHARE = 2 / 3;
/** These go last, since they take away what the others need. */
const UNDOING = /^DELETE |\/(block|cancel|close|decision|consents)$/;
const SIGNING_OUT = /^DELETE \/me(\/devices\/\{id\})?$/;
/** A refusal may count the attempt. */
const COUNTER_TABLES = ["rateLimitHit", "emailCode", "session"];

const endpoints = await listEndpoints();

/** The contract leaves a record's body open, so each kind gets a push with its own schema. */
const recordPushes = Object.entries(recordKinds)
  .filter(([, { writer }]) => writer === "phone")
  .map(([kind, { schema }]) => {
    const push = structuredClone(endpoints.find(({ name }) => name === "POST /records"));
    const { records } = push.body.properties;
    records.minItems = 1;
    records.items.required.push("body");
    records.items.properties.kind = { const: kind };
    records.items.properties.body = z.toJSONSchema(schema, { io: "input" });
    return push;
  });

function planRequests(): { endpoint: Endpoint; awkwardShare: number }[] {
  const phases = [
    [...recordPushes, ...endpoints.filter(({ name }) => !UNDOING.test(name))],
    endpoints.filter(({ name }) => UNDOING.test(name) && !SIGNING_OUT.test(name)).reverse(),
    endpoints.filter(({ name }) => SIGNING_OUT.test(name)),
  ];
  return phases.flatMap((phase) =>
    AWKWARD_SHARES.flatMap((awkwardShare) => phase.map((endpoint) => ({ endpoint, awkwardShare }))),
  );
}

test.each(BAD_INPUT_SEEDS)(
  "generated requests fail neither the server nor its jobs, and a refused one changes nothing (seed %i)",
  async (seed) => {
    const server = await startTestServer();
    const { owner, friend, ids } = await createBelongings(server);
    // The clock stands still, so after this no job writes by itself.
    await server.runDueJobs();
    const takeWrites = await watchWrites(server.db);
    const random = seededRandom(seed);
    const pick = pickerOf(random);
    const idFor = (place: string) =>
      (random() < REAL_ID_SHARE && pick(idsFitting(place, ids))) || randomUUID();
    const sources = { random, idFor, examples: EXAMPLES, nowMs: server.clock.nowMs() };

    const [reached, halfWritten] = [new Set(), new Set()];
    for (const { endpoint, awkwardShare } of planRequests()) {
      const [path, init] = requestTo(endpoint, valueMaker({ ...sources, awkwardShare }));
      const signal = AbortSignal.timeout(REPLY_TIMEOUT_MS);
      const response = await pick([owner, owner, friend]).fetch(path, { ...init, signal });
      await response.arrayBuffer();
      if (response.status >= 500) console.error(`${init.method} ${path} ${init.body ?? ""}`);
      const written = (await takeWrites()).filter((table) => !COUNTER_TABLES.includes(table));
      if (response.status < 400) reached.add(endpoint.name);
      else if (written.length > 0) halfWritten.add(`${endpoint.name} changed ${written}`);
    }
    server.clock.advance(40 * DAY_MS);
    await server.runDueJobs();

    expect(server.loggedErrors()).toEqual([]);
    expect([...halfWritten]).toEqual([]);
    expect(reached.size / endpoints.length).toBeGreaterThan(MIN_REACHED_SHARE);
  },
);
