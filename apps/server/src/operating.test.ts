import { once } from "node:events";
import { request } from "node:http";
import { newInstallation } from "@stomp/dev/testing/serverProcess";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test, vi } from "vitest";

const METRICS_TOKEN = "a-token-of-at-least-32-characters";

test("a request that is under way at shutdown still gets its answer", async () => {
  const server = await (await newInstallation()).start();
  const headers = { "content-type": "application/json", expect: "100-continue" };
  const slow = request(`${server.url}/auth/email/start`, { method: "POST", headers });
  await once(slow, "continue");

  const exitCode = server.stop("SIGTERM");
  await vi.waitUntil(
    () =>
      fetch(`${server.url}/health`).then(
        () => false,
        () => true,
      ),
    30_000,
  );
  const [reply] = await once(slow.end(JSON.stringify({ email: "runner@example.com" })), "response");

  expect(reply.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

test("a reply's request id finds its line in the log", async () => {
  const server = await startTestServer();

  const { headers } = await fetch(`${server.url}/health`);

  expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
    requestId: headers.get("x-request-id"),
  });
});

test("the metrics count requests", async () => {
  const { url } = await (await newInstallation({ METRICS_TOKEN })).start();
  await fetch(`${url}/health`);

  const metrics = await fetch(`${url}/metrics`, {
    headers: { authorization: `Bearer ${METRICS_TOKEN}` },
  });

  expect(await metrics.text()).toMatch(
    /stomp_request_duration_seconds_count\{.*resource="health".*\} 1/,
  );
});

test("the metrics look missing without their token", async () => {
  const { url } = await (await newInstallation({ METRICS_TOKEN })).start();

  expect((await fetch(`${url}/metrics`)).status).toBe(404);
});

/** The client at 192.0.2.1 has used up its sign-in codes. */
async function startBehindProxy() {
  const { url } = await (await newInstallation({ PROXY_COUNT: "1" })).start();
  let askCount = 0;
  async function askForCode(forwardedFor: string) {
    const headers = { "content-type": "application/json", "x-forwarded-for": forwardedFor };
    const body = JSON.stringify({ email: `runner${askCount++}@example.com` });
    return (await fetch(`${url}/auth/email/start`, { method: "POST", headers, body })).status;
  }
  await Promise.all(Array.from({ length: 100 }, () => askForCode("192.0.2.1")));
  return { askForCode };
}

test("behind a proxy, one client's limit spares the others", async () => {
  const { askForCode } = await startBehindProxy();

  expect(await askForCode("192.0.2.2")).toBe(200);
});

test("behind a proxy, a client cannot dodge its limit with a header", async () => {
  const { askForCode } = await startBehindProxy();

  expect(await askForCode("192.0.2.7, 192.0.2.1")).toBe(429);
});
