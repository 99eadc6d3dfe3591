import { openApp, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { openFromMenu, press, see, toggle, type } from "@stomp/dev/testing/screen";
import { act, screen } from "@testing-library/react-native";

async function writeBugReport() {
  const phone = await openApp();
  await openFromMenu("Report a bug");
  await type("What happened?", "The map is blank.");
  return phone;
}

async function sendAndRead({ session }: Phone) {
  await press("Send");
  await see(/^Sent/);
  const { items } = await session.api.support.list({});
  return session.api.support.get({ id: items[0]!.id });
}

test("a bug report carries no logs unless the athlete attaches them", async () => {
  const phone = await writeBugReport();

  expect(await sendAndRead(phone)).toMatchObject({ text: "The map is blank.", logs: null });
});

test("attached logs name the screens that were opened", async () => {
  const phone = await writeBugReport();

  await toggle("Attach logs");

  const { logs } = await sendAndRead(phone);
  expect(logs?.entries.map(({ event }) => event)).toContain("screen Menu");
});

test("attached logs leave out the screens about emotions", async () => {
  const phone = await writeBugReport();
  const alert = { id: "mood", title: "How do you feel?", opens: { name: "Emotions" } } as const;
  await act(async () => phone.device.notifier.tap(alert));
  await press("Back");

  await toggle("Attach logs");

  const { logs } = await sendAndRead(phone);
  expect(logs?.entries.map(({ event }) => event)).not.toContain("screen Emotions");
});

test("a report that failed offline keeps its text and screenshot for the next try", async () => {
  const phone = await writeBugReport();
  await phone.setOnline(false);
  await press("Choose photo");
  await see("Remove photo");
  await press("Send");
  await see(/^Can't reach Stomp/);

  await phone.setOnline(true);

  expect(await sendAndRead(phone)).toMatchObject({
    text: "The map is blank.",
    photoId: expect.any(String),
  });
});

test("a moderator answers from the inbox", async () => {
  const { session, device } = await signedInPhone();
  const { id } = await session.api.support.create({
    id: device.newId(),
    kind: "help",
    text: "What is a cell?",
  });
  await openApp({ role: "organiser" });
  await openFromMenu("Support inbox");
  await press("What is a cell?");

  await type("Reply", "A square of the map.");
  await press("Send");

  await screen.findByText("Stomp support");
  expect((await session.api.support.get({ id })).messages).toMatchObject([
    { text: "A square of the map." },
  ]);
});
