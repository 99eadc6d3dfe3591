import { writeLine } from "@stomp/contract/watch/lines";
import { openApp, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { startRecording, travel } from "@stomp/dev/testing/recording";
import { openFromMenu, see } from "@stomp/dev/testing/screen";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { MINUTE_MS } from "@stomp/rules/time";
import { act, waitFor } from "@testing-library/react-native";
import { listRecords } from "../../data/records";
import { deleteActivity } from "../activities/localActivities";
import { recorderOf } from "../recording/recorder";
import { greetWatch } from "./tellWatch";

const KILOMETRE = trackFrom().east(1000).build();

const wristOf = ({ device }: Phone) => device.watch.app.state.getState();
const progressOf = ({ session }: Phone) => recorderOf(session).state.getState().progress;
const nowMsOf = ({ device }: Phone) => Math.round(device.clock.nowMs());

async function syncedActivities({ session }: Phone) {
  await session.sync.run();
  const records = await listRecords(session.db, "activity");
  return records.map(({ body, syncState }) => ({ ...body, syncState }));
}

async function phoneThatMayLocate() {
  const phone = await signedInPhone();
  phone.device.location.state.setState({ access: "always" });
  return phone;
}

describe("with the phone recording", () => {
  async function startedFromWatch() {
    const phone = await phoneThatMayLocate();
    await phone.device.watch.app.start("run");
    return phone;
  }

  test("a run started and finished on the watch is saved once", async () => {
    const phone = await startedFromWatch();
    await phone.device.location.travel(KILOMETRE);

    await phone.device.watch.app.press("finish");

    expect(await syncedActivities(phone)).toMatchObject([
      { source: "gps", sport: "run", distanceM: 1000, syncState: "synced" },
    ]);
    expect(wristOf(phone).figures).toBeNull();
  });

  test("the watch shows the phone's cells, with a haptic", async () => {
    const phone = await startedFromWatch();

    await phone.device.location.travel(KILOMETRE);

    expect(wristOf(phone).figures.cells).toBe(progressOf(phone).capturedCount);
    expect(wristOf(phone).hapticCount).toBe(1);
  });

  test("the watch's heart rate reaches the recording", async () => {
    const phone = await startedFromWatch();

    await phone.device.watch.app.beat(151);

    await waitFor(() => expect(progressOf(phone).heartRateBpm).toBe(151));
  });

  test("a pause that is repeated after the resume is dropped", async () => {
    const phone = await startedFromWatch();
    const [activityId, sentAtMs] = [progressOf(phone).activityId, nowMsOf(phone) + 1];
    const pause = writeLine({ type: "pause", activityId, sentAtMs });
    const resume = writeLine({ type: "resume", activityId, sentAtMs: sentAtMs + 1 });

    const statuses = [];
    for (const line of [pause, resume, pause]) {
      await phone.device.watch.sendToPhone(line);
      statuses.push(wristOf(phone).figures.status);
    }

    expect(statuses).toEqual(["paused", "moving", "moving"]);
  });

  test("a finish meant for another activity is dropped", async () => {
    const phone = await startedFromWatch();
    const command = { activityId: phone.device.newId(), sentAtMs: nowMsOf(phone) + 1 };

    await phone.device.watch.sendToPhone(writeLine({ type: "finish", ...command }));

    expect(progressOf(phone).status).toBe("moving");
  });

  test("a command that wakes the app is obeyed without a screen", async () => {
    const phone = await startedFromWatch();

    await Promise.all([phone.restart(), phone.device.watch.app.press("pause")]);

    expect(progressOf(phone).status).toBe("paused");
  });

  test("a phone that stays at home gives way to the watch's recording", async () => {
    const phone = await startedFromWatch();
    const { watch } = phone.device;
    await watch.setPairing("installed");
    await watch.app.travel(KILOMETRE);
    await watch.setPairing("connected");

    await watch.app.press("finish");

    expect(await syncedActivities(phone)).toMatchObject([{ source: "watch", distanceM: 1000 }]);
    expect(progressOf(phone)).toBeNull();
  });

  test("a phone that stops measuring on the way gives way to the watch's recording", async () => {
    const phone = await startedFromWatch();
    const { watch } = phone.device;
    await travel(phone, trackFrom().east(1200).build());
    await watch.app.travel(trackFrom().east(2000).build());
    greetWatch(phone.session);

    await watch.app.press("finish");

    expect(await syncedActivities(phone)).toMatchObject([{ source: "watch", distanceM: 2000 }]);
    expect(progressOf(phone)).toBeNull();
  });

  test("finishing on the watch closes the phone's run screen", async () => {
    const phone = await openApp();
    await startRecording();
    await travel(phone, KILOMETRE);

    await act(() => phone.device.watch.app.press("finish"));

    expect(await see("Compete")).toBeOnTheScreen();
  });
});

test("a start that comes late starts nothing", async () => {
  const phone = await phoneThatMayLocate();
  const sentAtMs = nowMsOf(phone) - MINUTE_MS;

  await phone.device.watch.sendToPhone(writeLine({ type: "start", sport: "run", sentAtMs }));

  expect(progressOf(phone)).toBeNull();
});

test("a phone that may not locate still counts the cells of the watch's recording", async () => {
  const phone = await signedInPhone();
  await phone.device.watch.app.start("run");

  await phone.device.watch.app.travel(KILOMETRE);

  expect(progressOf(phone)).toBeNull();
  expect(wristOf(phone).figures.cells).toBeGreaterThan(0);
  expect(wristOf(phone).hapticCount).toBe(wristOf(phone).figures.cells);
});

describe("a workout recorded without the phone", () => {
  async function ranWithoutPhone(track = KILOMETRE) {
    const phone = await phoneThatMayLocate();
    const { watch } = phone.device;
    await watch.setPairing("installed");
    await watch.app.start("run");
    if (track) await watch.app.travel(track);
    await watch.app.press("finish");
    return phone;
  }

  async function comeHome(phone: Phone) {
    await phone.device.watch.setPairing("connected");
    await waitFor(() => expect(wristOf(phone).unconfirmed).toEqual([]));
  }

  test("is delivered once, with the watch as its source", async () => {
    const phone = await ranWithoutPhone();

    await comeHome(phone);

    expect(await syncedActivities(phone)).toMatchObject([
      { source: "watch", distanceM: 1000, syncState: "synced" },
    ]);
  });

  test("does not come back after it was deleted", async () => {
    const phone = await ranWithoutPhone();
    const [{ activityId, file }] = wristOf(phone).unconfirmed;
    await comeHome(phone);
    await deleteActivity(phone.session, activityId);

    await phone.device.watch.transferToPhone(file);

    expect(await syncedActivities(phone)).toEqual([]);
  });

  test("is not given to the next account on the phone", async () => {
    const phone = await ranWithoutPhone();
    await phone.core.auth.signOut();
    await phone.signIn();
    await phone.device.watch.setPairing("connected");

    await phone.device.watch.transferToPhone(wristOf(phone).unconfirmed[0].file);

    expect(await syncedActivities(phone)).toEqual([]);
    expect(wristOf(phone).unconfirmed).toHaveLength(1);
  });

  test("on a treadmill has the distance that the wrist measured", async () => {
    const phone = await signedInPhone();
    const [activityId, startAtMs] = [phone.device.newId(), nowMsOf(phone) - 10 * MINUTE_MS];
    const samples = Array.from({ length: 61 }, (_, index) => ({
      type: "sample",
      atMs: startAtMs + index * 5000,
      measuredM: index * 15,
    }));
    const lines = [{ type: "workout", activityId, sport: "treadmill", startAtMs }, ...samples];

    await phone.device.watch.transferToPhone(`${lines.map(writeLine).join("\n")}\n`);

    expect(await syncedActivities(phone)).toMatchObject([{ sport: "treadmill", distanceM: 900 }]);
  });

  test("is confirmed and not saved if it is empty", async () => {
    const phone = await ranWithoutPhone(null);

    await comeHome(phone);

    expect(await syncedActivities(phone)).toEqual([]);
  });
});

describe("Integrations", () => {
  test("follows the watch's state", async () => {
    const phone = await openApp();
    await openFromMenu("Integrations");
    await see(/Connected. Start an activity/);

    await phone.device.watch.setPairing("appMissing");

    expect(await see(/Install Stomp on your watch/)).toBeOnTheScreen();
  });

  test("asks for an update when the watch speaks a newer version", async () => {
    const phone = await openApp();
    await phone.device.watch.sendToPhone("2 hello");

    await openFromMenu("Integrations");

    expect(await see(/Update Stomp on this phone/)).toBeOnTheScreen();
  });
});
