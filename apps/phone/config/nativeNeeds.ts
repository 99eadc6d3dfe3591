import deepmerge from "deepmerge";
import type { ExpoConfig } from "expo/config";

export const APP_ID = process.env.STOMP_APP_ID ?? "app.stomp";

/** What one area asks of the native projects. `extra` holds what `buildSetting` reads. */
export type NativeNeeds = Pick<ExpoConfig, "plugins" | "ios" | "android" | "extra">;

export function mergeNeeds(needs: NativeNeeds[]): NativeNeeds {
  return deepmerge.all<NativeNeeds>(needs);
}
