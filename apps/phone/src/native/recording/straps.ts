import { heartRateOfMeasurement } from "@stomp/rules/recording/heartRateMeasurement";
import { toByteArray } from "base64-js";
import { PermissionsAndroid, Platform } from "react-native";
import { BleManager, State, type Device, type Subscription } from "react-native-ble-plx";
import type { HeartRateStraps, StrapListener } from "../../device/recording";

const HEART_RATE_SERVICE = "0000180d-0000-1000-8000-00805f9b34fb";
const HEART_RATE_MEASUREMENT = "00002a37-0000-1000-8000-00805f9b34fb";
const ANDROID_12 = 31;

let createdManager: BleManager | undefined;

/** Made on first use, because making it is what has iOS ask for the permission. */
function manager(): BleManager {
  return (createdManager ??= new BleManager());
}

export const straps: HeartRateStraps = {
  async requestAccess() {
    if (Platform.OS === "android" && !(await requestAndroidPermissions(Platform.Version)))
      return "denied";
    const state = await settledState();
    if (state === State.Unauthorized) return "denied";
    return state === State.PoweredOn ? "granted" : "off";
  },

  scan(onFound) {
    void manager().startDeviceScan([HEART_RATE_SERVICE], null, (_error, device) => {
      if (device) onFound({ id: device.id, name: device.localName ?? device.name });
    });
    return () => void manager().stopDeviceScan();
  },

  connect(strapId, listener) {
    let isWanted = true;
    let disconnection: Subscription | undefined;

    async function open(): Promise<void> {
      await settledState();
      if (!isWanted) return;
      const device = await manager().connectToDevice(strapId, { autoConnect: true });
      // Any sooner, the end of the connection before this one would be taken for the end of this.
      disconnection = device.onDisconnected(listener.onLost);
      await listenTo(device, listener);
    }

    open().catch(listener.onLost);
    return () => {
      isWanted = false;
      disconnection?.remove();
      // This is refused when the connection has already ended, which is just as good.
      manager()
        .cancelDeviceConnection(strapId)
        .catch(() => {});
    };
  },
};

async function listenTo(device: Device, { onHeartRate, onLost }: StrapListener): Promise<void> {
  await device.discoverAllServicesAndCharacteristics();
  device.monitorCharacteristicForService(
    HEART_RATE_SERVICE,
    HEART_RATE_MEASUREMENT,
    (error, measurement) => {
      if (error) return onLost();
      const bpm = heartRateOfMeasurement(toByteArray(measurement?.value ?? ""));
      if (bpm !== null) onHeartRate(bpm);
    },
  );
}

function settledState(): Promise<State> {
  return new Promise((resolve) => {
    const subscription = manager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

async function requestAndroidPermissions(apiLevel: number): Promise<boolean> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple(
    apiLevel >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  return Object.values(answers).every((answer) => answer === PermissionsAndroid.RESULTS.GRANTED);
}
