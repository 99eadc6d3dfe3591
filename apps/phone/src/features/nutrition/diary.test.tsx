import { openApp, type Phone } from "@stomp/dev/testing/phone";
import { pick } from "@stomp/dev/testing/pickers";
import { MEAL_PLAN } from "@stomp/dev/testing/professionals";
import { answer, openFromMenu, press, see, toggle, type } from "@stomp/dev/testing/screen";
import { addDays, utcDay } from "@stomp/rules/time";
import { screen } from "@testing-library/react-native";
import { storeRecord } from "../../data/records";

async function openDiary(): Promise<Phone> {
  const phone = await openApp();
  await openFromMenu("Health");
  await press("Food");
  return phone;
}

async function startMealWithFood() {
  await press("Log a meal");
  await press("Add food");
}

async function fillInSoup() {
  await startMealWithFood();
  await press("Type the figures");
  await type("Name", "Soup");
  await type("Calories", "300");
  await press("Done");
}

async function saveMeal() {
  await press("Save");
  await see("Food diary");
}

test("two portions of a food found offline count against the plan", async () => {
  const phone = await openDiary();
  await phone.setOnline(false);
  await startMealWithFood();

  await type("Search foods", "egg raw fresh");
  await press("Egg, whole, raw, fresh");
  await type("Amount", "2");
  await press("Done");
  await saveMeal();

  expect(await see("1,857 left of 2,000")).toBeOnTheScreen();
  expect(await see("13 of 100 g")).toBeOnTheScreen();
});

test("a scanned product is added by its serving", async () => {
  await openDiary();
  await startMealWithFood();

  await press("Scan barcode");
  await press("Scan a known product");
  await press("Done");
  await saveMeal();

  expect(await see("Oat bar · 168 kcal")).toBeOnTheScreen();
});

test("an unknown barcode is said to be unknown", async () => {
  await openDiary();
  await startMealWithFood();

  await press("Scan barcode");
  await press("Scan an unknown product");

  expect(await see("Open Food Facts has no figures for this product")).toBeOnTheScreen();
});

test("a recent meal is repeated in three taps", async () => {
  await openDiary();
  await fillInSoup();
  await saveMeal();

  await press("Log a meal");
  await press("Soup");
  await press("Save");

  expect(await see("1,400 left of 2,000")).toBeOnTheScreen();
});

test("a saved meal outlives the deletion of the entry that it came from", async () => {
  await openDiary();
  await fillInSoup();
  await toggle("Keep as a saved meal");
  await saveMeal();

  await press("Soup · 300 kcal");
  await press("Delete");
  await answer("Delete");
  await see("No meals on this day");
  await press("Log a meal");

  expect(await see("Remove Soup from saved meals")).toBeOnTheScreen();
});

test("editing a meal can change its items and move it to another day", async () => {
  const { device } = await openDiary();
  await fillInSoup();
  await saveMeal();

  await press("Soup · 300 kcal");
  await press("Soup");
  await type("Calories", "450");
  await press("Done");
  await pick("Day", addDays(utcDay(device.clock.nowMs()), -1));
  await saveMeal();

  expect(await see("No meals on this day")).toBeOnTheScreen();
  await press("Earlier");
  expect(await see("Soup · 450 kcal")).toBeOnTheScreen();
});

test("typed figures are not lost without a question", async () => {
  await openDiary();
  await startMealWithFood();
  await press("Type the figures");
  await type("Name", "Soup");

  await press("Cancel");
  await answer("Keep editing");

  expect(screen.getByDisplayValue("Soup")).toBeOnTheScreen();
});

test("untouched figures are left without a question", async () => {
  await openDiary();
  await startMealWithFood();
  await press("Type the figures");

  await press("Cancel");

  expect(await see("Search foods")).toBeOnTheScreen();
});

test("an empty meal is refused with what it needs", async () => {
  await openDiary();
  await press("Log a meal");

  await press("Save");

  expect(await see("Add a few words, a food or a photo.")).toBeOnTheScreen();
});

test("the athlete's own plan sets the diary's targets", async () => {
  await openDiary();

  await press("Nutrition plan");
  await press("Edit targets");
  await type("Calories", "2,400");
  await press("Save");
  await press("Back");

  expect(await see("2,400 left of 2,400")).toBeOnTheScreen();
});

test("a plan that a professional assigned sets the diary's targets", async () => {
  const { session } = await openDiary();
  const body = {
    ...MEAL_PLAN,
    professionalName: "@greenplate",
    assignedAtMs: 1,
  };

  await session.write(["assignedNutritionPlan"], (sql) =>
    storeRecord(sql, { kind: "assignedNutritionPlan", id: "plan", day: null, body }),
  );

  expect(await see("1,800 left of 1,800")).toBeOnTheScreen();
});
