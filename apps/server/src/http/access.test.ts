import { ROLES } from "@stomp/contract/account/schemas";
import { listEndpoints, type Endpoint } from "@stomp/dev/testing/endpoints";
import { seededRequest } from "@stomp/dev/testing/fittingValues";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test } from "vitest";

/** Opening a route to the public takes a line here. */
const PUBLIC_ROUTES = [
  /^\w+ \/auth\//,
  /^GET \/\.well-known\//,
  /^GET \/(payment-return|integrations\/callback)$/,
  /^POST \/(webhooks|integrations\/garmin\/push)\//,
];

const PATHS_BY_ROLE = { organiser: "/organiser/", store: "/operator/", pro: "/pro/" };
const ROLE_REFUSAL = /takes the \w+ role/;
const MAX_TRIES = 200;

const endpoints = await listEndpoints();
const isPublic = (name: string) => PUBLIC_ROUTES.some((route) => route.test(name));

/** A malformed request is refused before its access check, so this tries until one is well formed. */
async function replyOf(
  endpoint: Endpoint,
  send: (path: string, init: RequestInit) => Promise<Response>,
) {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const response = await send(...seededRequest(endpoint, tries));
    const text = await response.text();
    if (!text.includes("BAD_REQUEST")) return { status: response.status, text };
  }
  throw new Error(`No request to ${endpoint.name} was well formed.`);
}

test("every route that is not listed as public asks a stranger to sign in", async () => {
  const server = await startTestServer();

  const open = [];
  for (const endpoint of endpoints.filter(({ name }) => !isPublic(name))) {
    if ((await replyOf(endpoint, (path, init) => fetch(server.url + path, init))).status !== 401)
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

    const replies = new Map();
    for (const endpoint of endpoints.filter(({ path }) => path.startsWith(PATHS_BY_ROLE[role]))) {
      replies.set(endpoint.name, await replyOf(endpoint, outsider.fetch));
    }

    expect(replies.size).toBeGreaterThan(0);
    expect(
      [...replies].filter(([, { status, text }]) => status !== 403 || !ROLE_REFUSAL.test(text)),
    ).toEqual([]);
  },
);

test("no route outside the roles' paths asks for a role", async () => {
  const server = await startTestServer();
  const athlete = await server.signIn({ consents: { social: true } });
  const ordinary = endpoints
    .filter(({ path }) => !Object.values(PATHS_BY_ROLE).some((start) => path.startsWith(start)))
    .filter(({ name }) => name !== "DELETE /me" && !isPublic(name));

  const asking = [];
  for (const endpoint of ordinary) {
    const { text } = await replyOf(endpoint, athlete.fetch);
    if (ROLE_REFUSAL.test(text)) asking.push(endpoint.name);
  }

  expect(asking).toEqual([]);
});

test("a reply may not be cached", async () => {
  const athlete = await (await startTestServer()).signIn();

  expect((await athlete.fetch("/me")).headers.get("cache-control")).toBe("no-store");
});
