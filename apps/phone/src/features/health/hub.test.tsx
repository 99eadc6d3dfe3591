import { weightUnitPreference } from "@stomp/contract/account/preferences";
import { openApp, type Phone } from "@stomp/dev/testing/phone";
import { pick } from "@stomp/dev/testing/pickers";
import { openFromMenu, press, see, toggle, type } from "@stomp/dev/testing/screen";
import { addDays, utcDay } from "@stomp/rules/time";
import { screen } from "@testing-library/react-native";
import { listRecords } from "../../data/records";

async function openHub(): Promise<Phone> {
  const phone = await openApp();
  await openFromMenu("Health");
  return phone;
}

async function logWeight(typed: string) {
  await press("Log weight");
  await type("Weight", typed);
  await press("Save");
}

async function tryGoalFrom100Kg(target: string) {
  await logWeight("100");
  await press("Weight trend");
  await press("Set a goal");
  await type("Target weight", target);
  await type("Height", "180");
  await press("Save");
}

test.each(["93,5", "93.5"])("a weight typed as %s is 93.5 kg", async (typed) => {
  await openHub();

  await logWeight(typed);

  expect(await see("93.5 kg")).toBeOnTheScreen();
});

test.each([
  ["935", "Enter a number from 20 to 400."],
  ["9,3,5", "Enter a number, with at most one decimal mark."],
])("a weight typed as %s is refused with the reason", async (typed, reason) => {
  await openHub();

  await logWeight(typed);

  expect(await see(reason)).toBeOnTheScreen();
});

test("a weight typed in pounds is shown in pounds and kept in kilograms", async () => {
  const { session } = await openHub();
  await session.preferences.set(weightUnitPreference, "lb");

  await logWeight("200");

  expect(await see("200.0 lb")).toBeOnTheScreen();
  expect((await listRecords(session.db, "weight"))[0].body.kg).toBeCloseTo(90.72);
});

test("a goal under a BMI of 18.5 is refused with the lowest target", async () => {
  const { session } = await openHub();

  await tryGoalFrom100Kg("55");

  expect(await see(/The lowest target for your height is 60.0 kg/)).toBeOnTheScreen();
  expect(await listRecords(session.db, "weightGoal")).toEqual([]);
});

test("a goal that is too fast can take the earliest safe day", async () => {
  const { session, device } = await openHub();
  await tryGoalFrom100Kg("80");

  await press("Use that date");
  await press("Save");
  await see("Weigh-ins");

  const [goal] = await listRecords(session.db, "weightGoal");
  expect(goal.body.targetDay).toBe(addDays(utcDay(device.clock.nowMs()), 20 * 7));
});

test("a mood tapped in the hub is in the calendar and can take a note", async () => {
  await openHub();

  await press("Good");
  await press("Calendar");
  await press(/: Good$/);
  await type("Note (optional)", "Slept well");
  await press("Save");

  expect(await see("Slept well")).toBeOnTheScreen();
});

test("the hub says nothing of the cycle while its tracking is off", async () => {
  await openHub();

  await see("Log weight");

  expect(screen.queryByText(/cycle|period/i)).toBeNull();
});

test("a logged period gives an estimate of the next that says it is one", async () => {
  await openHub();
  await press("Goals and tracking");
  await toggle("Cycle tracking");
  await press("Back");

  await press("Cycle");
  await press("Log today");
  await press("Cramps");
  await press("Save");

  expect(await see("Next period, estimated")).toBeOnTheScreen();
  expect(await see(/: Medium, Cramps$/)).toBeOnTheScreen();
});

test("a drink can be moved to yesterday evening", async () => {
  const { device } = await openHub();
  await press("Add 250 ml of water");
  await press("0.25 of 2.5 L");
  await press("250 ml");

  await pick("When", addDays(utcDay(device.clock.nowMs()), -1), "21:15");
  await press("Save");
  await see("0.0 of 2.5 L");
  await press("Earlier");

  expect(await see("21:15")).toBeOnTheScreen();
});
