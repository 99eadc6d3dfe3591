import { drawPicture } from "@stomp/dev/device/drawPicture";
import { hostChampionship, openChampionship } from "@stomp/dev/testing/hostChampionship";
import { openApp, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { uploadPhoto } from "@stomp/dev/testing/photos";
import { pick } from "@stomp/dev/testing/pickers";
import { answer, openFromMenu, openTab, press, see, type } from "@stomp/dev/testing/screen";
import { encodeTrack } from "@stomp/rules/recording/trackFormat";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS, HOUR_MS } from "@stomp/rules/time";

async function uploadTwoKilometres({ session, device }: Phone, speedMps: number) {
  const track = trackFrom(HOME, device.clock.nowMs() - HOUR_MS)
    .east(2000, speedMps)
    .build();
  await session.api.activities.save({
    id: device.newId(),
    sport: "run",
    track: Buffer.from(encodeTrack(track)).toString("base64"),
  });
  await session.sync.run();
}

async function entrantOf(id: string, speedMps = 2.5) {
  const phone = await signedInPhone();
  await phone.session.api.championships.join({ id });
  await uploadTwoKilometres(phone, speedMps);
  return phone;
}

test("an organiser drafts and publishes a paid championship", async () => {
  const phone = await openApp({ role: "organiser" });
  await openFromMenu("Your championships");
  await press("New championship");
  await type("Name", "Harbour week");
  await type("Entry fee", "12,50");
  await type("Prize", "A watch");
  await press("Save as a draft");
  await press("Publish");
  await answer("Confirm");

  await see("Announce to entrants");
  expect((await phone.session.api.championships.organiser.list({})).items).toMatchObject([
    { state: "open", feeCents: 1250, capacity: 500 },
  ]);
});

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

test("an organiser is led from the last flag to closing", async () => {
  const { id, name, endAtMs, host } = await hostChampionship({ name: "Last call" });
  await (await entrantOf(id, 10)).session.api.championships.submit({ id, photoId: null });
  await host.tools.moveClockTo(endAtMs + 2 * DAY_MS);
  await host.show();
  await openFromMenu("Your championships");
  await press(name);

  await press("Review 1 entry");
  await press("Vehicle speed");
  await press("Mark valid");
  await type("Note to the athlete", "A steep road");
  await press("Send");
  await see("Nothing to review");
  await press("Back");
  await press("Close and name the winners");
  await answer("Confirm");

  expect(await see("Prize claims")).toBeOnTheScreen();
});

test("an organiser sends the winner's photo to the queue", async () => {
  const { id, name, endAtMs, host } = await hostChampionship({ name: "Show me", needsPhoto: true });
  const winner = await entrantOf(id);
  const photoId = await uploadPhoto({ fetch: winner.session.http }, drawPicture(-1));
  await winner.session.api.championships.submit({ id, photoId });
  await host.tools.moveClockTo(endAtMs + 2 * DAY_MS);
  await host.show();
  await openFromMenu("Your championships");
  await press(name);

  await press("Check the winners' photos");
  await press("A winner's photo");

  expect(await see("Proof")).toBeOnTheScreen();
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

test("a moderator rejects a flagged entry with a note", async () => {
  const { id, host } = await hostChampionship({ name: "Fast week" });
  const { championships } = (await entrantOf(id, 10)).session.api;
  await championships.submit({ id, photoId: null });
  await host.show();
  await openFromMenu("Cases are waiting");
  await press(/^Fast week/);
  await see("points excluded");

  await press("Reject");
  await type("Note to the athlete", "That was a tram");
  await press("Send");

  await see("Review queue");
  expect((await championships.get({ id })).entry).toMatchObject({
    state: "rejected",
    review: { note: "That was a tram" },
  });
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
