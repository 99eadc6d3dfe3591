import { beforeAll, expect, test } from "vitest";
import { prebuild } from "./prebuild";

let manifest: string;
let infoPlist: string;

beforeAll(async () => {
  const projects = await prebuild({ PRIVACY_POLICY_URL: "https://example.com/privacy" });
  manifest = await projects.read("android/app/src/main/AndroidManifest.xml");
  infoPlist = await projects.read("ios/Stomp/Info.plist");
  return projects.remove;
});

test.each([
  "ACCESS_FINE_LOCATION",
  "ACCESS_BACKGROUND_LOCATION",
  "FOREGROUND_SERVICE_LOCATION",
  "POST_NOTIFICATIONS",
])("Android asks for %s", (permission) => {
  expect(manifest).toContain(`<uses-permission android:name="android.permission.${permission}"/>`);
});

test("Android does not ask to draw over other apps", () => {
  expect(manifest).toContain('android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"');
});

test("Android keeps the app's data out of cloud backups", () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

test("Android has the address of the privacy policy for Health Connect", () => {
  expect(manifest).toContain('"privacyPolicyUrl" android:value="https://example.com/privacy"');
});

test("Health Connect's link to the privacy policy does not open the main screen", () => {
  expect(manifest).not.toMatch(/PERMISSIONS_RATIONALE|VIEW_PERMISSION_USAGE/);
});

test("iOS keeps locating with the screen locked", () => {
  const [, modes] = infoPlist.match(/<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s)!;

  expect(modes).toContain("<string>location</string>");
});

test("iOS embeds the font for numbers", () => {
  expect(infoPlist).toContain("BarlowCondensed_700Bold.ttf");
});

test("iOS starts in a scene, as Xcode 27 demands", () => {
  expect(infoPlist).toContain("<string>EXExpoAppSceneDelegate</string>");
});
