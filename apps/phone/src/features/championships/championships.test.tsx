import { entrantOf, hostChampionship, openChampionship } from "@stomp/dev/testing/hostChampionship";
import { openApp, signedInPhone } from "@stomp/dev/testing/phone";
import { pick } from "@stomp/dev/testing/pickers";
import { answer, openFromMenu, openTab, press, see, type } from "@stomp/dev/testing/screen";
import { DAY_MS } from "@stomp/rules/time";
import { screen } from "@testing-library/react-native";

test("an entry stays pending after a failed payment, until one succeeds", async () => {
  const { name } = await hostChampionship({ name: "Paid miles", feeCents: 1500 });
  await openApp();
  await openChampionship(name);
  await press(/^Join for/);
  await answer("Reject");
  await see("Awaiting payment");

  await press("Try again");
  await answer("Approve");

  expect(await see("Submit result")).toBeOnTheScreen();
});

test("joining before the start says that the athlete is in", async () => {
  const phone = await signedInPhone();
  const startAtMs = phone.device.clock.nowMs() + DAY_MS;
  const { name } = await hostChampionship({ name: "Next week", startAtMs });
  await phone.show();
  await openChampionship(name);

  await press("Join");

  expect(await see("You're in")).toBeOnTheScreen();
});

test("withdrawing before the start says that the fee comes back", async () => {
  const phone = await signedInPhone();
  const startAtMs = phone.device.clock.nowMs() + DAY_MS;
  const { name } = await hostChampionship({ name: "Cold feet", startAtMs, feeCents: 1500 });
  await phone.show();
  await openChampionship(name);
  await press(/^Join for/);
  await answer("Approve");
  await see("You're in");

  await press("Withdraw");
  await answer("Withdraw");

  expect(await see(/Your fee is being refunded/)).toBeOnTheScreen();
});

test("the rules say that Apple is no sponsor", async () => {
  const { name } = await hostChampionship({ name: "Small print" });
  await openApp();

  await openChampionship(name);

  expect(await see(/Apple and Google do not sponsor/)).toBeOnTheScreen();
});

test("an entrant lifts the flag for a missing photo by adding one", async () => {
  const { id, name } = await hostChampionship({ name: "Say cheese", needsPhoto: true });
  const phone = await entrantOf(id);
  await phone.session.api.championships.submit({ id, photoId: null });
  await phone.show();
  await openChampionship(name);

  await press("Add the photo");
  await press("Take photo");
  await see("Remove photo");
  await press("Submit");

  expect(await see("Result submitted")).toBeOnTheScreen();
});

test("a new team is led to the team championships", async () => {
  const { name } = await hostChampionship({ name: "Relay month", kind: "team" });
  const phone = await signedInPhone();
  await phone.session.api.championships.teams.create({ name: "Larks" });
  await phone.show();
  await openTab("Compete");
  await openTab("Teams");

  await press("Find a team championship");

  expect(await see(name)).toBeOnTheScreen();
});

test("an athlete corrects a mistyped code and joins the team", async () => {
  const { teams } = (await signedInPhone()).session.api.championships;
  await teams.create({ name: "Swifts" });
  await openApp();
  await openTab("Compete");
  await openTab("Teams");
  await press("I have an invitation");
  await type("Invitation code", "MISTYPED");
  await press("Join the team");
  await see(/No team has this code/);

  await type("Invitation code", (await teams.getOwn()).team!.inviteCode);
  await press("Join the team");

  expect(await see("2 members")).toBeOnTheScreen();
  expect(screen.queryByText(/No team has this code/)).toBeNull();
});

test("an athlete creates a team on the way into a team championship", async () => {
  const { name } = await hostChampionship({ name: "Club cup", kind: "team" });
  await openApp();
  await openChampionship(name);
  await press("Get a team to join");
  await press("Create a team");
  await type("Team name", "Owls");
  await press("Save");
  await see("Captain");
  await press("Back");

  await press("Join");
  await press("Your team");

  expect(await see("Counts for the team")).toBeOnTheScreen();
});

