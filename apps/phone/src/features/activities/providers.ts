import type { Source } from "@stomp/rules/activities/sport";

export const PROVIDER_NAMES = { garmin: "Garmin", zepp: "Zepp" };

/** Garmin's terms ask for its name beside each view of its data. */
export function withProviderName(line: string, source: Source): string {
  return source === "garmin" || source === "zepp" ? `${line} · ${PROVIDER_NAMES[source]}` : line;
}
