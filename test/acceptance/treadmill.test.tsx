import { openApp, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { startRecording } from "@stomp/dev/testing/recording";
import { openTab, press, see, type } from "@stomp/dev/testing/screen";
import { MINUTE_MS } from "@stomp/rules/time";
import { screen } from "@testing-library/react-native";

async function openWithLocationDenied() {
  const phone = await signedInPhone();
  phone.device.location.state.setState({ access: "denied" });
  await phone.show();
  return phone;
}

async function takeStepsForAnHour({ device, tools }: Phone, steps: number) {
  await startRecording("Treadmill");
  await tools.moveClockTo(device.clock.nowMs() + 60 * MINUTE_MS);
  device.stepCounter.addSteps(steps);
}

async function saveAndUpload(phone: Phone) {
  await see("Discard");
  await press("Save");
  await see("Today");
  await phone.sync();
  return (await phone.session.api.activities.list({})).items[0];
}

test("with location denied, only the treadmill is offered", async () => {
  await openWithLocationDenied();

  await openTab("Record");

  await see("Location is off for Stomp");
  expect(screen.getByRole("button", { name: "Treadmill" })).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: /^(Run|Walk|Hike|Ride)$/ })).toEqual([]);
});

test("a treadmill session saves with cadence and captures no cells", async () => {
  const phone = await openWithLocationDenied();

  await takeStepsForAnHour(phone, 9600);
  await press("Finish");

  expect(await saveAndUpload(phone)).toMatchObject({
    sport: "treadmill",
    distanceM: 9120,
    avgCadence: expect.closeTo(160, -0.5),
    cells: { captured: 0, contested: 0, private: 0 },
  });
});

async function correctAnHourTo(distanceKm: string) {
  const phone = await openApp();
  await takeStepsForAnHour(phone, 10_000);
  await press("Finish");
  await press("Correct the distance");
  await type("Distance in km", distanceKm);
  await press("Save");
  return phone;
}

test("a corrected treadmill distance is saved", async () => {
  const phone = await correctAnHourTo("12,5");

  expect(await saveAndUpload(phone)).toMatchObject({ distanceM: 12_500 });
});

test("a corrected treadmill distance teaches the stride", async () => {
  const phone = await correctAnHourTo("12,5");
  await saveAndUpload(phone);

  await takeStepsForAnHour(phone, 8000);

  expect(await see("kilometres: 10.00")).toBeOnTheScreen();
});