test("an athlete reaches the weight-loss championship from the weight hub and weighs in", async () => {
  const { name } = await hostChampionship({ name: "Lighter", kind: "weightLoss" });
  await openApp();
  await openFromMenu("Health");
  await press("Log weight");
  await type("Weight", "95");
  await press("Save");
  await press("Weight trend");
  await press("Weight-loss championship");
  await press(name);
  await press("Join");
  await pick(/^Date of birth/, "1990-05-01");
  await type("Height", "180");
  await type("Weight", "95");
  await press("Join");

  await press("Weigh in");
  await see(/^Valid until/);
  await type("Weight", "94,5");
  await press("Take photo");
  await see("Remove photo");
  await press("Submit");

  expect(await see("94.5 kg")).toBeOnTheScreen();
});

test("a rejected entrant reads the note and appeals", async () => {
  const { id, name, reviews } = await hostChampionship({ name: "Second look" });
  const phone = await entrantOf(id, 10);
  await phone.session.api.championships.submit({ id, photoId: null });
  const { items } = await reviews.list({ championshipId: id });
  await reviews.decide({ id: items[0]!.id, decision: "rejected", text: "Too fast" });
  await phone.show();
  await openChampionship(name);
  await see("Too fast");

  await press("Appeal");
  await type("What happened?", "It was downhill");
  await press("Send");

  await see("Entry flagged");
  expect((await reviews.list({ championshipId: id })).items).toMatchObject([{ isAppeal: true }]);
});

test("an entrant sees that a flagged activity did not count, and asks for a review", async () => {
  const { id, name } = await hostChampionship({ name: "Downhill" });
  await (await entrantOf(id, 10)).show();
  await openChampionship(name);
  await press("Your activities");
  await press(/Flagged: fix it/);

  await press("Ask for a review");
  await type("What happened?", "It was steep");
  await press("Send");

  expect(await see("Waiting for a moderator")).toBeOnTheScreen();
});

test("an anonymous winner claims the prize", async () => {
  const { id, name, endAtMs, organiser } = await hostChampionship({ name: "Short sprint" });
  const phone = await entrantOf(id);
  await phone.tools.moveClockTo(endAtMs + 2 * DAY_MS);
  await organiser.close({ id });
  await phone.show();
  await openTab("Compete");
  await press("Championships");
  await press("Past");
  await press(name);

  await press("Claim your prize");
  await type("How can the prize reach you?", "Leave it at the club");
  await press("Send");

  await see("The organiser has your claim");
  expect((await organiser.listClaims({ id })).items).toMatchObject([
    { text: "Leave it at the club" },
  ]);
});

test("a cancelled championship says so instead of offering its prize", async () => {
  const { id, name, organiser } = await hostChampionship({ name: "Rained off" });
  const phone = await entrantOf(id);
  await organiser.cancel({ id });
  await phone.show();
  await openTab("Compete");
  await press("Championships");
  await press("Mine");

  await press(name);

  expect(await see("This championship was cancelled")).toBeOnTheScreen();
});

test("a trial that ends while the app is open leads from the championships to the subscription", async () => {
  const phone = await openApp();
  await openTab("Compete");
  await phone.tools.moveClockTo(phone.device.clock.nowMs() + 15 * DAY_MS);

  await press("Championships");

  expect(await see("See subscription")).toBeOnTheScreen();
});

test("a paid entry stays within reach after the trial has expired", async () => {
  const { name } = await hostChampionship({ name: "Long haul", feeCents: 1500 });
  const phone = await openApp();
  await openChampionship(name);
  await press(/^Join for/);
  await answer("Approve");
  await see("Submit result");

  await phone.tools.moveClockTo(phone.device.clock.nowMs() + 15 * DAY_MS);
  await phone.restart();
  await phone.show();
  await openChampionship(name);

  expect(await see("Your activities")).toBeOnTheScreen();
});
