import { newPhone, openApp, signedInPhone } from "@stomp/dev/testing/phone";
import { travel } from "@stomp/dev/testing/recording";
import { openFromMenu, openTab, press, see, type } from "@stomp/dev/testing/screen";
import { moveToNoon, uploadRun } from "@stomp/dev/testing/uploads";
import { TOWN_CENTRE } from "@stomp/dev/town/streets";
import { moveBy } from "@stomp/rules/geo";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { screen } from "@testing-library/react-native";

beforeAll(async () => {
  await moveToNoon(await newPhone());
  const author = await signedInPhone();
  const { id } = await uploadRun(author, {
    from: moveBy(TOWN_CENTRE, -2500, 0),
    distanceM: 5500,
    daysAgo: 20,
  });
  await author.session.api.routes.publish({ activityId: id, name: "High Street" });
});

async function openMapAtTownSquare() {
  const phone = await openApp();
  await openTab("Map");
  await press("Search for a place");
  await type("Search for a place", "square");
  await press("Town Square");
  return phone;
}

async function openHighStreet() {
  const phone = await openMapAtTownSquare();
  await press("Routes");
  await press("High Street");
  return phone;
}

test("an activity can be published as a route", async () => {
  const phone = await openApp();
  await uploadRun(phone, { distanceM: 3000 });
  await phone.sync();
  await press("3.00 km");

  await press("Publish as a route");
  await type("Route name", "Canal path");
  await press("Publish");

  await see("Your route is on the map.");
  await press("Back");
  await openFromMenu("Routes");
  await press("Mine");
  expect(await see("Canal path")).toBeOnTheScreen();
});

test("a route found on the map can be rated", async () => {
  await openHighStreet();

  await press("4 stars");

  expect(await see("Rated 4.0 of 5")).toBeOnTheScreen();
});

test("leaving a started route gives one cue, and coming back another", async () => {
  const phone = await openHighStreet();
  await press("Start this route");
  await see("Pause");
  await travel(phone, trackFrom(TOWN_CENTRE).east(100).build());

  await travel(
    phone,
    trackFrom(moveBy(TOWN_CENTRE, 100, 0))
      .north(100)
      .build(),
  );
  expect(await see("You're off course")).toBeOnTheScreen();
  await travel(
    phone,
    trackFrom(moveBy(TOWN_CENTRE, 100, 100))
      .north(-100)
      .build(),
  );

  const spoken = JSON.stringify(phone.device.voice.spoken.getState());
  expect(spoken.match(/off course|on course/g).sort()).toEqual(["off course", "on course"]);
  expect(screen.queryByText("You're off course")).toBeNull();
});

test("a conquest names what it would win and starts a recording", async () => {
  await openMapAtTownSquare();

  await press("Plan a 5 km conquest");
  expect(await see(/^\d+ to capture$/)).toBeOnTheScreen();
  await press("Start this conquest");

  expect(await see("Pause")).toBeOnTheScreen();
});

test("a distance with nothing to win says what to try", async () => {
  await openMapAtTownSquare();
  await press("Plan a 5 km conquest");

  await press("Distance: 5 km");
  await press("21 km");

  expect(await see("Nothing to win at this distance")).toBeOnTheScreen();
});
