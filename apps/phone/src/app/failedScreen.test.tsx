import { signedInPhone } from "@stomp/dev/testing/phone";
import { startRecording, travel } from "@stomp/dev/testing/recording";
import { openTab, press, see } from "@stomp/dev/testing/screen";
import { moveBy } from "@stomp/rules/geo";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { act } from "@testing-library/react-native";
import { createStore, useStore } from "zustand";

const MAP_ERROR = new Error("The map cannot be drawn.");

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, "error").mockImplementation());
afterEach(() => void jest.restoreAllMocks());

async function openWithFragileMap() {
  const phone = await signedInPhone();
  const reportError = jest.fn();
  const isBroken = createStore(() => false);
  function StreetMap(): null {
    if (useStore(isBroken)) throw MAP_ERROR;
    return null;
  }
  Object.assign(phone.device, { StreetMap, reportError });
  await phone.show();
  return {
    phone,
    reportError,
    mendMap: () => isBroken.setState(false),
    async breakMap() {
      await act(async () => isBroken.setState(true));
      await see("Couldn't show this screen");
    },
  };
}

async function failRunScreenAt500M() {
  const app = await openWithFragileMap();
  await startRecording();
  await travel(app.phone, trackFrom().east(500).build());
  await app.breakMap();
  return app;
}

test("a screen's error goes to the crash reporter", async () => {
  const { reportError } = await failRunScreenAt500M();

  expect(reportError).toHaveBeenCalledWith(MAP_ERROR);
});

test("a failed screen comes back when it is tried again", async () => {
  const { mendMap } = await failRunScreenAt500M();

  mendMap();
  await press("Try again");

  expect(await see("kilometres: 0.50")).toBeOnTheScreen();
});

test("a recording goes on while its screen has failed", async () => {
  const { phone, mendMap } = await failRunScreenAt500M();

  await travel(
    phone,
    trackFrom(moveBy(HOME, 500, 0))
      .east(300)
      .build(),
  );
  mendMap();
  await press("Try again");

  expect(await see("kilometres: 0.80")).toBeOnTheScreen();
});

test("the way back from a failed screen leads to tabs that still work", async () => {
  await failRunScreenAt500M();

  await press("Back");
  await openTab("Social");

  expect(await see(/0\.50 km/)).toBeOnTheScreen();
});

test("a failed tab keeps the tab bar", async () => {
  const { phone, breakMap } = await openWithFragileMap();
  await startRecording();
  await travel(phone, trackFrom().east(500).build());
  await press("Finish");
  await press("Save");
  await openTab("Map");

  await breakMap();

  expect(await see("Compete")).toBeOnTheScreen();
});
