import { openApp, signedInPhone } from "@stomp/dev/testing/phone";
import { answer, openFromMenu, press, see, type } from "@stomp/dev/testing/screen";
import { buildAddress, buildProduct } from "@stomp/dev/testing/storeBuilders";

/** The athlete runs the store too, so that one phone sees both sides. */
async function reachCheckout(name: string, addresses = [buildAddress()]) {
  const phone = await openApp({ role: "store" });
  const { store } = phone.session.api;
  await store.operator.saveProduct({ ...buildProduct(5), name });
  for (const address of addresses) await store.saveAddress(address);
  await openFromMenu("Store");
  for (const step of [name, "Add to cart", "View in cart", "Check out"]) await press(step);
  return phone;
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

test("a friend's code is accepted", async () => {
  const { code } = await (await signedInPhone()).session.api.credits.getReferral();
  await openApp();
  await openFromMenu("Invite friends");
  await press("Enter a code");

  await type("Code", code);
  await press("Use code");

  expect(await see("Code accepted")).toBeOnTheScreen();
});

test("an organiser approves a partner with a reward", async () => {
  const { credits } = (await signedInPhone()).session.api;
  await credits.applyAsPartner({ name: "Park club", pitch: "Sixty runners." });
  await openApp({ role: "organiser" });
  await openFromMenu("Partner applications");
  await press("Park club");

  await type("Credits for each subscriber", "8");
  await press("Approve");
  await see("No applications are waiting");

  expect((await credits.getPartnership()).report?.rewardCents).toBe(800);
});

test("offline the store says to connect", async () => {
  await (await openApp()).setOnline(false);

  await openFromMenu("Store");

  expect(await see("Connect to load")).toBeOnTheScreen();
});
