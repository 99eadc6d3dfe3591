import { execFileSync } from "node:child_process";
import { beforeAll, describe, expect, test } from "vitest";
import { permissionReasonsIn } from "../../apps/phone/config/permissionReasons";
import { prebuild } from "./prebuild";

const OPTIONAL_SETTINGS = {
  FACEBOOK_APP_ID: "1",
  FACEBOOK_CLIENT_TOKEN: "token",
  GOOGLE_MAPS_ANDROID_KEY: "key",
  GOOGLE_IOS_CLIENT_ID: "ios.apps.googleusercontent.com",
  SENTRY_ORG: "org",
  SENTRY_PROJECT: "project",
};

describe.each([
  { name: "without", settings: {}, startsFacebook: false },
  { name: "with", settings: OPTIONAL_SETTINGS, startsFacebook: true },
])("$name the optional settings", ({ settings, startsFacebook }) => {
  let projects: Awaited<ReturnType<typeof prebuild>>;

  beforeAll(async () => {
    projects = await prebuild(settings);
    return projects.remove;
  });

  test("no location permission ends at an Android version", async () => {
    const manifest = await projects.read("android/app/src/main/AndroidManifest.xml");

    expect(manifest).not.toMatch(/_LOCATION" android:maxSdkVersion/);
  });

  test("no library replaces a reason for a permission", async () => {
    const infoPlist = (await projects.read("ios/Stomp/Info.plist")).replaceAll(/>\s+</g, "><");

    const replaced = Object.entries(permissionReasonsIn("en")).filter(
      ([key, reason]) => !infoPlist.includes(`<key>${key}</key><string>${reason}</string>`),
    );

    expect(replaced).toEqual([]);
  });

  test("iOS starts Facebook's SDK only if it has its keys", async () => {
    const podfile = await projects.read("ios/Podfile");

    expect(!podfile.includes("exclude: ['react-native-fbsdk-next']")).toBe(startsFacebook);
  });
});

function askAndroidAutolinking(question: string) {
  const command = ["expo-modules-autolinking", question, "-p", "android", "--json"];
  return JSON.parse(String(execFileSync("npx", command, { cwd: "apps/phone" })));
}

test("Android does not link the Apple Watch's library", () => {
  const { dependencies } = askAndroidAutolinking("react-native-config");

  expect(dependencies).toHaveProperty("react-native-maps");
  expect(dependencies).not.toHaveProperty("react-native-watch-connectivity");
});

test("Android links our own modules", () => {
  const { modules }: { modules: { packageName: string }[] } = askAndroidAutolinking("resolve");

  expect(modules.map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining(["privacy-policy", "step-counter", "voice", "wear-link"]),
  );
});
