import { drawPicture } from "@stomp/dev/device/drawPicture";
import { entrantOf, hostChampionship } from "@stomp/dev/testing/hostChampionship";
import { openApp } from "@stomp/dev/testing/phone";
import { uploadPhoto } from "@stomp/dev/testing/photos";
import { answer, openFromMenu, press, see, type } from "@stomp/dev/testing/screen";
import { DAY_MS } from "@stomp/rules/time";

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
