import * as z from "zod";
import { readOptionalVariables, type Environment } from "../../settings";

/** The builds of the app that may use this server's passkeys. */
export type PasskeyApps = {
  appleAppId: string | null;
  android: { packageName: string; fingerprints: string[] } | null;
};

const fingerprint = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, "must be SHA-256 fingerprints such as AB:CD:…");

export function readPasskeyApps(environment: Environment): PasskeyApps | null {
  const apple = readOptionalVariables(environment, {
    PASSKEY_APPLE_APP_ID: z.string().regex(/^[A-Z\d]{10}\..+/, "must be TEAMID.bundleId"),
  });
  const android = readOptionalVariables(environment, {
    PASSKEY_ANDROID_PACKAGE: z.string(),
    PASSKEY_ANDROID_FINGERPRINTS: z
      .string()
      .transform((list) => list.split(","))
      .pipe(z.array(fingerprint)),
  });
  if (!apple && !android) return null;
  return {
    appleAppId: apple && apple.PASSKEY_APPLE_APP_ID,
    android: android && {
      packageName: android.PASSKEY_ANDROID_PACKAGE,
      fingerprints: android.PASSKEY_ANDROID_FINGERPRINTS,
    },
  };
}
