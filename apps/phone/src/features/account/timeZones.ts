import type { Language } from "@stomp/contract/account/preferences";
import { TIME_ZONES } from "@stomp/rules/account/regions";
import { isTimeZone } from "@stomp/rules/time";
import type { Option } from "../../ui/Select";
import { sortedByName } from "./sortedByName";

export function listTimeZones(language: Language): Option<string>[] {
  // An older phone does not know the newest zones.
  const known = TIME_ZONES.filter(({ name }) => isTimeZone(name));
  const options = known.map(({ name, countryNames }) => ({
    value: name,
    label: cityOf(name),
    detail: countryNames[language],
  }));
  return sortedByName(options, ({ label }) => label);
}

export function cityOf(timeZone: string): string {
  return timeZone.split("/").at(-1)!.replaceAll("_", " ");
}
