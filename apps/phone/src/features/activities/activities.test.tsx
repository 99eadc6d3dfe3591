import { randomUUID } from "node:crypto";
import type { ActivityDetails } from "@stomp/contract/activities/schemas";
import { signedInPhone } from "@stomp/dev/testing/phone";
import { startRecording, travel } from "@stomp/dev/testing/recording";
import { answer, openFromMenu, press, see, type } from "@stomp/dev/testing/screen";
import type { Track } from "@stomp/rules/recording/track";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS } from "@stomp/rules/time";
import { screen, waitFor } from "@testing-library/react-native";
import { saveActivity } from "./localActivities";

type Saved = Partial<ActivityDetails> & { track: Track };

const daysAgo = (count: number) => trackFrom(HOME, Date.now() - count * DAY_MS);

function draftOf({ track, ...details }: Saved) {
  return {
    id: randomUUID(),
    source: "gps" as const,
    timeZone: "UTC",
    track,
    details: { sport: "run" as const, title: null, cuts: [], ...details },
  };
}

async function openAppWith(...activities: Saved[]) {
  const phone = await signedInPhone();
  for (const activity of activities) await saveActivity(phone.session, draftOf(activity));
  await phone.session.sync.run();
  await phone.show();
  return phone;
}

test("deleting the record holder gives the record to a run that never held it", async () => {
  await openAppWith(
    { track: daysAgo(3).east(1200, 4).build() },
    { track: daysAgo(2).east(1200, 2.5).build() },
  );
  await openFromMenu("Personal records");
  await press("4:10");
  await press("Your first");

  await press("Delete activity");
  await answer("Delete");

  expect(await see("6:40")).toBeOnTheScreen();
  expect(screen.queryByText("4:10")).toBeNull();
});

test("History finds an activity by a word of its notes, whatever the accents", async () => {
  await openAppWith(
    { title: "Early loop", notes: "Stopped at the café", track: daysAgo(2).east(500).build() },
    { title: "Late loop", track: daysAgo(1).east(500).build() },
  );
  await openFromMenu("History");

  await type("Search names and notes", "CAFE");

  await waitFor(() => expect(screen.queryByText("Late loop")).toBeNull());
  expect(await see("Early loop")).toBeOnTheScreen();
});

test("History shows only the chosen sport", async () => {
  await openAppWith(
    { title: "To the lake", sport: "cycle", track: daysAgo(2).east(900, 6).build() },
    { title: "Late loop", track: daysAgo(1).east(500).build() },
  );
  await openFromMenu("History");

  await press("All sports");
  await press("Ride");

  await waitFor(() => expect(screen.queryByText("Late loop")).toBeNull());
  expect(await see("To the lake")).toBeOnTheScreen();
});

test("heart-rate zones follow the maximum given in Body data", async () => {
  const track = daysAgo(1).east(900).build();
  await openAppWith({
    title: "Strap on",
    track: { ...track, fixes: track.fixes.map((fix) => ({ ...fix, heartRateBpm: 150 })) },
  });
  await openFromMenu("Body data");

  await type("Maximum heart rate", "200");
  await press("Save");
  await press("History");
  await press("Strap on");

  expect(await see("180+ bpm")).toBeOnTheScreen();
  expect(await see("avg bpm: 150")).toBeOnTheScreen();
});

test("a Summary says how many points were left out and why", async () => {
  const track = daysAgo(1).east(250).build();
  track.fixes[50]!.accuracyM = 80;
  await openAppWith({ title: "Under trees", track });

  await press("Under trees");

  expect(await see("1 of 101 GPS points left out")).toBeOnTheScreen();
  expect(await see("Accuracy worse than 30 m: 1")).toBeOnTheScreen();
});

test("a new run adds to the mileage of the default shoes", async () => {
  const phone = await openAppWith();
  await openFromMenu("Shoes");
  await press("Add shoes");
  await type("Name", "Daily trainers");
  await type("Distance already run", "100");
  await press("Save");
  await see("Default");

  await saveActivity(phone.session, draftOf({ track: daysAgo(1).east(2000).build() }));

  expect(await see("102 km of 700 km")).toBeOnTheScreen();
});

test("an activity is shared as GPX while offline", async () => {
  const phone = await openAppWith({ title: "Late loop", track: daysAgo(1).east(500).build() });
  await phone.setOnline(false);
  await press("Late loop");
  await press("Share");

  await press("Share as GPX");

  await waitFor(() =>
    expect(phone.device.shareSheet.lastShared.getState()).toMatchObject({
      content: expect.stringContaining("<name>Late loop</name>"),
    }),
  );
});

test("the picture's distance leaves out the private zones", async () => {
  await openAppWith({ title: "Across town", track: daysAgo(1).east(3000).build() });
  await press("Across town");

  await press("Share");

  expect(await see(/^distance: [12]\.\d\d km$/)).toBeOnTheScreen();
});

test("an activity that lies wholly in a private zone says why it has no picture", async () => {
  await openAppWith({ title: "Round the block", track: daysAgo(1).east(20).build() });
  await press("Round the block");

  await press("Share");

  expect(await see("All of this activity lies in your private zones")).toBeOnTheScreen();
});

test("History adds up each week", async () => {
  const weekAgoMs = Date.now() - 7 * DAY_MS;
  await openAppWith(
    { track: trackFrom(HOME, weekAgoMs).east(500).build() },
    { track: trackFrom(HOME, weekAgoMs).north(700).build() },
  );
  await openFromMenu("History");

  await press("Earlier");

  expect(await see("distance: 1.2 km")).toBeOnTheScreen();
});

test("the Summary announces a new record before it is saved", async () => {
  const phone = await openAppWith({ track: daysAgo(2).east(1200, 2.5).build() });
  await startRecording();

  await travel(phone, trackFrom().east(1200, 4).build());
  await press("Finish");

  expect(await see("2:30 faster")).toBeOnTheScreen();
});
