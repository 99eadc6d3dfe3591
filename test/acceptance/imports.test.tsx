import { activityDetails } from "@stomp/contract/activities/schemas";
import { gpxOf, withoutTimes } from "@stomp/dev/testing/activityFiles";
import { openApp, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { answer, openFromMenu, press, see } from "@stomp/dev/testing/screen";
import { listOutbox } from "@stomp/phone/src/data/outbox";
import { listRecords } from "@stomp/phone/src/data/records";
import { changeConsents } from "@stomp/phone/src/features/account/profile";
import { deleteActivity, saveActivity } from "@stomp/phone/src/features/activities/localActivities";
import { connectHealthStore, syncHealthStore } from "@stomp/phone/src/features/imports/healthSync";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { HOUR_MS, utcDay } from "@stomp/rules/time";
import { act, screen, waitFor } from "@testing-library/react-native";
import { strToU8, zipSync } from "fflate";

const recentRun = ({ device }: Phone) =>
  trackFrom(HOME, device.clock.nowMs() - HOUR_MS)
    .east(2000)
    .build();

async function bodiesOf({ session }: Phone, kind) {
  return (await listRecords(session.db, kind)).map(({ body }) => body);
}

async function saveRecording({ session, device }: Phone, track) {
  const details = activityDetails.parse({ sport: "run" });
  const id = device.newId();
  await saveActivity(session, { id, source: "gps", timeZone: "UTC", details, track });
  await session.sync.run();
  return id;
}

async function chooseFile(phone: Phone, name: string, content) {
  phone.device.files.add(name, content);
  await openFromMenu("Integrations");
  await press("Choose files");
  await answer(name);
}

describe("files", () => {
  test("a chosen file shows as an activity and is on the phone", async () => {
    const phone = await openApp();

    await chooseFile(phone, "RUN.GPX", gpxOf(recentRun(phone), "run", "Harbour run"));

    expect(await see("Harbour run")).toBeOnTheScreen();
    expect(await bodiesOf(phone, "activity")).toMatchObject([{ source: "file", distanceM: 2000 }]);
  });

  test("a damaged file opened from another app is refused with the cause", async () => {
    const phone = await openApp();
    await see("Menu");

    act(() => phone.device.files.openWithApp("cut.gpx", gpxOf(recentRun(phone)).slice(0, 900)));
    await answer("Import");

    expect(await see(/damaged or incomplete/)).toBeOnTheScreen();
  });

  test("a file chosen offline can be sent again", async () => {
    const phone = await openApp();
    await phone.setOnline(false);
    await chooseFile(phone, "run.gpx", gpxOf(recentRun(phone), "run", "Harbour run"));
    await see(/Can't reach Stomp/);

    await phone.setOnline(true);
    await press("Try again");

    expect(await see("Harbour run")).toBeOnTheScreen();
  });

  test("a track without times is offered as a route", async () => {
    const phone = await openApp();
    await chooseFile(phone, "ridge.gpx", withoutTimes(gpxOf(recentRun(phone))));

    await press("Save as a route");

    expect(await see(/Saved to your routes/)).toBeOnTheScreen();
  });

  test("an archive says what it imported, and what it skipped and why", async () => {
    const phone = await openApp();
    const zip = zipSync({
      "good.gpx": strToU8(gpxOf(recentRun(phone))),
      "empty.fit": new Uint8Array(),
    });
    await chooseFile(phone, "export.zip", Buffer.from(zip));

    await press("Finished");

    expect(await see("imported: 1")).toBeOnTheScreen();
    expect(await see("The file is empty.")).toBeOnTheScreen();
  });

  test("a finished archive leads to its activities", async () => {
    const phone = await openApp();
    const zip = zipSync({ "run.gpx": strToU8(gpxOf(recentRun(phone), "run", "Harbour run")) });
    await chooseFile(phone, "export.zip", Buffer.from(zip));
    await press("Finished");

    await press("Open History");

    expect(await see("Harbour run")).toBeOnTheScreen();
  });
});

describe("the health store", () => {
  async function connectedPhone() {
    const phone = await signedInPhone();
    await connectHealthStore(phone.session);
    await syncHealthStore(phone.session);
    return phone;
  }

  test("the copy of a watch activity is skipped as a duplicate", async () => {
    const phone = await signedInPhone({ consents: { healthSync: true } });
    const { watch, healthStore, clock } = phone.device;
    const track = trackFrom(HOME, clock.nowMs()).east(2000).build();
    await watch.setPairing("installed");
    await watch.app.start("run");
    await watch.app.travel(track);
    await watch.setPairing("connected");
    await watch.app.press("finish");
    await phone.session.sync.run();
    healthStore.addWorkout(track);
    await phone.show();

    await openFromMenu("Integrations");
    await press("Connect Apple Health");

    expect(await see("1 skipped as a duplicate")).toBeOnTheScreen();
    expect(await bodiesOf(phone, "activity")).toMatchObject([{ source: "watch", status: "saved" }]);
    expect(await listOutbox(phone.session.db)).toEqual([]);
  });

  test("a route that is unlocked later joins its workout", async () => {
    const phone = await openApp();
    phone.device.healthStore.addWorkout(recentRun(phone), { hasLockedRoute: true });
    await openFromMenu("Integrations");
    await press("Connect Apple Health");
    await answer("Turn on");

    await press("Add the map of 1 workout");

    await waitFor(async () =>
      expect(await bodiesOf(phone, "activity")).toMatchObject([
        { source: "health", distanceM: 2000 },
      ]),
    );
  });

  test("nothing is read once the consent is withdrawn", async () => {
    const phone = await connectedPhone();
    await changeConsents(phone.session, { healthSync: false });
    phone.device.healthStore.addWorkout(recentRun(phone));

    await syncHealthStore(phone.session);

    expect(await bodiesOf(phone, "activity")).toEqual([]);
  });

  test("a workout that the athlete has deleted here is not read again", async () => {
    const phone = await connectedPhone();
    phone.device.healthStore.addWorkout(recentRun(phone));
    await syncHealthStore(phone.session);
    await deleteActivity(phone.session, (await bodiesOf(phone, "activity"))[0].id);

    await syncHealthStore(phone.session);

    expect(await bodiesOf(phone, "activity")).toEqual([]);
  });

  test("a day's steps follow the store's total", async () => {
    const phone = await connectedPhone();
    const today = utcDay(phone.device.clock.nowMs());

    for (const steps of [3000, 8400]) {
      phone.device.healthStore.stepsByDay.set(today, steps);
      await syncHealthStore(phone.session);
    }

    expect(await bodiesOf(phone, "steps")).toEqual([{ day: today, source: "health", steps: 8400 }]);
  });

  test("a weight deleted in the store goes here too", async () => {
    const phone = await connectedPhone();
    const { healthStore, clock } = phone.device;
    healthStore.addWeight({ id: "right", atMs: clock.nowMs(), kg: 72.4 });
    healthStore.addWeight({ id: "wrong", atMs: clock.nowMs(), kg: 27.4 });
    await syncHealthStore(phone.session);

    healthStore.deleteWeight("wrong");
    await syncHealthStore(phone.session);

    expect(await bodiesOf(phone, "weight")).toMatchObject([{ kg: 72.4, source: "health" }]);
  });

  test("our own recording is written back once and never imported", async () => {
    const phone = await connectedPhone();
    const track = trackFrom(HOME, phone.device.clock.nowMs()).east(500).build();
    await phone.tools.moveClockTo(track.endAtMs);
    const id = await saveRecording(phone, track);
    await deleteActivity(phone.session, id);

    await syncHealthStore(phone.session);

    expect(phone.device.healthStore.written).toMatchObject([{ id, distanceM: 500 }]);
    expect(await bodiesOf(phone, "activity")).toEqual([]);
  });
});

test("Home connects the health store of an athlete who has only consented", async () => {
  const phone = await openApp({ consents: { healthSync: true } });
  phone.device.healthStore.addWorkout(recentRun(phone));

  await press("Connect");

  expect(await see("2.00 km")).toBeOnTheScreen();
  expect(screen.queryByText("Connect")).toBeNull();
});

describe("Zepp", () => {
  async function connectZepp() {
    const phone = await openApp();
    await openFromMenu("Integrations");
    await press("Connect Zepp");
    await answer("Allow");
    await see("Sync now: Zepp");
    return phone;
  }

  test("a synced workout is listed under the provider's name", async () => {
    const phone = await connectZepp();
    await phone.tools.control("/providers/zepp/workouts", recentRun(phone));

    await press("Sync now: Zepp");
    await see("1 activity imported");

    await press("Back");
    await press("History");
    expect(await see(/ · Zepp$/)).toBeOnTheScreen();
  });

  test("a disconnected provider can be connected again", async () => {
    await connectZepp();

    await press("Disconnect Zepp");
    await answer("Disconnect");

    expect(await see("Connect Zepp")).toBeOnTheScreen();
  });
});
