import { signedInPhone } from "@stomp/dev/testing/phone";
import { redeem } from "./knownSubscription";

/** A store with one purchase. `reopen` gives the server's state when the store is told to finish. */
async function phoneWithPurchase() {
  const { device, session } = await signedInPhone();
  const token = `${session.userId}_${Math.floor(device.clock.nowMs())}`;
  const receipt = { token, finish: async () => {} };

  async function reopen() {
    device.foreground.set(false);
    device.billing.getState = async () => ({ monthlyPrice: null, receipts: [receipt] });
    await new Promise((resolve) => {
      device.billing.finishAll = async () => resolve(null);
      device.foreground.set(true);
    });
    return (await session.api.subscription.get()).state;
  }

  // The check that signing in began must not be taken for the one that reopening begins.
  await session.queryClient.refetchQueries();
  return { reopen, subscribe: () => redeem(session, receipt) };
}

test("a subscriber's renewals are finished when the app is opened", async () => {
  const { reopen, subscribe } = await phoneWithPurchase();
  await subscribe();

  expect(await reopen()).toBe("active");
});

test("a purchase reaches the server before it is finished", async () => {
  const { reopen } = await phoneWithPurchase();

  expect(await reopen()).toBe("active");
});
