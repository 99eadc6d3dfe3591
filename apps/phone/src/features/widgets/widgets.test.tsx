import { openApp, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { press, see } from "@stomp/dev/testing/screen";
import { uploadRun } from "@stomp/dev/testing/uploads";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { utcDay } from "@stomp/rules/time";
import { act, waitFor } from "@testing-library/react-native";
import { saveRecords } from "../../data/records";
import { recorderOf } from "../recording/recorder";
import { addAgendaSource } from "../schedule/agenda";
import { blankFace } from "./blankFace";

const widgetsOf = ({ device }: Phone) => device.widgets.shown.getState();
const lockScreenOf = ({ device }: Phone) => device.lockScreen.shown.getState();

function drink({ session, device }: Phone, ml: number) {
  const atMs = Math.round(device.clock.nowMs());
  const day = utcDay(atMs);
  return saveRecords(session, [
    { kind: "drink", id: device.newId(), day, body: { day, atMs, ml } },
  ]);
}

async function homeAfterRun() {
  const phone = await signedInPhone();
  await uploadRun(phone, { distanceM: 3000 });
  await phone.session.sync.run();
  await phone.show();
  await waitFor(() => expect(widgetsOf(phone).territory.now.caption).toBe("cells held"));
  return phone;
}

describe("home-screen widgets", () => {
  test("a run shows in the streak, the level and the territory", async () => {
    const { today, territory } = widgetsOf(await homeAfterRun());

    expect(today.now).toMatchObject({ figure: "1", caption: "day in a row" });
    expect(today.now.title).toMatch(/^LEVEL \d/);
    expect(Number(territory.now.figure)).toBeGreaterThan(10);
    expect(territory.now.grid[4]).not.toContain("line");
  });

  test("a drink shows today and is gone from tomorrow's face", async () => {
    const phone = await signedInPhone();

    await drink(phone, 500);

    await waitFor(() => expect(widgetsOf(phone).today.now.gauges[1].label).toBe("0.5 L water"));
    expect(widgetsOf(phone).today.later[0].face.gauges[1].label).toBe("0.0 L water");
  });

  test("the next workout is the first that is not done", async () => {
    const phone = await signedInPhone();
    const workout = { day: "2027-03-02", startAtMs: null, sport: "run" };
    const items = [
      { ...workout, title: "Easy run", isDone: true },
      { ...workout, title: "Long run", isDone: false },
    ];
    addAgendaSource(phone.session, { topics: ["plan"], read: async () => items });

    await phone.session.write(["plan"], async () => {});

    await waitFor(() => expect(widgetsOf(phone).today.now.footer).toMatch(/^Long run · Tue/));
  });

  test("signing out clears them, also with a refresh under way", async () => {
    const phone = await homeAfterRun();
    const blank = { now: blankFace({ language: "en" }), later: [] };

    await act(async () => {
      await drink(phone, 500);
      await phone.core.auth.signOut();
    });

    expect(widgetsOf(phone)).toEqual({ today: blank, territory: blank });
  });

  test("the territory widget starts the app on My territory", async () => {
    const phone = await homeAfterRun();
    await phone.restart();

    phone.device.widgets.tap(widgetsOf(phone).territory.now);
    await phone.show();

    expect(await see("Lifetime")).toBeOnTheScreen();
  });

  test("the today widget leads back to Home", async () => {
    const phone = await openApp();
    await press("Menu");
    await see("Integrations");

    await act(async () => phone.device.widgets.tap(widgetsOf(phone).today.now));

    expect(await see("Today")).toBeOnTheScreen();
  });
});

describe("the lock screen", () => {
  async function midRun() {
    const phone = await signedInPhone();
    await recorderOf(phone.session).start({ sport: "run" });
    await phone.device.location.travel(trackFrom().east(1000).build());
    await waitFor(() => expect(lockScreenOf(phone).distance).toBe("1.00 km"));
    return phone;
  }

  test("shows the time, pace and cells", async () => {
    expect(lockScreenOf(await midRun())).toMatchObject({
      time: expect.stringMatching(/^6:4\d$/),
      countsFromMs: expect.any(Number),
      tempo: "6:40 /km",
      cells: expect.stringMatching(/^[2-7] cells$/),
    });
  });

  test("stops its clock in a pause", async () => {
    const phone = await midRun();

    await recorderOf(phone.session).pause();

    await waitFor(() =>
      expect(lockScreenOf(phone)).toMatchObject({ title: "Run · Paused", countsFromMs: null }),
    );
  });

  test("comes back after a relaunch", async () => {
    const phone = await midRun();
    await phone.device.lockScreen.hide();

    await phone.restart();

    await waitFor(() => expect(lockScreenOf(phone)).toMatchObject({ distance: "1.00 km" }));
  });

  test("opens the run screen", async () => {
    const phone = await midRun();

    phone.device.widgets.tap(lockScreenOf(phone));
    await phone.show();

    expect(await see("Pause")).toBeOnTheScreen();
  });

  test.each([
    ["the activity", (phone: Phone) => recorderOf(phone.session).finish()],
    ["a sign-out", (phone: Phone) => phone.core.auth.signOut()],
  ])("ends with %s", async (_, end) => {
    const phone = await midRun();

    await end(phone);

    await waitFor(() => expect(lockScreenOf(phone)).toBeNull());
  });

  test("left over from a recording that has ended is removed at launch", async () => {
    const phone = await signedInPhone();
    await phone.device.lockScreen.show({ title: "Run" });

    await phone.restart();

    await waitFor(() => expect(lockScreenOf(phone)).toBeNull());
  });
});
