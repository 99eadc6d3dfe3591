import { STATUS_BAR_ICON, type NativeNeeds } from "./nativeNeeds";

export const recordingNeeds: NativeNeeds = {
  plugins: [
    [
      "expo-location",
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: STATUS_BAR_ICON,
      },
    ],
    "expo-sensors",
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["react-native-ble-plx", { modes: ["central"], neverForLocation: true }],
  ],
  // For voice cues on a locked iPhone. expo-audio's own switch would add a media service on Android.
  ios: { infoPlist: { UIBackgroundModes: ["audio"] } },
  // The task manager's jobs are persisted, which takes the boot permission.
  android: {
    permissions: ["RECEIVE_BOOT_COMPLETED", "POST_NOTIFICATIONS", "ACTIVITY_RECOGNITION"],
  },
};
