import { startStore } from "@stomp/dev/testing/money";
import { expect, test } from "vitest";

const fail = () => Promise.reject(new Error("The provider is down."));

async function delayedOrder() {
  const shop = await startStore({ stock: 1 });
  const buyer = await shop.addBuyer({ creditsCents: 1000 });
  const order = await buyer.buy("delay");
  const sendWebhook = () =>
    shop.sendWebhook("payments", { chargeId: shop.listCharges()[0]?.paymentId });
  return { shop, buyer, order, sendWebhook, readOrder: () => buyer.store.getOrder(order) };
}

test("a rejected payment leaves the order pending", async () => {
  const buyer = await (await startStore()).addBuyer();

  const order = await buyer.buy("reject");

  expect(await buyer.store.getOrder(order)).toMatchObject({
    state: "pending",
    payment: { state: "failed" },
  });
});

test("a rejected payment can be tried again", async () => {
  const buyer = await (await startStore()).addBuyer();
  const order = await buyer.buy("reject");

  await buyer.pay(order, "approve");

  expect((await buyer.store.getOrder(order)).state).toBe("paid");
});

test("no second charge starts while the first is under way", async () => {
  const { shop, buyer, order } = await delayedOrder();

  await buyer.store.payOrder(order);

  expect(shop.listCharges()).toHaveLength(1);
});

test("a webhook alone pays nothing", async () => {
  const { sendWebhook, readOrder } = await delayedOrder();

  await sendWebhook();

  expect((await readOrder()).state).toBe("pending");
});

test("repeated webhooks pay an order once", async () => {
  const { shop, sendWebhook, readOrder } = await delayedOrder();
  shop.payments.decide("approve");

  await Promise.all([sendWebhook(), sendWebhook(), sendWebhook()]);

  expect(await readOrder()).toMatchObject({ state: "paid", payment: { state: "paid" } });
  expect((await shop.keeper.api.notifications.list({})).items).toMatchObject([
    { kind: "orderToShip", count: 1 },
  ]);
});

test("a webhook that arrives after the refund revives nothing", async () => {
  const { shop, buyer, order, sendWebhook, readOrder } = await delayedOrder();
  await buyer.pay(order, "approve");
  await buyer.store.cancelOrder(order);
  await shop.passMinutes(5);

  await sendWebhook();

  expect(await readOrder()).toMatchObject({ state: "cancelled", payment: { state: "refunded" } });
});

test("the sweep finds a payment whose webhook never came", async () => {
  const { shop, readOrder } = await delayedOrder();
  shop.payments.decide("approve");

  await shop.passMinutes(5);

  expect((await readOrder()).state).toBe("paid");
});

test("a late payment is honoured while its stock and credits are there", async () => {
  const { shop, buyer, sendWebhook, readOrder } = await delayedOrder();
  await shop.passMinutes(31);

  shop.payments.decide("approve");
  await sendWebhook();

  expect((await readOrder()).state).toBe("paid");
  expect([await shop.readStock(), await buyer.readBalance()]).toEqual([0, 0]);
});

test("a late payment is refunded once the last unit is sold", async () => {
  const { shop, sendWebhook, readOrder } = await delayedOrder();
  await shop.passMinutes(31);
  await (await shop.addBuyer()).buy();

  shop.payments.decide("approve");
  await sendWebhook();

  expect(await readOrder()).toMatchObject({ state: "cancelled", payment: { state: "refunded" } });
});

test("money that arrives for a cancelled order is refunded", async () => {
  const { shop, buyer, order, sendWebhook } = await delayedOrder();
  await buyer.store.cancelOrder(order);

  shop.payments.decide("approve");
  await sendWebhook();

  expect(shop.listCharges()).toMatchObject([{ isRefunded: true }]);
});

test("a refund that the provider missed is sent again", async () => {
  const shop = await startStore();
  await shop.operator.refund(await (await shop.addBuyer()).buy());
  const { refund } = shop.payments;
  shop.payments.refund = fail;
  await shop.passMinutes(5);

  shop.payments.refund = refund;
  await shop.passMinutes(5);

  expect(shop.listCharges()).toMatchObject([{ isRefunded: true }]);
});

test("a charge that could not be made can be tried again", async () => {
  const shop = await startStore();
  const buyer = await shop.addBuyer();
  const order = await buyer.checkOut();
  const { createCharge } = shop.payments;
  shop.payments.createCharge = fail;
  await expect(buyer.pay(order, "approve")).rejects.toMatchObject({ status: 500 });

  shop.payments.createCharge = createCharge;

  expect((await buyer.pay(order, "approve")).state).toBe("paid");
});
