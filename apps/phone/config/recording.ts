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
  ],
  // The task manager's jobs are persisted, which takes the boot permission.
  android: { permissions: ["RECEIVE_BOOT_COMPLETED", "POST_NOTIFICATIONS"] },
};
