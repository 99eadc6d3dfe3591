import { openApp, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { startRecording, travel } from "@stomp/dev/testing/recording";
import { openTab, press, see, toggle } from "@stomp/dev/testing/screen";
import { moveBy } from "@stomp/rules/geo";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS, utcDayNumber } from "@stomp/rules/time";
import { act, screen, waitFor } from "@testing-library/react-native";
import { recorderOf } from "../recorder";

const spokenOn = (phone: Phone) => phone.device.voice.spoken.getState();

async function switchSetting(name: string) {
  await openTab("Record");
  await press("Recording settings");
  await toggle(name);
  await press("Back");
}

test("after a restart the app offers Resume and Finish, with what was run meanwhile", async () => {
  const phone = await openApp();
  await startRecording();

  await phone.restart();
  await phone.device.location.travel(trackFrom().east(500).build());
  await phone.show();

  expect(await see("0.50 km")).toBeOnTheScreen();
  expect(await see("Resume")).toBeOnTheScreen();
  expect(await see("Finish")).toBeOnTheScreen();
});

test("a recording goes on from the Summary without the way between", async () => {
  const phone = await openApp();
  await startRecording();
  await travel(phone, trackFrom().east(500).build());
  await press("Finish");

  await press("Go on recording");
  await see("Pause");
  await travel(
    phone,
    trackFrom(moveBy(HOME, 0, 1000))
      .east(300)
      .build(),
  );

  expect(await see("kilometres: 0.80")).toBeOnTheScreen();
});

test("a recording saved from elsewhere closes the run screen", async () => {
  const phone = await openApp();
  await startRecording();
  await travel(phone, trackFrom().east(100).build());

  await act(() => recorderOf(phone.session).save());

  expect(await see("Today")).toBeOnTheScreen();
});

test("a locked run screen has no way back", async () => {
  await openApp();
  await startRecording();

  await press("Lock");

  expect(screen.queryByLabelText("Back")).toBeNull();
});

test("a locked run screen still gives way to the Summary when the watch finishes", async () => {
  const phone = await openApp();
  await startRecording();
  await press("Lock");

  await act(() => recorderOf(phone.session).finish());

  expect(await see("Discard")).toBeOnTheScreen();
});

test("a GPS that has gone silent is shown", async () => {
  const phone = await openApp();
  await startRecording();

  await phone.tools.moveClockTo(phone.device.clock.nowMs() + 40_000);

  expect(await see("The GPS has gone silent")).toBeOnTheScreen();
});

test("approximate location is explained and starts nothing", async () => {
  const phone = await openApp();
  phone.device.location.state.setState({ answer: "approximate" });

  await openTab("Record");
  await press("Start");

  expect(await see("Stomp gets only your approximate location")).toBeOnTheScreen();
  expect(phone.device.location.state.getState().isTracking).toBe(false);
});

test("other tabs show a bar that leads back", async () => {
  await openApp();
  await startRecording();
  await press("Back");
  await openTab("Home");

  await press(/^Back to the recording/);

  expect(await see("Pause")).toBeOnTheScreen();
});

test("a lap counts from its mark", async () => {
  const phone = await openApp();
  await startRecording();
  await travel(phone, trackFrom().east(500).build());

  await press("Lap");
  await travel(
    phone,
    trackFrom(moveBy(HOME, 500, 0))
      .east(200)
      .build(),
  );

  expect(await see(/^Lap 2 · 0\.20 km/)).toBeOnTheScreen();
});

test("the chosen figures are shown in the chosen order", async () => {
  await openApp();
  await startRecording();
  await press("Recording settings");
  await press("Run");

  await press("Hide: Cadence");
  await press("Show: Climb");
  await press("Move up: Moving time");
  await press("Back");
  await press("Back");

  const labels = await screen.findAllByText(/^(kilometres|moving time|cadence|climb)$/);
  expect(labels.flatMap(({ children }) => children)).toEqual([
    "moving time",
    "kilometres",
    "climb",
  ]);
});

