import type { NativeNeeds } from "./nativeNeeds";

export const mediaNeeds: NativeNeeds = {
  plugins: [["expo-camera", { microphonePermission: false, recordAudioAndroid: false }]],
};
