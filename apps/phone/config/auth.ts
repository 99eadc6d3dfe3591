import { mergeNeeds, type NativeNeeds } from "./nativeNeeds";

const {
  FACEBOOK_APP_ID,
  FACEBOOK_CLIENT_TOKEN,
  GOOGLE_IOS_CLIENT_ID,
  GOOGLE_WEB_CLIENT_ID,
  STOMP_SERVER_URL,
} = process.env;

const appleNeeds: NativeNeeds = {
  plugins: ["expo-apple-authentication"],
  ios: { usesAppleSignIn: true },
};

// The plugin also makes Google's pods linkable, so it runs even in a build without a client id.
const iosUrlScheme = (GOOGLE_IOS_CLIENT_ID || "none.apps.googleusercontent.com")
  .split(".")
  .reverse()
  .join(".");
const googleNeeds: NativeNeeds = {
  plugins: [["react-native-nitro-google-signin", { iosUrlScheme }]],
  extra: { googleWebClientId: GOOGLE_WEB_CLIENT_ID, googleIosClientId: GOOGLE_IOS_CLIENT_ID },
};

if (FACEBOOK_APP_ID && !FACEBOOK_CLIENT_TOKEN)
  throw new Error("FACEBOOK_APP_ID needs FACEBOOK_CLIENT_TOKEN, or the app would crash at launch.");
const facebookOptions = {
  appID: FACEBOOK_APP_ID,
  clientToken: FACEBOOK_CLIENT_TOKEN,
  displayName: "Stomp",
  isAutoInitEnabled: false,
  autoLogAppEventsEnabled: false,
  advertiserIDCollectionEnabled: false,
};
const facebookNeeds: NativeNeeds = {
  plugins: FACEBOOK_APP_ID ? [["react-native-fbsdk-next", facebookOptions]] : [],
  android: { blockedPermissions: ["com.google.android.gms.permission.AD_ID"] },
  extra: { facebookAppId: FACEBOOK_APP_ID },
};

const passkeyNeeds: NativeNeeds = STOMP_SERVER_URL
  ? { ios: { associatedDomains: [`webcredentials:${new URL(STOMP_SERVER_URL).hostname}`] } }
  : {};

export const authNeeds = mergeNeeds([appleNeeds, googleNeeds, facebookNeeds, passkeyNeeds]);
