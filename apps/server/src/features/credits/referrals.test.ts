import { startMoneyServer } from "@stomp/dev/testing/money";
import { expect, test } from "vitest";

async function invitation() {
  const server = await startMoneyServer();
  const [friend, newcomer] = [await server.signIn(), await server.signIn()];
  const { code } = await friend.api.credits.getReferral();
  const readBalances = () =>
    Promise.all(
      [friend, newcomer].map(async ({ api }) => (await api.credits.getBalance()).balanceCents),
    );
  return { server, friend, newcomer, code, readBalances };
}

test("entering a code pays nothing yet", async () => {
  const { newcomer, code, readBalances } = await invitation();

  await newcomer.api.credits.enterCode({ code });

  expect(await readBalances()).toEqual([0, 0]);
});

test("a referral pays both sides once, at the first subscription payment", async () => {
  const { server, newcomer, code, readBalances } = await invitation();
  await newcomer.api.credits.enterCode({ code });

  await Promise.all([server.subscribe(newcomer), server.subscribe(newcomer)]);

  expect(await readBalances()).toEqual([500, 500]);
});

test("a test purchase earns nothing", async () => {
  const { server, newcomer, code, readBalances } = await invitation();
  await newcomer.api.credits.enterCode({ code });
  server.appStore.change({ isPaid: false });

  await server.subscribe(newcomer);

  expect(await readBalances()).toEqual([0, 0]);
});

test("a deleted account's purchase is restored without earning a reward", async () => {
  const { server, newcomer, code, readBalances } = await invitation();
  const leaver = await server.signIn();
  const receipt = await server.subscribe(leaver);
  await leaver.api.account.delete();
  await newcomer.api.credits.enterCode({ code });

  const { state } = await newcomer.api.subscription.redeem({ store: "appStore", receipt });

  expect([state, await readBalances()]).toEqual(["active", [0, 0]]);
});

test("a code works whatever its letter case and spaces", async () => {
  const { friend, newcomer, code } = await invitation();

  await newcomer.api.credits.enterCode({
    code: ` ${code.slice(0, 4)} ${code.slice(4).toLowerCase()}`,
  });

  expect((await friend.api.credits.getReferral()).signUpCount).toBe(1);
});

test("nobody refers themselves", async () => {
  const { friend, code } = await invitation();

  await expect(friend.api.credits.enterCode({ code })).rejects.toMatchObject({
    code: "OWN_REFERRAL_CODE",
  });
});

test("a subscriber can no longer enter a code", async () => {
  const { server, newcomer, code } = await invitation();
  await server.subscribe(newcomer);

  await expect(newcomer.api.credits.enterCode({ code })).rejects.toMatchObject({
    code: "REFERRAL_CLOSED",
  });
});
