import { timeZonePreference } from "@stomp/contract/account/preferences";
import { TIME_ZONES } from "@stomp/rules/account/regions";
import { isTimeZone } from "@stomp/rules/time";
import Globe from "lucide-react-native/icons/globe";
import { usePreference } from "../../data/hooks";
import { useDevice } from "../../device/context";
import { useTexts, useWording } from "../../i18n/wording";
import { SearchSelect } from "../../ui/SearchSelect";
import type { Option } from "../../ui/Select";
import { settingsTexts } from "./settingsTexts";
import { sortedByName } from "./sortedByName";

export function TimeZoneRow() {
  const t = useTexts(settingsTexts);
  const { language } = useWording();
  const { readLocale } = useDevice();
  const [timeZone, setTimeZone] = usePreference(timeZonePreference);

  function listOptions(): Option<string | null>[] {
    // An older phone does not know the newest zones.
    const known = TIME_ZONES.filter(({ name }) => isTimeZone(name));
    const options = known.map(({ name, countryNames }) => ({
      value: name,
      label: cityOf(name),
      detail: countryNames[language],
    }));
    return [
      { value: null, label: t("system"), detail: cityOf(readLocale().timeZone) },
      ...sortedByName(options, ({ label }) => label),
    ];
  }

  return (
    <SearchSelect
      icon={Globe}
      label={t("timeZone")}
      note={t("timeZoneNote")}
      chosen={timeZone ? cityOf(timeZone) : t("system")}
      listOptions={listOptions}
      value={timeZone}
      onChange={setTimeZone}
    />
  );
}

function cityOf(timeZone: string): string {
  return timeZone.split("/").at(-1)!.replaceAll("_", " ");
}
