import { randomUUID } from "node:crypto";
import { startStore } from "@stomp/dev/testing/money";
import { expect, test } from "vitest";

async function outcomesOf(requests: Promise<unknown>[]): Promise<string[]> {
  const results = await Promise.allSettled(requests);
  return results
    .map((result) => (result.status === "fulfilled" ? "ACCEPTED" : result.reason.code))
    .sort();
}

test("of twenty buyers at once for the last unit, exactly one gets it", async () => {
  const shop = await startStore({ stock: 1 });
  const buyers = [];
  for (let count = 0; count < 20; count++) buyers.push(await shop.addBuyer());

  const outcomes = await outcomesOf(buyers.map((buyer) => buyer.checkOut()));

  expect(outcomes).toEqual(["ACCEPTED", ...Array(19).fill("OUT_OF_STOCK")]);
  expect(await shop.readStock()).toBe(0);
});

test("of two checkouts at once with the same credits, exactly one spends them", async () => {
  const buyer = await (await startStore()).addBuyer({ creditsCents: 1000 });

  const outcomes = await outcomesOf([buyer.checkOut(), buyer.checkOut()]);

  expect(outcomes).toEqual(["ACCEPTED", "TOTAL_CHANGED"]);
  expect(await buyer.readBalance()).toBe(0);
});

test("a double tap orders and charges once", async () => {
  const shop = await startStore({ stock: 5 });
  const buyer = await shop.addBuyer();
  const id = randomUUID();
  const tap = () => buyer.checkOut({ id }).then(() => buyer.store.payOrder({ id }));

  await Promise.all([tap(), tap()]);

  expect(await shop.readStock()).toBe(4);
  expect(shop.listCharges()).toMatchObject([{ amountCents: 5000 }]);
});

test("the phone cannot name its own price", async () => {
  const buyer = await (await startStore()).addBuyer();

  await expect(
    buyer.checkOut({ shown: { creditsCents: 0, moneyCents: 100 } }),
  ).rejects.toMatchObject({ code: "TOTAL_CHANGED" });
});

test("an order keeps its price when the product's changes", async () => {
  const shop = await startStore();
  const buyer = await shop.addBuyer();
  const order = await buyer.buy();

  await shop.operator.saveProduct({ ...shop.product, priceCents: 9000 });

  expect((await buyer.store.getOrder(order)).lines).toMatchObject([{ priceCents: 5000 }]);
});

test("a reservation still holds after 29 minutes", async () => {
  const shop = await startStore({ stock: 1 });
  await (await shop.addBuyer()).checkOut();

  await shop.passMinutes(29);

  expect(await shop.readStock()).toBe(0);
});

test("after 30 minutes an unpaid order gives back its stock and credits", async () => {
  const shop = await startStore({ stock: 1 });
  const buyer = await shop.addBuyer({ creditsCents: 1000 });
  await buyer.checkOut();

  await shop.passMinutes(30);

  expect([await shop.readStock(), await buyer.readBalance()]).toEqual([1, 1000]);
});

test("credits that cover an order pay it at once", async () => {
  const buyer = await (await startStore()).addBuyer({ creditsCents: 5000 });

  expect(await buyer.checkOut()).toMatchObject({ state: "paid", payment: null });
});

test("without a payment provider an order that costs money is refused", async () => {
  const buyer = await (await startStore({ services: { paymentProvider: null } })).addBuyer();

  await expect(buyer.checkOut()).rejects.toMatchObject({ code: "PAYMENTS_UNAVAILABLE" });
});

test("a hidden product cannot be ordered", async () => {
  const shop = await startStore();
  await shop.operator.saveProduct({ ...shop.product, isListed: false });

  await expect((await shop.addBuyer()).checkOut()).rejects.toMatchObject({ code: "OUT_OF_STOCK" });
});

test("a fourth unpaid order is refused", async () => {
  const buyer = await (await startStore()).addBuyer();
  await Promise.all([buyer.checkOut(), buyer.checkOut(), buyer.checkOut()]);

  await expect(buyer.checkOut()).rejects.toMatchObject({ code: "TOO_MANY_UNPAID_ORDERS" });
});

test("someone else's order and address look missing", async () => {
  const shop = await startStore();
  const [buyer, other] = [await shop.addBuyer(), await shop.addBuyer()];
  const order = await buyer.buy();

  const outcomes = await outcomesOf([
    other.store.getOrder(order),
    other.store.payOrder(order),
    other.store.cancelOrder(order),
    other.checkOut(order),
    other.checkOut({ addressId: buyer.address.id }),
    other.store.saveAddress(buyer.address),
  ]);

  expect(new Set(outcomes)).toEqual(new Set(["NOT_FOUND"]));
});
