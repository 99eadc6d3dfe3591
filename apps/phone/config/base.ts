import type { NativeNeeds } from "./nativeNeeds";
import { permissionReasonsIn } from "./permissionReasons";

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const NUMBER_FONT_FILE =
  require.resolve("@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf");
// iOS knows a font by the name inside its file, so Android is given the same one.
const androidFont = {
  fontFamily: "BarlowCondensed-Bold",
  fontDefinitions: [{ path: NUMBER_FONT_FILE, weight: 700 }],
};

const buildProperties = {
  // Built with Xcode 27, an app without scenes is stopped at launch.
  ios: { enableSceneSupport: true },
  // Health Connect's minimum.
  android: { minSdkVersion: 26 },
};

export const baseNeeds: NativeNeeds = {
  plugins: [
    ["expo-build-properties", buildProperties],
    "expo-localization",
    ["expo-font", { ios: { fonts: [NUMBER_FONT_FILE] }, android: { fonts: [androidFont] } }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-maps", { androidGoogleMapsApiKey }],
  ],
  ios: { infoPlist: permissionReasonsIn("en") },
  locales: { pt: { ios: permissionReasonsIn("pt") }, es: { ios: permissionReasonsIn("es") } },
  android: { blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"] },
  extra: {
    serverUrl: process.env.STOMP_SERVER_URL?.replace(/\/$/, ""),
    privacyPolicyUrl: process.env.PRIVACY_POLICY_URL,
    termsUrl: process.env.TERMS_URL,
    androidGoogleMapsApiKey,
  },
};
