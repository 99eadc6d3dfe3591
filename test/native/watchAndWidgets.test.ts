import { readFile } from "node:fs/promises";
import { beforeAll, describe, expect, test } from "vitest";
import { prebuild } from "./prebuild";

const APP_ID = "com.example.stomp";

let read: (path: string) => Promise<string>;
let xcodeProject: string;
let manifest: string;

beforeAll(async () => {
  const projects = await prebuild({ STOMP_APP_ID: APP_ID });
  read = projects.read;
  xcodeProject = await read("ios/Stomp.xcodeproj/project.pbxproj");
  manifest = await read("android/app/src/main/AndroidManifest.xml");
  return projects.remove;
});

const readPlist = async (path: string) => (await read(path)).replaceAll(/>\s+</g, "><");

function buildSettingsOf(bundleId: string): Record<string, string> {
  const all = [...xcodeProject.matchAll(/buildSettings = \{(.*?)\n\t*\};/gs)].map(([, block]) =>
    Object.fromEntries([...block.matchAll(/(\w+) = "?(.*?)"?;/g)].map((match) => match.slice(1))),
  );
  return all.find((settings) => settings.PRODUCT_BUNDLE_IDENTIFIER === bundleId);
}

const entitlementsOf = (bundleId: string) =>
  readPlist(`ios/${buildSettingsOf(bundleId).CODE_SIGN_ENTITLEMENTS}`);
const infoPlistOf = (bundleId: string) =>
  readPlist(`ios/${buildSettingsOf(bundleId).INFOPLIST_FILE}`);

describe("the Apple Watch app", () => {
  const WATCH_ID = `${APP_ID}.watchkitapp`;

  test("is a watchOS target and the phone app's companion", () => {
    expect(buildSettingsOf(WATCH_ID)).toMatchObject({
      SDKROOT: "watchos",
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: APP_ID,
    });
  });

  test("is embedded in the phone app", () => {
    expect(xcodeProject).toContain("StompWatch.app in Embed Watch Content");
  });

  test("may use HealthKit", async () => {
    expect(await entitlementsOf(WATCH_ID)).toContain("com.apple.developer.healthkit</key><true/>");
  });

  test("gives each reason for a permission in every language", async () => {
    const reasons = (await infoPlistOf(WATCH_ID)).match(/NS\w+UsageDescription/g)!;
    const { strings } = JSON.parse(await read("targets/watch/InfoPlist.xcstrings"));

    for (const reason of reasons) {
      expect(Object.keys(strings[reason].localizations)).toEqual(["en", "pt-BR", "es"]);
    }
  });

  test.each([
    "<key>NSHealthShareUsageDescription</key>",
    "<key>NSHealthUpdateUsageDescription</key>",
    "<key>NSLocationWhenInUseUsageDescription</key>",
    "<string>audio</string>",
    "<string>location</string>",
    "<string>workout-processing</string>",
  ])("declares %s", async (entry) => {
    expect(await infoPlistOf(WATCH_ID)).toContain(entry);
  });
});

describe("the iOS widgets", () => {
  const EXTENSION_ID = `${APP_ID}.widgets`;

  test("are a WidgetKit extension", async () => {
    expect(await infoPlistOf(EXTENSION_ID)).toContain("com.apple.widgetkit-extension");
  });

  test.each(["TodayWidget", "TerritoryWidget", "WidgetLiveActivity"])(
    "include %s",
    async (name) => {
      expect(await read("ios/ExpoWidgetsTarget/index.swift")).toContain(`${name}()`);
    },
  );

  test.each([APP_ID, EXTENSION_ID])(
    "share their data through the group of %s",
    async (bundleId) => {
      expect(await entitlementsOf(bundleId)).toContain(`<string>group.${APP_ID}</string>`);
    },
  );

  test("may show a Live Activity", async () => {
    expect(await infoPlistOf(APP_ID)).toContain("NSSupportsLiveActivities</key><true/>");
  });
});

describe("Android", () => {
  test.each(["today", "territory"])("has the %s widget", (name) => {
    expect(manifest).toContain(`android:resource="@xml/voltra_widget_${name}_info"`);
  });

  test("may promote the recording's notification", () => {
    expect(manifest).toContain("android.permission.POST_PROMOTED_NOTIFICATIONS");
  });

  test("has the icon that the recording's notification names", () => {
    expect(manifest).toContain("@drawable/notification_icon");
  });

  test("opens the widgets' links", () => {
    expect(manifest).toContain('<data android:scheme="stomp"/>');
  });
});

test.each([
  "android.hardware.type.watch",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACTIVITY_RECOGNITION",
  "android.permission.BODY_SENSORS",
  "android.permission.health.READ_HEART_RATE",
  "android.permission.FOREGROUND_SERVICE_HEALTH",
  "android.permission.FOREGROUND_SERVICE_LOCATION",
])("the Wear OS app declares %s", async (name) => {
  const wearManifest = await readFile("apps/wear/app/src/main/AndroidManifest.xml", "utf8");

  expect(wearManifest).toContain(`android:name="${name}"`);
});
