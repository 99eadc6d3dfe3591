import { languagePreference } from "@stomp/contract/account/preferences";
import { activityDetails } from "@stomp/contract/activities/schemas";
import { openApp, type Phone } from "@stomp/dev/testing/phone";
import { answer, openFromMenu, press, see } from "@stomp/dev/testing/screen";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS } from "@stomp/rules/time";
import { saveActivity } from "../features/activities/localActivities";

/** The server refuses a run of tomorrow. */
async function openRefusedRun(): Promise<Phone> {
  const phone = await openApp();
  await saveActivity(phone.session, {
    id: phone.device.newId(),
    track: trackFrom(HOME, phone.device.clock.nowMs() + DAY_MS)
      .east(1000)
      .build(),
    source: "gps",
    timeZone: "UTC",
    details: activityDetails.parse({ sport: "run" }),
  });
  await press("See why");
  return phone;
}

test("what waits offline is listed by what it is", async () => {
  const phone = await openApp();
  await phone.setOnline(false);
  await openFromMenu("Health");
  await press("Good");

  await press("Back");
  await press("Waiting to sync");

  expect(await see("Mood")).toBeOnTheScreen();
});

test("a refusal is explained in the athlete's language", async () => {
  const { session } = await openRefusedRun();

  await session.preferences.set(languagePreference, "pt");

  expect(await see(/no futuro/)).toBeOnTheScreen();
});

test("a refused item can be discarded", async () => {
  await openRefusedRun();

  await press("Discard");
  await answer("Discard");

  expect(await see("Everything is synced")).toBeOnTheScreen();
});
