import { bboxOf } from "@stomp/contract/territory/endpoints";
import { readMap } from "@stomp/dev/testing/mapView";
import { openApp, type Phone } from "@stomp/dev/testing/phone";
import { recordAndSave, startRecording, travel } from "@stomp/dev/testing/recording";
import { openFromMenu, press, see } from "@stomp/dev/testing/screen";
import { boundsAround } from "@stomp/rules/geo";
import { metresOfWeight } from "@stomp/rules/territory/shares";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { fireEvent, screen } from "@testing-library/react-native";

const WALKING_MPS = 1.25;
const oneKilometre = trackFrom().east(1000, WALKING_MPS).build();

async function ownMetresByCell({ session }: Phone) {
  const { cells } = await readMap(session, bboxOf(boundsAround(HOME, 2000)));
  const own = cells.filter(({ ownWeight }) => ownWeight > 0).sort((a, b) => a.key - b.key);
  // A walk that ends just before midnight has lost a thirtieth by the time it is read.
  return own.map(({ ownWeight }) => Math.round(metresOfWeight(ownWeight) / 25) * 25);
}

test("an empty History offers to record", async () => {
  await openApp();

  await openFromMenu("History");

  expect(await see("Record your first run to claim cells.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Record" })).toBeOnTheScreen();
});

test("a saved 1 km walk is in History, earns XP and holds a share of its cells", async () => {
  const phone = await openApp();

  await recordAndSave(phone, oneKilometre, "Walk");

  const { xp } = await phone.session.api.account.get();
  expect(xp).toBeGreaterThanOrEqual(10);
  expect(await see(`${xp} XP`)).toBeOnTheScreen();
  await openFromMenu("History");
  expect(await see("1.00 km")).toBeOnTheScreen();
  expect(await ownMetresByCell(phone)).toEqual([150, 150, 150, 150, 150, 150, 100]);
});

test("standing still for 15 seconds pauses the recording and counts as paused time", async () => {
  const phone = await openApp();
  await startRecording();

  await travel(phone, trackFrom().east(200).stand(15).build());

  expect(await see("Paused while you stand still")).toBeOnTheScreen();
  await travel(phone, trackFrom(trackFrom().east(200).build().fixes.at(-1)).east(100).build());
  await press("Finish");
  expect(await see(/^paused: 0:[1-5]\d$/)).toBeOnTheScreen();
});

test("trimming the first 200 m of a saved activity shortens it and updates its cells", async () => {
  const phone = await openApp();
  await recordAndSave(phone, oneKilometre, "Walk");
  await press("1.00 km");
  await press("Edit");

  const handle = await see("Start of the selection");
  for (let step = 0; step < 4; step++)
    fireEvent(handle, "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  await press("Apply");
  await see("Delete activity");
  await phone.sync();

  expect(await see("0.80 km")).toBeOnTheScreen();
  expect(await ownMetresByCell(phone)).toEqual([100, 150, 150, 150, 150, 100]);
});
