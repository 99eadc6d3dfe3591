// Expo compiles this file alone; the loader lets it import other TypeScript files.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { authNeeds } from "./config/auth";
import { baseNeeds } from "./config/base";
import { healthNeeds } from "./config/health";
import { importsNeeds } from "./config/imports";
import { mediaNeeds } from "./config/media";
import { APP_ID, mergeNeeds } from "./config/nativeNeeds";
import { notificationsNeeds } from "./config/notifications";
import { paymentsNeeds } from "./config/payments";
import {
  withBackgroundLaunch,
  withoutBluetoothLocationLimit,
  withoutUnusedFacebook,
  withPrivacyPolicyAddress,
} from "./config/plugins";
import { recordingNeeds } from "./config/recording";
import { watchNeeds } from "./config/watch";

const needs = mergeNeeds([
  baseNeeds,
  authNeeds,
  healthNeeds,
  importsNeeds,
  mediaNeeds,
  notificationsNeeds,
  paymentsNeeds,
  recordingNeeds,
  watchNeeds,
]);

const config: ExpoConfig = {
  name: "Stomp",
  slug: "stomp",
  scheme: "stomp",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ...needs,
  ios: { bundleIdentifier: APP_ID, appleTeamId: process.env.APPLE_TEAM_ID, ...needs.ios },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/icon.png", backgroundColor: "#0e1116" },
    // Tracks and health entries must not leave the phone through a cloud backup.
    allowBackup: false,
    ...needs.android,
  },
};

const ownPlugins = [
  withBackgroundLaunch,
  withPrivacyPolicyAddress,
  withoutBluetoothLocationLimit,
  withoutUnusedFacebook,
];

export default ownPlugins.reduce((soFar, plugin) => plugin(soFar), config);
