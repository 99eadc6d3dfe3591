import { startTestServer } from "@stomp/dev/testing/testServer";
import { MINUTE_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";

const email = "runner@example.com";

async function askForCode() {
  const server = await startTestServer();
  await server.api.auth.startEmail({ email });
  const verify = (code) => server.api.auth.verifyEmail({ email, code });
  return { server, verify, code: server.codeSentTo(email) };
}

test("a new account works at once with every consent off", async () => {
  const athlete = await (await startTestServer()).signIn();

  expect(await athlete.api.account.get()).toMatchObject({
    xp: 0,
    level: 0,
    tier: 0,
    consents: { publicProfile: false, social: false, rankingVisible: false, healthSync: false },
  });
});

test("a code works once", async () => {
  const { verify, code } = await askForCode();
  await verify(code);

  await expect(verify(code)).rejects.toMatchObject({ code: "CODE_EXPIRED" });
});

test("a new code cancels the last", async () => {
  const { server, verify, code } = await askForCode();
  await server.api.auth.startEmail({ email });

  await expect(verify(code)).rejects.toMatchObject({ code: "WRONG_CODE" });
});

test("a code expires after ten minutes", async () => {
  const { server, verify, code } = await askForCode();
  server.clock.advance(10 * MINUTE_MS);

  await expect(verify(code)).rejects.toMatchObject({ code: "CODE_EXPIRED" });
});

test.each([
  [4, "fulfilled"],
  [5, "rejected"],
])("after %i wrong guesses the right code is %s", async (guessCount, status) => {
  const { verify, code } = await askForCode();
  await Promise.allSettled(Array.from({ length: guessCount }, () => verify("xxxxxx")));

  expect(await Promise.allSettled([verify(code)])).toMatchObject([{ status }]);
});

test("neither code nor address is stored readably", async () => {
  const { server, code } = await askForCode();

  const row = await server.db
    .selectFrom("emailCode")
    .select(["emailHash", "codeHash"])
    .executeTakeFirstOrThrow();

  expect(JSON.stringify(row)).not.toMatch(new RegExp(`${code}|${email}`));
});

test("addresses match whatever their letter case or surrounding spaces", async () => {
  const server = await startTestServer();
  const { id } = await server.signIn({ email });
  await server.api.auth.startEmail({ email: " Runner@Example.com " });

  const { userId } = await server.api.auth.verifyEmail({
    email: "RUNNER@example.com",
    code: server.codeSentTo(email),
  });

  expect(userId).toBe(id);
});

test("an address gets five codes an hour", async () => {
  const { api } = await startTestServer();
  for (let count = 0; count < 5; count++) await api.auth.startEmail({ email });

  await expect(api.auth.startEmail({ email })).rejects.toMatchObject({ status: 429 });
});

test.each([
  ["en", "Your Stomp sign-in code"],
  ["pt", "Seu código de acesso ao Stomp"],
  ["es", "Tu código de acceso a Stomp"],
])("the email is written in the app's language (%s)", async (language, subject) => {
  const { api, mails } = await startTestServer();

  await api.auth.startEmail({ email: "runner@example.com", language });

  expect(mails).toMatchObject([{ subject }]);
});
