import { timeZonePreference } from "@stomp/contract/account/preferences";
import { openApp, signedInPhone } from "@stomp/dev/testing/phone";
import { openFromMenu, press, see, type } from "@stomp/dev/testing/screen";
import { waitFor } from "@testing-library/react-native";

test("an edited profile shows in the Menu", async () => {
  await openApp();
  await openFromMenu("Edit profile");

  await type("Name", "Morning Miles");
  await type("Handle", "@Morning");
  await press("Region");
  await type("Search", "sao paulo");
  await press("São Paulo");
  await press("Save");

  expect(await see("@morning · São Paulo")).toBeOnTheScreen();
});

test("a chosen photo becomes the avatar", async () => {
  const { session } = await openApp();
  await openFromMenu("Edit profile");

  await press("Choose photo");
  await see("Remove photo");
  await press("Save");

  await waitFor(async () => expect((await session.api.account.get()).avatarId).not.toBeNull());
});

test("a handle that is taken is explained", async () => {
  await (await signedInPhone()).session.api.account.update({ handle: "taken" });
  await openApp();
  await openFromMenu("Edit profile");

  await type("Handle", "taken");
  await press("Save");

  expect(await see("Another athlete has this handle.")).toBeOnTheScreen();
});

test("a language applies at once", async () => {
  await openApp();
  await openFromMenu("Settings");

  await press("Language");
  await press("Português (Brasil)");

  expect(await see("Fuso horário")).toBeOnTheScreen();
});

test("a time zone is found by its country and reaches the athlete's other phone", async () => {
  const phone = await openApp();
  await openFromMenu("Settings");

  await press("Time zone");
  await type("Search", "japan");
  await press("Tokyo");
  await see("Tokyo");
  await phone.sync();

  const other = await signedInPhone({ email: phone.email });
  expect(other.session.preferences.get(timeZonePreference)).toBe("Asia/Tokyo");
});

test("the system's dialogs follow the chosen theme", async () => {
  const phone = await openApp();
  await openFromMenu("Settings");

  await press("Dark");

  await waitFor(() => expect(phone.device.colourScheme.chosen).toBe("dark"));
});

test("the notice of a suspension leads to support", async () => {
  const consents = { social: true };
  const organiser = await signedInPhone({ consents, role: "organiser" });
  const phone = await openApp({ consents });
  const { reports } = organiser.session.api.social;
  await reports.create({ target: { kind: "profile", id: phone.session.userId }, reason: "spam" });
  const { id } = (await reports.list({})).items[0]!;
  await reports.decide({ id, removesContent: false, suspensionReason: "Spam" });
  await phone.sync();

  await press("Write to support");

  expect(await see("Ask for help")).toBeOnTheScreen();
});