test("each kilometre is spoken with its pace and cells, with no screen mounted", async () => {
  const phone = await signedInPhone();
  await recorderOf(phone.session).start({ sport: "run" });

  await phone.device.location.travel(trackFrom().east(1010).build());

  expect(spokenOn(phone).at(-1)).toMatch(
    /^One kilometre in 6 minutes 4\d seconds\. Average pace 6 minutes 4\d seconds per kilometre\. 4 cells captured\.$/,
  );
});

test("a pause is spoken", async () => {
  const phone = await openApp();
  await startRecording();

  await press("Pause");

  expect(spokenOn(phone)).toEqual(["Recording started.", "Paused."]);
});

test("with voice cues off, a pause is only felt", async () => {
  const phone = await openApp();
  await switchSetting("Voice cues");
  await startRecording();

  await press("Pause");

  expect(spokenOn(phone)).toEqual([]);
  expect(phone.device.haptics.played.at(-1)).toBe("tap");
});

test("with auto-pause off, standing counts as moving time", async () => {
  const phone = await openApp();
  await switchSetting("Auto-pause");
  await startRecording();

  await travel(phone, trackFrom().east(150).stand(120).build());

  expect(await see(/^moving time: 3:/)).toBeOnTheScreen();
});

test("the screen is kept on when the athlete has asked for it", async () => {
  const phone = await openApp();
  await switchSetting("Keep the screen on");

  await startRecording();

  expect(phone.device.isKeptAwake.getState()).toBe(true);
});

async function startCountdown() {
  await switchSetting("Countdown");
  await press("Start");
  await see("Start now");
}

test("locking the phone during the countdown starts the recording", async () => {
  const phone = await openApp();
  await startCountdown();

  await act(async () => phone.device.foreground.set(false));

  expect(recorderOf(phone.session).state.getState().recording).not.toBeNull();
});

test("tracking begins with the countdown, while Android still allows it", async () => {
  const phone = await openApp();

  await startCountdown();

  expect(phone.device.location.state.getState().isTracking).toBe(true);
});

test("cancelling the countdown ends the tracking", async () => {
  const phone = await openApp();
  await startCountdown();

  await press("Cancel");

  await waitFor(() => expect(phone.device.location.state.getState().isTracking).toBe(false));
});

test("an app that was ended during the countdown stops tracking when it is next started", async () => {
  const phone = await signedInPhone();
  phone.device.location.state.setState({ isTracking: true });

  await phone.restart();

  expect(phone.device.location.state.getState().isTracking).toBe(false);
});

test("the run screen rests while the phone is locked, and then catches up", async () => {
  const phone = await openApp();
  await startRecording();
  await act(async () => phone.device.foreground.set(false));
  await travel(phone, trackFrom().east(500).build());
  expect(await see("kilometres: 0.00")).toBeOnTheScreen();

  await act(async () => phone.device.foreground.set(true));

  expect(await see("kilometres: 0.50")).toBeOnTheScreen();
});

test("a rival's cell says how much more takes it", async () => {
  const start = moveBy(HOME, 0, 30_000);
  const rival = await signedInPhone();
  // Both runs fall on one day, so the rival's share has not begun to fade.
  await rival.tools.moveClockTo((utcDayNumber(rival.device.clock.nowMs()) + 1) * DAY_MS);
  await recorderOf(rival.session).start({ sport: "run" });
  await rival.device.location.travel(trackFrom(start).north(3000).build());
  await recorderOf(rival.session).save();
  await rival.session.sync.run();
  const phone = await openApp();
  await startRecording();

  await travel(phone, trackFrom(start).north(1525).build());

  expect(await see("80 m more takes this cell")).toBeOnTheScreen();
});

test("a paired strap gives its heart rate again after the connection drops", async () => {
  const { device, session } = await openApp();
  await startRecording();
  await press("Recording settings");
  await press("Heart-rate strap");
  await press("Search for straps");
  await press("Chest strap");
  await see("Waiting for the strap");

  device.straps.dropConnection();
  await waitFor(() => expect(device.straps.isConnected()).toBe(true));
  await act(async () => device.straps.beat(152));

  await waitFor(() =>
    expect(recorderOf(session).state.getState().progress?.heartRateBpm).toBe(152),
  );
});
