import { openApp, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { openFromMenu, press, see, type } from "@stomp/dev/testing/screen";
import { listRecords } from "@stomp/phone/src/data/records";
import { cleanup, screen, waitFor } from "@testing-library/react-native";

async function logMealAndWaterOffline(phone: Phone) {
  await phone.setOnline(false);
  await openFromMenu("Health");
  await press("Log a meal");
  await type("What did you eat?", "Rice and beans");
  await press("Choose photo");
  await see("Remove photo");
  await press("Save");
  await press("Add 500 ml of water");
  await see("0.5 of 2.5 L");
}

test("a meal with a photo and 500 ml of water logged offline both show a queued badge", async () => {
  await logMealAndWaterOffline(await openApp());

  expect(await see("Rice and beans")).toBeOnTheScreen();
  expect(screen.getAllByText("Queued")).toHaveLength(2);
});

test("a meal, its photo and water logged offline sync once back online", async () => {
  const phone = await openApp();
  await logMealAndWaterOffline(phone);

  await phone.setOnline(true);

  await waitFor(() => expect(screen.queryAllByText("Queued")).toHaveLength(0));
  const { session } = await signedInPhone({ email: phone.email });
  const [meal] = await listRecords(session.db, "meal");
  expect(meal.body.text).toBe("Rice and beans");
  expect(await listRecords(session.db, "drink")).toMatchObject([{ body: { ml: 500 } }]);
  await waitFor(async () =>
    expect((await session.http(`/media/${meal.body.photoId}`)).status).toBe(200),
  );
});

test("500 ml and 250 ml from two phones make 750 ml", async () => {
  const first = await openApp();
  await first.setOnline(false);
  await openFromMenu("Health");
  await press("Add 500 ml of water");
  await see("0.5 of 2.5 L");
  cleanup();
  const second = await openApp({ email: first.email });
  await openFromMenu("Health");
  await press("Add 250 ml of water");

  await first.setOnline(true);
  await first.sync();
  await second.sync();

  expect(await see("0.75 of 2.5 L")).toBeOnTheScreen();
});
