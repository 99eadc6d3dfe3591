import { startStore } from "@stomp/dev/testing/money";
import { expect, test } from "vitest";

const TRACKING = { carrier: "Post", trackingCode: "RR1" };

async function paidOrder() {
  const shop = await startStore({ stock: 1 });
  const buyer = await shop.addBuyer({ creditsCents: 1000 });
  return { shop, buyer, order: await buyer.buy() };
}

async function shippedOrder() {
  const sale = await paidOrder();
  await sale.shop.operator.ship({ ...sale.order, ...TRACKING });
  return sale;
}

test("an order of 5,000 paid with 1,000 credits refunds 4,000 in money and 1,000 in credits", async () => {
  const { shop, buyer, order } = await paidOrder();

  await buyer.store.cancelOrder(order);
  await shop.passMinutes(5);

  expect(shop.listCharges()).toMatchObject([{ amountCents: 4000, isRefunded: true }]);
  expect(await buyer.readBalance()).toBe(1000);
});

test("cancelling from both sides at once gives back once", async () => {
  const { shop, buyer, order } = await paidOrder();

  await Promise.allSettled([buyer.store.cancelOrder(order), shop.operator.refund(order)]);

  expect([await shop.readStock(), await buyer.readBalance()]).toEqual([1, 1000]);
});

test("the buyer sees the tracking and the delivery", async () => {
  const { shop, buyer, order } = await shippedOrder();

  await shop.operator.deliver(order);

  expect(await buyer.store.getOrder(order)).toMatchObject({
    state: "delivered",
    delivery: TRACKING,
  });
});

test("the buyer is told of shipping", async () => {
  const { buyer, order } = await shippedOrder();

  const { items } = await buyer.api.notifications.list({});

  expect(items.map(({ params }) => params)).toContainEqual({ ...order, state: "shipped" });
});

test("the operator gets one notice that counts the paid orders", async () => {
  const shop = await startStore();
  await (await shop.addBuyer()).buy();
  await (await shop.addBuyer({ creditsCents: 5000 })).checkOut();

  const { items } = await shop.keeper.api.notifications.list({});

  expect(items).toMatchObject([{ kind: "orderToShip", count: 2 }]);
});

test("the operator hears nothing of an unpaid order", async () => {
  const shop = await startStore();
  await (await shop.addBuyer()).buy("reject");

  expect((await shop.keeper.api.notifications.list({})).items).toEqual([]);
});

test("the buyer cannot cancel after shipping", async () => {
  const { buyer, order } = await shippedOrder();

  await expect(buyer.store.cancelOrder(order)).rejects.toMatchObject({ code: "ORDER_MOVED_ON" });
});

test("a refund after shipping returns the money but no stock", async () => {
  const { shop, order } = await shippedOrder();

  await shop.operator.refund(order);
  await shop.passMinutes(5);

  expect(shop.listCharges()).toMatchObject([{ isRefunded: true }]);
  expect(await shop.readStock()).toBe(0);
});

test("an unpaid order cannot be shipped", async () => {
  const shop = await startStore();
  const order = await (await shop.addBuyer()).buy("reject");

  await expect(shop.operator.ship({ ...order, ...TRACKING })).rejects.toMatchObject({
    code: "ORDER_MOVED_ON",
  });
});

test("only the operator sees the queue", async () => {
  const { shop, buyer, order } = await paidOrder();

  expect((await shop.operator.listOrders({ state: "paid" })).items).toMatchObject([order]);
  await expect(buyer.store.operator.listOrders({ state: "paid" })).rejects.toMatchObject({
    status: 403,
  });
});

test("a deleted account's order keeps its amounts without the address", async () => {
  const { shop, buyer, order } = await shippedOrder();

  await buyer.api.account.delete();

  expect(await shop.operator.getOrder(order)).toMatchObject({ moneyCents: 4000, delivery: null });
});

test("deleting an account refunds what has not shipped", async () => {
  const { shop, buyer } = await paidOrder();

  await buyer.api.account.delete();
  await shop.passMinutes(5);

  expect(shop.listCharges()).toMatchObject([{ isRefunded: true }]);
});
