import { newPhone, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { travel } from "@stomp/dev/testing/recording";
import { openTab, press, see } from "@stomp/dev/testing/screen";
import { moveToNoon, uploadRun } from "@stomp/dev/testing/uploads";
import { TOWN_CENTRE } from "@stomp/dev/town/streets";
import { centreOf, moveBy } from "@stomp/rules/geo";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { waitFor } from "@testing-library/react-native";
import type { StreetMapProps } from "../device/streetMap";

/** What the system's map was last asked to draw. */
let drawn: StreetMapProps;

function noteDrawing(props: StreetMapProps): null {
  drawn = props;
  return null;
}

function runEast(phone: Phone, distanceM: number) {
  return travel(phone, trackFrom(TOWN_CENTRE).east(distanceM).build());
}

async function openMap(phone: Phone): Promise<void> {
  Object.assign(phone.device, { StreetMap: noteDrawing });
  phone.device.location.state.setState({ access: "always" });
  await phone.show();
  await openTab("Map");
}

async function openMapInTown(): Promise<Phone> {
  const phone = await signedInPhone();
  await openMap(phone);
  await see("Finding you");
  await runEast(phone, 30);
  await see("Plan a 5 km conquest");
  await waitFor(() => expect(phone.session.queryClient.isFetching()).toBe(0));
  return phone;
}

beforeAll(async () => moveToNoon(await newPhone()));

test("a new position moves the dot without rendering the tab again", async () => {
  const phone = await openMapInTown();
  const before = drawn;

  await runEast(phone, 60);

  expect(drawn.pins?.[0]?.position.lon).toBeCloseTo(moveBy(TOWN_CENTRE, 60, 0).lon, 4);
  // Each render of the tab makes this handler anew.
  expect(drawn.onPress).toBe(before.onPress);
});

test("the map leaves the place of the last run once the athlete is found", async () => {
  const phone = await signedInPhone();
  await uploadRun(phone, { from: moveBy(TOWN_CENTRE, 0, 50_000), distanceM: 1000 });
  await phone.sync();
  await openMap(phone);
  await see("Plan a 5 km conquest");

  await runEast(phone, 30);

  expect(centreOf(drawn.focus).lat).toBeCloseTo(TOWN_CENTRE.lat, 3);
});

test("locating goes to the latest position", async () => {
  const phone = await openMapInTown();
  await runEast(phone, 600);

  await press("Show where I am");

  expect(centreOf(drawn.focus).lon).toBeCloseTo(moveBy(TOWN_CENTRE, 600, 0).lon, 4);
});

test("the Routes layer shows the whole of the nearest route", async () => {
  const author = await signedInPhone();
  const { id } = await uploadRun(author, { from: TOWN_CENTRE, distanceM: 6000, daysAgo: 2 });
  await author.session.api.routes.publish({ activityId: id, name: "High Street" });
  await openMapInTown();

  await press("Routes");
  await see("High Street");

  const points = drawn.lines![0]!.points;
  expect(drawn.focus.west).toBeLessThan(points[0]!.lon);
  expect(drawn.focus.east).toBeGreaterThan(points.at(-1)!.lon);
});
