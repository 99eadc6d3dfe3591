import { randomUUID } from "node:crypto";
import { ROLES } from "@stomp/contract/account/schemas";
import { listEndpoints, requestTo, type Endpoint } from "@stomp/dev/testing/endpoints";
import { valueMaker } from "@stomp/dev/testing/generatedValues";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { seededRandom } from "@stomp/rules/seededRandom";
import { START_MS } from "@stomp/rules/testing/tracks";
import { expect, test } from "vitest";

/** Opening a route to the public takes a line here. */
const PUBLIC_ROUTES = [
  /^\w+ \/auth\//,
  /^GET \/\.well-known\//,
  /^GET \/(payment-return|integrations\/callback)$/,
  /^POST \/(webhooks|integrations\/garmin\/push)\//,
];

const PATHS_BY_ROLE = { organiser: "/organiser/", store: "/operator/", pro: "/pro/" };
const MAX_TRIES = 200;

const endpoints = await listEndpoints();
const valueFor = valueMaker({
  random: seededRandom(1),
  nowMs: START_MS,
  ids: [randomUUID()],
  awkwardShare: 0,
});

/** A malformed request is refused before its access check, so this tries until one is well formed. */
async function statusOf(
  endpoint: Endpoint,
  send: (path: string, init: RequestInit) => Promise<Response>,
) {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const response = await send(...requestTo(endpoint, valueFor));
    await response.arrayBuffer();
    if (response.status !== 400) return response.status;
  }
  return 400;
}

test("every route that is not listed as public asks a stranger to sign in", async () => {
  const server = await startTestServer();

  const open = [];
  for (const endpoint of endpoints.filter(
    ({ name }) => !PUBLIC_ROUTES.some((route) => route.test(name)),
  )) {
    if ((await statusOf(endpoint, (path, init) => fetch(server.url + path, init))) !== 401)
      open.push(endpoint.name);
  }

  expect(open).toEqual([]);
});

test.each(ROLES)(
  "every route of the %s role refuses someone who has all the other roles",
  async (role) => {
    const server = await startTestServer();
    const [first, second] = ROLES.filter((other) => other !== role);
    const { email } = await server.signIn({ role: first });
    const outsider = await server.signIn({ email, role: second });

    const statuses = new Map();
    for (const endpoint of endpoints.filter(({ path }) => path.startsWith(PATHS_BY_ROLE[role]))) {
      statuses.set(endpoint.name, await statusOf(endpoint, outsider.fetch));
    }

    expect(statuses.size).toBeGreaterThan(0);
    expect([...statuses].filter(([, status]) => status !== 403)).toEqual([]);
  },
);
