import { startTestServer } from "@stomp/dev/testing/testServer";
import { MINUTE_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";

async function signIn() {
  const server = await startTestServer();
  const { tokens } = await server.signIn();
  const statusWith = async (token) =>
    (await fetch(`${server.url}/me`, { headers: { authorization: `Bearer ${token}` } })).status;
  return { server, tokens, statusWith };
}

test("an access token expires after fifteen minutes", async () => {
  const { server, tokens, statusWith } = await signIn();
  server.clock.advance(15 * MINUTE_MS);

  expect(await statusWith(tokens.accessToken)).toBe(401);
});

test("the refresh token gets a new access token", async () => {
  const { server, tokens, statusWith } = await signIn();
  server.clock.advance(15 * MINUTE_MS);

  const { accessToken } = await server.api.auth.refresh(tokens);

  expect(await statusWith(accessToken)).toBe(200);
});

test("signing out revokes both tokens at once", async () => {
  const { server, tokens, statusWith } = await signIn();

  await server.api.auth.signOut(tokens);

  expect(await statusWith(tokens.accessToken)).toBe(401);
  await expect(server.api.auth.refresh(tokens)).rejects.toMatchObject({ status: 401 });
});
