import { openApp } from "@stomp/dev/testing/phone";
import { answer, openFromMenu, press, see, type } from "@stomp/dev/testing/screen";
import { buildAddress, buildProduct } from "@stomp/dev/testing/storeBuilders";

/** The athlete runs the store too, so that one phone sees both sides. */
async function reachCheckout(name: string, addresses = [buildAddress()]) {
  const phone = await openApp({ role: "store" });
  const { store } = phone.session.api;
  const product = { ...buildProduct(5), name };
  await store.operator.saveProduct(product);
  for (const address of addresses) await store.saveAddress(address);
  await openFromMenu("Store");
  for (const step of [name, "Add to cart", "View in cart", "Check out"]) await press(step);
  return { ...phone, product };
}

async function buy(name: string, outcome: string) {
  const phone = await reachCheckout(name);
  await press("Pay €50.00");
  await answer(outcome);
  return phone;
}

test("a searched address is filled in and used", async () => {
  await reachCheckout("Bottle", []);
  await press("Add an address");

  await type("Search for your address", "Mill");
  await press("Mill Street 12");
  await type("Recipient", "riverloop");
  await press("Save");

  expect(await see(/^Mill Street 12/)).toBeOnTheScreen();
  expect(await see("Pay €50.00")).toBeOnTheScreen();
});

test("a rejected payment says so and can be tried again", async () => {
  await buy("Cap", "Reject");
  expect(await see("Payment failed")).toBeOnTheScreen();

  await press("Try again");
  await answer("Approve");

  expect(await see("Paid")).toBeOnTheScreen();
});

test("a delayed payment is waited for", async () => {
  const { tools } = await buy("Socks", "Delay");
  await see("Waiting for your bank");

  await tools.control("/payments", { outcome: "approve" });

  expect(await see("Paid")).toBeOnTheScreen();
});

test("cancelling a paid order announces the refund", async () => {
  await buy("Shorts", "Approve");
  await see("Paid");

  await press("Cancel order");
  await answer("Cancel order");

  expect(await see(/^(A refund of €50.00 is on its way|€50.00 was refunded)/)).toBeOnTheScreen();
});

test("an open order shows that it has shipped", async () => {
  const { store } = (await buy("Vest", "Approve")).session.api;
  await see("Paid");
  const [order] = (await store.listOrders({})).items;

  await store.operator.ship({ id: order!.id, carrier: "Post", trackingCode: "RR2" });

  expect(await see("RR2")).toBeOnTheScreen();
});

test("an item that is no longer sold can be taken out of the cart", async () => {
  const { session, product } = await reachCheckout("Visor");
  await session.api.store.operator.saveProduct({ ...product, isListed: false });
  for (const step of ["Back", "Back", "View in cart"]) await press(step);
  await see("An item in your cart is no longer sold");

  await press("Remove");
  await press("Browse the store");

  expect(await see("Cart, 0 items")).toBeOnTheScreen();
});

test("a checkout that finds an item sold out leads back to the cart", async () => {
  const { session, product } = await reachCheckout("Lamp");
  const variants = product.variants.map((variant) => ({ ...variant, stock: 0 }));
  await session.api.store.operator.saveProduct({ ...product, variants });

  await press("Pay €50.00");
  await press("Review your cart");

  expect(await see("Sold out")).toBeOnTheScreen();
});

test("the cart counts taps that the server has not priced yet", async () => {
  const { setOnline } = await reachCheckout("Belt");
  await press("Back");
  await setOnline(false);
  await press("One more: Belt · M");
  await see("2");

  await press("One more: Belt · M");

  expect(await see("3")).toBeOnTheScreen();
});

test("the operator takes a paid order to delivered", async () => {
  await buy("Jacket", "Approve");
  await see("Paid");
  for (const step of ["Back", "Back", "Order queue", "Jacket · M", "Ship"]) await press(step);

  await type("Carrier", "Post");
  await type("Tracking number", "RR1");
  await press("Mark as shipped");
  await press("Mark as delivered");

  expect(await see("Delivered")).toBeOnTheScreen();
});

test("the operator's new product is on sale with its photo", async () => {
  const { session } = await openApp({ role: "store" });
  await openFromMenu("Products");
  await press("New product");

  await type("Name", "Gloves");
  await type("Price", "19,90");
  await type("Stock", "7");
  await press("Choose photo");
  await see("Remove photo");
  await press("Save");
  await see("7 in stock");

  const { items } = await session.api.store.listProducts({});
  expect(items[0]).toMatchObject({
    name: "Gloves",
    priceCents: 1990,
    photoIds: [expect.any(String)],
  });
});

test("offline the store says to connect", async () => {
  await (await openApp()).setOnline(false);

  await openFromMenu("Store");

  expect(await see("Connect to load")).toBeOnTheScreen();
});
