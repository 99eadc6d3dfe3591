import { openApp, type Phone } from "@stomp/dev/testing/phone";
import { answer, openFromMenu, press, see } from "@stomp/dev/testing/screen";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@stomp/rules/time";
import { act, screen, waitFor } from "@testing-library/react-native";

const LOCKED_OFFLINE = "Connect to confirm your access";
const REPORT_PERIOD = "Week";

/** Leaves the app, lets the phone's clock move, and comes back. */
async function comeBackAfter({ tools, device, session }: Phone, durationMs: number) {
  device.foreground.set(false);
  tools.clock.advance(durationMs);
  await act(async () => device.foreground.set(true));
  await waitFor(() => expect(session.queryClient.isFetching()).toBe(0));
}

async function openReportsOffline() {
  const phone = await openApp();
  await openFromMenu("Reports");
  await see(REPORT_PERIOD);
  await comeBackAfter(phone, 0);
  await phone.setOnline(false);
  return phone;
}

test("the Menu shows the trial's days left", async () => {
  await openApp();

  await press("Menu");

  expect(await see("14 days of trial left")).toBeOnTheScreen();
});

test("Home warns in the trial's last days, and leads to the offer", async () => {
  const phone = await openApp();
  await phone.tools.moveClockTo(phone.tools.clock.nowMs() + 12 * DAY_MS);
  await comeBackAfter(phone, 0);

  await press("2 days of trial left");

  expect(await see("Subscribe for €4.99 a month")).toBeOnTheScreen();
});

test("after the trial a premium screen opens again on subscribing", async () => {
  const { tools } = await openApp();
  await tools.moveClockTo(tools.clock.nowMs() + 15 * DAY_MS);
  await openFromMenu("Reports");

  await press("Subscribe for €4.99 a month");
  await answer("Buy");

  expect(await see(REPORT_PERIOD)).toBeOnTheScreen();
});

test("a purchase that never reached the server is restored", async () => {
  const { device, session } = await openApp();
  await openFromMenu("Subscription");
  await see("Restore purchase");
  await Promise.all([device.billing.purchase(session.userId), answer("Buy")]);

  await press("Restore purchase");

  expect(await see("Subscribed")).toBeOnTheScreen();
});

test("offline a premium screen is open at 71:59 and locked at 72:00", async () => {
  const phone = await openReportsOffline();

  await comeBackAfter(phone, 72 * HOUR_MS - MINUTE_MS);
  expect(screen.queryByText(LOCKED_OFFLINE)).toBeNull();

  await comeBackAfter(phone, MINUTE_MS);
  expect(await see(LOCKED_OFFLINE)).toBeOnTheScreen();
});

test("winding the clock back and restarting gains nothing", async () => {
  const phone = await openReportsOffline();
  await comeBackAfter(phone, 70 * HOUR_MS);

  phone.tools.clock.advance(-60 * HOUR_MS);
  await phone.restart();
  await phone.show();
  await openFromMenu("Reports");

  expect(await see(LOCKED_OFFLINE)).toBeOnTheScreen();
});
