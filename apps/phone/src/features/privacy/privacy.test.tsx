import { openApp } from "@stomp/dev/testing/phone";
import { travel } from "@stomp/dev/testing/recording";
import { answer, openFromMenu, press, see, toggle, type } from "@stomp/dev/testing/screen";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { waitFor } from "@testing-library/react-native";
import { readActiveZones } from "../territory/zones";

async function openPrivacy() {
  const phone = await openApp();
  await openFromMenu("Privacy and data");
  return phone;
}

async function hideTownSquare() {
  await press("Private zones");
  await press("Add a zone");
  await type("Search for a place", "Town Square");
  await press("Town Square");
  await press("Hide this place");
  await see("Zone 1");
}

test("a consent changes at once how others see the athlete", async () => {
  const { session } = await openPrivacy();

  await toggle("Name in rankings and on the map");

  await waitFor(async () =>
    expect((await session.api.account.get()).consents.rankingVisible).toBe(true),
  );
  await press("See yourself as others do");
  expect(await see(/^@athlete_/)).toBeOnTheScreen();
});

test("offline, a consent is not changed and the athlete is told", async () => {
  const phone = await openPrivacy();
  await phone.setOnline(false);

  await toggle("Public profile");

  expect(await see(/Check your connection/)).toBeOnTheScreen();
});

test("a searched place gets a zone", async () => {
  const { session } = await openPrivacy();

  await hideTownSquare();

  expect(await readActiveZones(session)).toHaveLength(1);
});

test("a newcomer can hide the place where they stand", async () => {
  const phone = await openPrivacy();
  await press("Private zones");
  await press("Add a zone");

  await press("Show where I am");
  await travel(phone, trackFrom().east(10).build());
  await press("Hide this place");

  expect(await see("Zone 1")).toBeOnTheScreen();
});

test("a zone is switched off after a warning", async () => {
  const { session } = await openPrivacy();
  await hideTownSquare();

  await toggle("Zone 1");
  await answer("Switch off");

  await waitFor(async () => expect(await readActiveZones(session)).toEqual([]));
});

test("the export goes to the share sheet as a ZIP", async () => {
  const { lastShared } = (await openPrivacy()).device.shareSheet;

  await press("Export everything");

  await waitFor(() => expect(lastShared.getState()).toMatchObject({ mimeType: "application/zip" }));
  expect(Buffer.from(lastShared.getState().content).toString("latin1", 0, 2)).toBe("PK");
});

test("deleting the account ends it on the server and returns to Welcome", async () => {
  const { session } = await openPrivacy();

  await press("Delete account");
  await press("Delete my account");
  await answer("Delete");

  await see("Continue with email");
  await expect(session.api.account.get()).rejects.toMatchObject({ status: 401 });
});
