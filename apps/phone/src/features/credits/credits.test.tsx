import { openApp, signedInPhone } from "@stomp/dev/testing/phone";
import { openFromMenu, press, see, type } from "@stomp/dev/testing/screen";

test("a friend's code is accepted", async () => {
  const { code } = await (await signedInPhone()).session.api.credits.getReferral();
  await openApp();
  await openFromMenu("Invite friends");
  await press("Enter a code");

  await type("Code", code);
  await press("Use code");

  expect(await see("Code accepted")).toBeOnTheScreen();
});

test("an organiser approves a partner with a reward", async () => {
  const { credits } = (await signedInPhone()).session.api;
  await credits.applyAsPartner({ name: "Park club", pitch: "Sixty runners." });
  await openApp({ role: "organiser" });
  await openFromMenu("Partner applications");
  await press("Park club");

  await type("Credits for each subscriber", "8");
  await press("Approve");
  await see("No applications are waiting");

  expect((await credits.getPartnership()).report?.rewardCents).toBe(800);
});
