import { randomUUID } from "node:crypto";
import { ROLES } from "@stomp/contract/account/schemas";
import { listEndpoints, requestTo } from "@stomp/dev/testing/endpoints";
import { valueMaker } from "@stomp/dev/testing/generatedValues";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { seededRandom } from "@stomp/rules/seededRandom";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { expect, test } from "vitest";
import { grantRole } from "../features/account/roles";

const ROUNDS = Number(process.env.BAD_INPUT_ROUNDS ?? 8);
const ROUND_TIMEOUT_MS = 60_000;
const REPLY_TIMEOUT_MS = 30_000;
const UUIDS = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
/** These end the sign-in that the other requests need. */
const SIGNING_OUT = /^DELETE \/me(\/sessions.*|\/devices.*)?$/;
/** A refusal may count the attempt. */
const COUNTER_TABLES = ["rateLimitHit", "emailCode", "session", "job"];

async function signInWithEverything(server) {
  const athlete = await server.signIn({
    consents: { publicProfile: true, social: true, rankingVisible: true, healthSync: true },
  });
  for (const role of ROLES) await grantRole(server.db, athlete.id, role);
  return { ...athlete, activity: await athlete.upload(trackFrom().east(3000).build()) };
}

async function contentsOf(db, tables) {
  const rows = await Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute()));
  return rows.map((ofTable) => JSON.stringify(ofTable));
}

test(
  "generated requests never fail the server, and a refused one changes nothing",
  { timeout: ROUNDS * ROUND_TIMEOUT_MS },
  async () => {
    const server = await startTestServer();
    const athletes = [await signInWithEverything(server), await signInWithEverything(server)];
    const ids = [randomUUID(), ...athletes.flatMap(({ id, activity }) => [id, activity.id])];
    const valueFor = valueMaker({
      random: seededRandom(ROUNDS),
      nowMs: server.clock.nowMs(),
      ids,
      awkwardShare: 0.06,
    });
    const endpoints = (await listEndpoints()).filter(({ name }) => !SIGNING_OUT.test(name));
    const tables = (await server.db.introspection.getTables())
      .map(({ name }) => name)
      .filter((name) => !COUNTER_TABLES.includes(name));

    const faults = new Set<string>();
    let before = await contentsOf(server.db, tables);
    for (let round = 0; round < ROUNDS; round++) {
      for (const endpoint of endpoints) {
        const [path, init] = requestTo(endpoint, valueFor);
        const response = await athletes[round % 2].fetch(path, {
          ...init,
          signal: AbortSignal.timeout(REPLY_TIMEOUT_MS),
        });
        ids.push(...((await response.text()).match(UUIDS) ?? []).filter((id) => !ids.includes(id)));
        if (response.status >= 500) faults.add(`${endpoint.name} answered ${response.status}`);
        if (response.status === 400) continue;

        const after = await contentsOf(server.db, tables);
        const changed = tables.filter((_, index) => after[index] !== before[index]);
        if (response.status > 400 && changed.length > 0)
          faults.add(`${endpoint.name} refused, yet changed ${changed}`);
        before = after;
      }
    }

    expect([...faults]).toEqual([]);
  },
);
