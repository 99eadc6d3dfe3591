import { newPhone, openApp, signedInPhone } from "@stomp/dev/testing/phone";
import { openTab, press, see } from "@stomp/dev/testing/screen";
import { moveToNoon, uploadRun } from "@stomp/dev/testing/uploads";
import { moveBy } from "@stomp/rules/geo";
import { HOME } from "@stomp/rules/testing/tracks";
import { screen } from "@testing-library/react-native";

const avatarWithInitial = (letter: string) =>
  screen.queryByText(letter, { includeHiddenElements: true });

async function addRunner(handle: string, rankingVisible: boolean, distanceM: number) {
  const phone = await signedInPhone({ consents: { rankingVisible } });
  await phone.session.api.account.update({ handle });
  return uploadRun(phone, { from: moveBy(HOME, 0, distanceM), distanceM });
}

beforeAll(async () => moveToNoon(await newPhone()));

test('an anonymous athlete is ranked as "Athlete" with no avatar', async () => {
  await addRunner("quietone", false, 6000);
  await addRunner("loudone", true, 8000);
  await openApp();

  await openTab("Compete");

  expect(await see("Athlete")).toBeOnTheScreen();
  expect(screen.queryByText(/quietone/)).toBeNull();
  expect(avatarWithInitial("Q")).toBeNull();
  expect(avatarWithInitial("L")).not.toBeNull();
});

test("the ranking says how much it takes to pass the next athlete", async () => {
  const ahead = await addRunner("nextone", true, 3000);
  const own = await uploadRun(await openApp(), { distanceM: 2000 });

  await openTab("Compete");

  expect(
    await see(new RegExp(`^${ahead.xp.total - own.xp.total + 1} XP to pass`)),
  ).toBeOnTheScreen();
});

test("the regional ranking asks for a region first", async () => {
  await openApp();
  await openTab("Compete");

  await press("Where: Global");
  await press("My region");

  expect(await see("Choose your region")).toBeOnTheScreen();
});
