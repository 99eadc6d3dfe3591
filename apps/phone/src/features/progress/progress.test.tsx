import { newPhone, openApp, signedInPhone } from "@stomp/dev/testing/phone";
import { openTab, press, see } from "@stomp/dev/testing/screen";
import { moveToNoon, uploadRun } from "@stomp/dev/testing/uploads";
import { boundsAround, moveBy } from "@stomp/rules/geo";
import { HOME } from "@stomp/rules/testing/tracks";
import { screen, waitFor } from "@testing-library/react-native";
import { fetchCells, readCellsIn } from "../territory/cellCache";

async function openAfterRuns(distanceM: number, daysAgoOfEach = [0], from = HOME) {
  const phone = await signedInPhone();
  const runs = [];
  for (const daysAgo of daysAgoOfEach)
    runs.push(await uploadRun(phone, { from, distanceM, daysAgo }));
  await phone.show();
  return { phone, run: runs[0] };
}

beforeAll(async () => moveToNoon(await newPhone()));

test("a new athlete's Home leads to the first recording", async () => {
  await openApp();

  await press("Capture your first cells");

  expect(await see("Start")).toBeOnTheScreen();
});

test("a run completes the missions that Home shows", async () => {
  const phone = await openApp();
  await see("Cover 6 km");

  await uploadRun(phone, { distanceM: 6000 });
  await phone.sync();

  expect(await see("Completed · +80 XP")).toBeOnTheScreen();
});

test("a streak longer than the first look back is counted whole", async () => {
  await openAfterRuns(3100, [...Array(18).keys()]);

  await press("Streak: 18 days");

  expect(await see("18 days in a row")).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/: Active day$/)).not.toHaveLength(0);
});

test("the XP history names the cause of each point", async () => {
  const { run } = await openAfterRuns(6000, [0], moveBy(HOME, 0, 1000));

  await press(/^LEVEL/);
  await press("XP history");

  expect(
    await see(`60 for 6.00 km · ${run.xp.cells} for ${run.cells.captured} cells`),
  ).toBeOnTheScreen();
  expect(await see("Cover 6 km")).toBeOnTheScreen();
});

test("an unlocked skin can be put on", async () => {
  const { phone } = await openAfterRuns(10_000, [40]);
  await press("LEVEL 1");
  await press("Skins");

  await press("Ember");

  const storedProgress = () => phone.session.api.sync.get({ kind: "progress", id: "me" });
  await waitFor(async () => expect((await storedProgress()).body.skin).toBe("ember"));
});

test("My territory shows what fades this week, also after a restart offline", async () => {
  const { phone, run } = await openAfterRuns(3000, [25], moveBy(HOME, 0, 3000));
  await see(/fading this week$/);
  await see("My territory");
  await phone.setOnline(false);
  await phone.restart();
  await phone.show();

  await press("My territory");

  expect(await see(`fading this week: ${run.cells.captured}`)).toBeOnTheScreen();
});

test("offline, the map has the cells that it has seen, from a street to a country", async () => {
  const { phone } = await openAfterRuns(3000);
  await fetchCells(phone.session, boundsAround(HOME, 1000));
  await see("My territory");
  await phone.setOnline(false);

  await openTab("Map");

  expect(await see("Showing saved cells")).toBeOnTheScreen();
  expect((await readCellsIn(phone.session, boundsAround(HOME, 500))).size).toBeGreaterThan(0);
  expect((await readCellsIn(phone.session, boundsAround(HOME, 900_000))).size).toBeGreaterThan(0);
});
