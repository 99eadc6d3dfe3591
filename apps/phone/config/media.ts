import type { NativeNeeds } from "./nativeNeeds";

const CAMERA_REASON =
  "Stomp uses the camera for the photos that you take and the codes that you scan.";
const LIBRARY_REASON = "Stomp uses only the photos that you choose, such as of a meal or a result.";

export const mediaNeeds: NativeNeeds = {
  plugins: [
    [
      "expo-camera",
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
  ],
  // react-native-image-picker has no config plugin.
  ios: { infoPlist: { NSPhotoLibraryUsageDescription: LIBRARY_REASON } },
};
