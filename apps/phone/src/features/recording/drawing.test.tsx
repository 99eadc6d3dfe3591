import { openApp, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { recordAndSave, startRecording, travel } from "@stomp/dev/testing/recording";
import { openTab, press, see } from "@stomp/dev/testing/screen";
import { moveBy } from "@stomp/rules/geo";
import { cellAt, cellCentre } from "@stomp/rules/territory/grid";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { screen, waitFor } from "@testing-library/react-native";
import type { MapProps } from "../../device/streetMap";
import { MapView } from "../../ui/map/MapView";

const MID_CELL = cellCentre(cellAt(HOME));

const mapOnScreen = () => screen.UNSAFE_getAllByType(MapView).at(-1)!.props as MapProps;

/** A part that is drawn again gets new props. */
const propsOf = async (name: string) => (await see(name)).props;

const stepEast = (phone: Phone, fromM: number) =>
  travel(
    phone,
    trackFrom(moveBy(MID_CELL, fromM, 0))
      .east(25)
      .build(),
  );

async function openRecordTab() {
  const phone = await signedInPhone();
  phone.device.location.state.setState({ access: "always" });
  await phone.show();
  await openTab("Record");
  await see("Finding GPS");
  await stepEast(phone, 0);
  await see("GPS good");
  return phone;
}

test("a fix moves the Record tab's dot and leaves its controls alone", async () => {
  const phone = await openRecordTab();
  const [start, { pins }] = [await propsOf("Start"), mapOnScreen()];

  await stepEast(phone, 25);

  expect(mapOnScreen().pins).not.toEqual(pins);
  expect(await propsOf("Start")).toBe(start);
});

test("choosing the treadmill puts the GPS away", async () => {
  await openRecordTab();

  await press("Treadmill");

  expect(screen.queryByText("GPS good")).toBeNull();
});

async function startOffline() {
  const phone = await openApp();
  await phone.setOnline(false);
  await startRecording();
  await stepEast(phone, 0);
  return phone;
}

test("a fix leaves the run screen's bar and controls alone", async () => {
  const phone = await startOffline();
  const [gps, finish] = [await propsOf("GPS good"), await propsOf("Finish")];

  await stepEast(phone, 25);

  await see("kilometres: 0.05");
  expect(await propsOf("GPS good")).toBe(gps);
  expect(await propsOf("Finish")).toBe(finish);
});

test("a fix that changes no cell's look keeps the run map's shapes", async () => {
  const phone = await startOffline();
  await stepEast(phone, 25);
  const { shapes } = mapOnScreen();

  await travel(
    phone,
    trackFrom(moveBy(MID_CELL, 50, 0))
      .north(25)
      .build(),
  );

  expect(shapes).toHaveLength(1);
  expect(mapOnScreen().shapes).toBe(shapes);
});

test("an activity saved offline shows its likely cells", async () => {
  const phone = await openApp();
  await phone.setOnline(false);
  await recordAndSave(phone, trackFrom().east(2000).build());

  await press("2.00 km");

  await see("Edit");
  await waitFor(() => expect(mapOnScreen().shapes).not.toHaveLength(0));
});
