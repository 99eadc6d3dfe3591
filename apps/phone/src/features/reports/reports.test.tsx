import { openApp, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { openFromMenu, press, see } from "@stomp/dev/testing/screen";
import { periodOf } from "@stomp/rules/reports/periods";
import { valueOf } from "@stomp/rules/reports/totals";
import { addDays, DAY_MS, mondayOf, utcDay, type Day } from "@stomp/rules/time";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { deleteEntry, saveEntry } from "../../data/entries";
import { readReport } from "./readReport";

function drinkOn({ session }: Phone, day: Day, ml: number, id = day) {
  return saveEntry(session, "drink", id, { day, ml, atMs: Date.parse(day) });
}

/** One litre on last week's Monday and one and a half on this week's. */
async function openWaterReport() {
  const phone = await openApp();
  const monday = mondayOf(utcDay(phone.device.clock.nowMs()));
  await drinkOn(phone, addDays(monday, -7), 1000);
  await drinkOn(phone, monday, 1500);
  await openFromMenu("Reports");
  await press("Body and habits");
  return { phone, monday };
}

async function waterOfFirstTwoMonths({ session }: Phone) {
  const { parts } = await readReport(session.db, periodOf("year", "2025-01-01"));
  return parts.slice(0, 2).map(({ totals }) => valueOf("waterMl", [totals]));
}

test("a week is shown against the week before", async () => {
  await openWaterReport();

  expect(await see("+0.5 L")).toBeOnTheScreen();
  expect(await see("Week before: 1.0 L")).toBeOnTheScreen();
});

test("an empty training report leads to recording", async () => {
  await openApp();
  await openFromMenu("Reports");

  await press("Record");

  expect(await see("Start")).toBeOnTheScreen();
});

test("an empty report of body and habits leads to the Health hub", async () => {
  await openApp();
  await openFromMenu("Reports");
  await press("Body and habits");

  await press("Open Health");

  expect(await see("Log weight")).toBeOnTheScreen();
});

test("a screen reader can step through a chart's values", async () => {
  await openWaterReport();
  const chart = await screen.findByRole("adjustable", { name: "Water a day" });

  for (let step = 0; step < 6; step++)
    fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

  expect(chart).toHaveAccessibilityValue({ text: /^Mon.*: 1.5 L$/ });
});

test("a report is shared as a CSV file", async () => {
  const { phone, monday } = await openWaterReport();

  await press("Export as CSV");

  await waitFor(() =>
    expect(phone.device.shareSheet.lastShared.getState()).toMatchObject({
      name: `stomp-week-${monday}.csv`,
      content: expect.stringContaining(`${monday},,,,,,,,1500,,`),
    }),
  );
});

test("a year that was read before follows an entry moved to another month", async () => {
  const phone = await signedInPhone();
  await drinkOn(phone, "2025-01-31", 500, "glass");
  await waterOfFirstTwoMonths(phone);

  await drinkOn(phone, "2025-02-01", 500, "glass");

  expect(await waterOfFirstTwoMonths(phone)).toEqual([null, 500]);
});

test("a year that was read before forgets a deleted entry", async () => {
  const phone = await signedInPhone();
  await drinkOn(phone, "2025-01-31", 500, "glass");
  await waterOfFirstTwoMonths(phone);

  await deleteEntry(phone.session, "drink", "glass");

  expect(await waterOfFirstTwoMonths(phone)).toEqual([null, null]);
});

test("reports are locked once the trial has ended", async () => {
  const { tools, device } = await openApp();
  await tools.moveClockTo(device.clock.nowMs() + 15 * DAY_MS);

  await openFromMenu("Reports");

  expect(await see("Full access has ended")).toBeOnTheScreen();
});
