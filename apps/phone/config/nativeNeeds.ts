import deepmerge from "deepmerge";
import type { ExpoConfig } from "expo/config";

export const APP_ID = process.env.STOMP_APP_ID ?? "app.stomp";
/** Android draws only the outline of a notification's icon, and the app's own is a full square. */
export const STATUS_BAR_ICON = "./assets/statusBarIcon.png";

/** What one area asks of the native projects. `extra` holds what `buildSetting` reads. */
export type NativeNeeds = Pick<ExpoConfig, "plugins" | "ios" | "android" | "locales" | "extra">;

export function mergeNeeds(needs: NativeNeeds[]): NativeNeeds {
  return deepmerge.all<NativeNeeds>(needs);
}
