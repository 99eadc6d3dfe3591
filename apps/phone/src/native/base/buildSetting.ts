import Constants from "expo-constants";

/** A value that app.config.ts put into `extra`, or null if the build was made without it. */
export function buildSetting(name: string): string | null {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  return typeof value === "string" && value !== "" ? value : null;
}
