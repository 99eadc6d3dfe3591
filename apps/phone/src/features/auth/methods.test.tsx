import { newPhone, openApp, signedInPhone } from "@stomp/dev/testing/phone";
import { answer, openFromMenu, press, see } from "@stomp/dev/testing/screen";
import { waitFor } from "@testing-library/react-native";

async function openWelcome() {
  const phone = await newPhone();
  await phone.show();
  return phone;
}

async function openMethods() {
  const phone = await openApp();
  await openFromMenu("Sign-in and devices");
  return phone;
}

test.each(["Continue with Apple", "Google", "Facebook"])(
  "%s takes a newcomer to the consents",
  async (button) => {
    await openWelcome();

    await press(button);
    await answer("Allow");

    expect(await see("You decide what's shared")).toBeOnTheScreen();
  },
);

test("a provider's sign-in without a server is told to try again", async () => {
  const phone = await openWelcome();
  await phone.setOnline(false);

  await press("Google");

  expect(await see(/Check your connection and try again/)).toBeOnTheScreen();
});

test("a phone without a passkey is told how to get one", async () => {
  await openWelcome();

  await press("Sign in with a passkey");

  expect(await see(/then add one from the Menu/)).toBeOnTheScreen();
});

test("an added passkey opens the same account after signing out", async () => {
  const phone = await openMethods();
  const { userId } = phone.session;
  await press("Add a passkey");
  await answer("Allow");
  await see("Remove Passkey");
  await phone.core.auth.signOut();

  await press("Sign in with a passkey");
  await answer("Allow");

  await see("Menu");
  expect(phone.session.userId).toBe(userId);
});

test("email can be removed once a provider is connected", async () => {
  const { session } = await openMethods();
  await press("Connect Google");
  session.device.providerAccount.subject = "second";
  await answer("Allow");

  await press("Remove Email");
  await answer("Remove");

  await see("Add an email address");
  expect(await session.api.auth.listMethods()).toMatchObject([{ kind: "google" }]);
});

test("another device is signed out from the list", async () => {
  const phone = await openMethods();
  const other = await signedInPhone({ email: phone.email });

  await press("Signed-in devices");
  await press("Sign out");
  await answer("Sign out");

  await waitFor(() =>
    expect(other.session.api.account.get()).rejects.toMatchObject({ status: 401 }),
  );
});
