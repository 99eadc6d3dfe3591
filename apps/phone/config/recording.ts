import type { NativeNeeds } from "./nativeNeeds";

const LOCATION_REASON =
  "Stomp records your route to measure it and capture cells, also with the screen locked.";

export const recordingNeeds: NativeNeeds = {
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: LOCATION_REASON,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-sensors",
      {
        motionPermission:
          "Stomp counts your steps for cadence, treadmill distance and your daily total.",
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "react-native-ble-plx",
      {
        modes: ["central"],
        neverForLocation: true,
        bluetoothAlwaysPermission: "Stomp reads your heart rate from a strap.",
      },
    ],
  ],
  // For voice cues on a locked iPhone. expo-audio's own switch would add a media service on Android.
  ios: { infoPlist: { UIBackgroundModes: ["audio"] } },
  // The task manager's jobs are persisted, which takes the boot permission.
  android: {
    permissions: ["RECEIVE_BOOT_COMPLETED", "POST_NOTIFICATIONS", "ACTIVITY_RECOGNITION"],
  },
};
