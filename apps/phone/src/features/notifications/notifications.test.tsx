import { quietHoursPreference } from "@stomp/contract/notifications/preferences";
import { openApp, signedInPhone } from "@stomp/dev/testing/phone";
import { openFromMenu, press, see, toggle } from "@stomp/dev/testing/screen";
import { act, screen, waitFor } from "@testing-library/react-native";

const ANSWER = "It is in History.";
const REMINDER = { id: "water", title: "Drink", when: { hour: 9, minute: 0 } };

async function awaitAnswerFromSupport() {
  const moderator = await signedInPhone({ role: "organiser" });
  const phone = await openApp();
  const { notifier, newId } = phone.device;
  await notifier.requestPermission();
  const { id } = await phone.session.api.support.create({
    id: newId(),
    kind: "help",
    text: "Where is my run?",
  });
  return {
    phone,
    system: notifier.state.getState,
    sendAnswer: () =>
      moderator.session.api.support.answer({ id, messageId: newId(), text: ANSWER }),
  };
}

test("news arrives as an alert and on both badges", async () => {
  const { system, sendAnswer } = await awaitAnswerFromSupport();

  await sendAnswer();

  await see("Notifications, 1 unread");
  expect(system()).toMatchObject({ shown: [{ title: "Support has answered you" }], badgeCount: 1 });
});

test("tapping an alert opens its screen and marks it read", async () => {
  const { phone, system, sendAnswer } = await awaitAnswerFromSupport();
  await sendAnswer();
  await see("Notifications, 1 unread");

  await act(async () => phone.device.notifier.tap(system().shown[0]!));

  await see(ANSWER);
  await waitFor(() => expect(system().badgeCount).toBe(0));
});

test("a row of the list opens its screen and marks it read", async () => {
  const { system, sendAnswer } = await awaitAnswerFromSupport();
  await sendAnswer();
  await press("Notifications, 1 unread");

  await press("Support has answered you");

  await see(ANSWER);
  await waitFor(() => expect(system().badgeCount).toBe(0));
});

test("in quiet hours news only adds to the badges", async () => {
  const { phone, system, sendAnswer } = await awaitAnswerFromSupport();
  await phone.session.preferences.set(quietHoursPreference, {
    isOn: true,
    fromMinute: 0,
    untilMinute: 0,
  });

  await sendAnswer();

  await see("Notifications, 1 unread");
  expect(system().shown).toEqual([]);
});

test("what came while the app was closed only adds to the badges", async () => {
  const { phone, system, sendAnswer } = await awaitAnswerFromSupport();
  await act(async () => phone.device.foreground.set(false));
  await sendAnswer();

  await act(async () => phone.device.foreground.set(true));

  await see("Notifications, 1 unread");
  expect(system().shown).toEqual([]);
});

test("a kind that is switched off no longer arrives", async () => {
  const { phone, sendAnswer } = await awaitAnswerFromSupport();
  await openFromMenu("Notifications");
  await toggle("Answers from support");
  await phone.sync();

  await sendAnswer();

  expect((await phone.session.api.notifications.list({})).items).toEqual([]);
});

test("the settings ask the system for permission", async () => {
  const { device } = await openApp();
  await openFromMenu("Notifications");

  await press("Turn on alerts");

  await waitFor(() => expect(device.notifier.state.getState().permission).toBe("granted"));
});

test("signing out cancels the account's reminders", async () => {
  const { device, core } = await signedInPhone();
  await device.notifier.setReminders("water", [{ ...REMINDER, opens: { name: "Tabs" } }]);

  await core.auth.signOut();

  expect(device.notifier.listReminders()).toEqual([]);
});

test("the tap that starts the app opens its screen", async () => {
  const phone = await signedInPhone();
  phone.device.notifier.tap({ ...REMINDER, opens: { name: "NotificationSettings" } });

  await phone.show();

  expect(await see("Quiet hours")).toBeOnTheScreen();
});

test("a tap that leads to a tab closes the screens above it", async () => {
  const { device } = await openApp();
  await openFromMenu("Notifications");

  await act(async () => device.notifier.tap({ ...REMINDER, opens: { name: "Tabs" } }));

  expect(await see("Today")).toBeOnTheScreen();
  expect(screen.queryByText("Quiet hours", { includeHiddenElements: true })).toBeNull();
});

test("an athlete is not offered the switches of a role", async () => {
  await openApp();

  await openFromMenu("Notifications");

  await see("Order updates");
  expect(screen.queryByText("Order queue")).toBeNull();
});

test("a store operator is offered the switch for new orders", async () => {
  await openApp({ role: "store" });

  await openFromMenu("Notifications");

  expect(await screen.findByRole("switch", { name: "Order queue" })).toBeOnTheScreen();
});
