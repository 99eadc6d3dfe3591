import { randomUUID } from "node:crypto";
import { newPhone, openApp, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { recordAndSave, startRecording, travel } from "@stomp/dev/testing/recording";
import { openFromMenu, press, see, toggle, type } from "@stomp/dev/testing/screen";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { screen } from "@testing-library/react-native";

const oneKilometre = trackFrom().east(1000).build();

async function askForCode(email: string) {
  await press("Continue with email");
  await type("Email", email);
  await press("Send code");
}

async function signInByEmail(phone: Phone, email = `${randomUUID()}@example.com`) {
  await askForCode(email);
  await see("Check your inbox");
  await type("Six-digit code", await phone.codeSentTo(email));
}

async function openSignedOut() {
  const phone = await newPhone();
  await phone.show();
  return phone;
}

test("a newcomer who changes nothing reaches Home with every consent off", async () => {
  const phone = await openSignedOut();

  await signInByEmail(phone);
  await press("Continue");

  await see("LEVEL 0");
  expect(Object.values((await phone.session.api.account.get()).consents)).toEqual([
    false,
    false,
    false,
    false,
  ]);
});

test("a newcomer who chooses to be seen gives a name at once", async () => {
  const phone = await openSignedOut();
  await signInByEmail(phone);

  await toggle("Feed and friends");
  await type("The name that others see", "Morning Miles");
  await press("Continue");

  await press("Menu");
  expect(await see("Morning Miles")).toBeOnTheScreen();
});

test("a wrong code is explained beside the field", async () => {
  const phone = await openSignedOut();
  const email = `${randomUUID()}@example.com`;
  await askForCode(email);
  await see("Check your inbox");

  await type("Six-digit code", (await phone.codeSentTo(email)) === "000000" ? "111111" : "000000");

  expect(await see("That code is wrong. Check it and try again.")).toBeOnTheScreen();
});

test("a mistyped address comes back to be corrected", async () => {
  await openSignedOut();
  await askForCode("runer@example.com");

  await press("Use another address");

  expect(await screen.findByLabelText("Email")).toHaveDisplayValue("runer@example.com");
});

test("a new code clears the digits typed for the last", async () => {
  await openSignedOut();
  await askForCode(`${randomUUID()}@example.com`);
  await type("Six-digit code", "123");

  await press("Send a new code");

  await see("A new code is on its way.");
  expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("");
});

test("a new sign-in without a server is told to try again", async () => {
  const phone = await openSignedOut();
  await phone.setOnline(false);

  await askForCode("runner@example.com");

  expect(await see(/Check your connection and try again/)).toBeOnTheScreen();
});

test("a stored sign-in opens without a server", async () => {
  const phone = await signedInPhone();
  await phone.setOnline(false);

  await phone.restart();
  await phone.show();

  expect(await see("LEVEL 0")).toBeOnTheScreen();
});

test("a run saved after the sign-in has ended is sent once the athlete signs in again", async () => {
  const phone = await openApp();
  await phone.core.auth.api.auth.signOut(phone.session.signIn.getState());
  await recordAndSave(phone, oneKilometre);

  await press("Sign in");
  await signInByEmail(phone, phone.email);
  await see("Today");
  await phone.sync();

  expect((await phone.session.api.activities.list({})).items).toHaveLength(1);
});

test("a list that cannot load after the sign-in has ended leads to signing in", async () => {
  const phone = await openApp();
  await phone.core.auth.api.auth.signOut(phone.session.signIn.getState());
  await openFromMenu("Support");
  await see("Sign in again to go on.");

  await press("Sign in");

  expect(await see("Continue with email")).toBeOnTheScreen();
});

test("a sign-in that ends during a run does not stop the recording", async () => {
  const phone = await openApp();
  await startRecording();

  await phone.core.auth.api.auth.signOut(phone.session.signIn.getState());
  await phone.sync();
  await travel(phone, oneKilometre);
  await press("Finish");
  await press("Save");

  await see("Sign in");
  expect(await see(/^1\.00 km/)).toBeOnTheScreen();
});

test("signing out warns about what has not been sent", async () => {
  const phone = await openApp();
  await phone.setOnline(false);
  await recordAndSave(phone, oneKilometre);

  await openFromMenu("Sign out");

  expect(await see(/not been sent/)).toBeOnTheScreen();
});
