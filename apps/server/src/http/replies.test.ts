import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test } from "vitest";

async function headersOf(path, request) {
  const { url } = await startTestServer();
  const reply = await fetch(url + path, request);
  await reply.arrayBuffer();
  return Object.fromEntries(reply.headers);
}

const acceptingGzip = { headers: { "accept-encoding": "gzip" } };

test("a long reply is compressed", async () => {
  expect(await headersOf("/openapi.json", acceptingGzip)).toHaveProperty(
    "content-encoding",
    "gzip",
  );
});

test("a short reply is not compressed", async () => {
  expect(await headersOf("/health", acceptingGzip)).not.toHaveProperty("content-encoding");
});

test("an idle connection is kept for longer than a proxy's minute", async () => {
  expect(await headersOf("/health")).toHaveProperty("keep-alive", "timeout=75");
});

test("a page of another origin may send a bearer token", async () => {
  const headers = await headersOf("/me", {
    method: "OPTIONS",
    headers: { origin: "https://club.example", "access-control-request-headers": "authorization" },
  });

  expect(headers).toMatchObject({
    "access-control-allow-origin": "*",
    "access-control-allow-headers": "authorization",
  });
});

test("a page of another origin may read a refusal", async () => {
  expect(await headersOf("/me")).toHaveProperty("access-control-allow-origin", "*");
});
