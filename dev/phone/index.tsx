import { App } from "@stomp/phone/src/app/App";
import { createCore } from "@stomp/phone/src/app/createCore";
import { buildSetting } from "@stomp/phone/src/native/base/buildSetting";
import { createNativeDevice } from "@stomp/phone/src/native/nativeDevice";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Alert } from "react-native";
import { createFakeBilling } from "../device/fakeBilling";
import { createFakeLocation } from "../device/fakeLocation";
import { startGpsReplay } from "../device/gpsReplay";
import { DEV_PORTS } from "../ports";

// The dev server runs on the computer that serves this bundle.
const computer = Constants.expoConfig?.hostUri?.split(":")[0];
const device = createNativeDevice(
  buildSetting("serverUrl") ?? `http://${computer}:${DEV_PORTS.server}`,
);

// A phone cannot reach the server's clock, so its replay runs at the real pace.
const realTime = { clock: device.clock, moveClockTo: async () => {} };
const location = createFakeLocation(realTime);
startGpsReplay(location, realTime, 1);

// The dev server's fake payments have no page to open.
const openPaymentPage = async () =>
  Alert.alert("Fake payment", "Approve or reject it with the controls beside the preview.");

const core = createCore({
  ...device,
  location,
  billing: createFakeBilling(device),
  openPaymentPage,
});
registerRootComponent(() => <App core={core} />);
