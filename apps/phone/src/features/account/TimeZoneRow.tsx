import { timeZonePreference } from "@stomp/contract/account/preferences";
import Globe from "lucide-react-native/icons/globe";
import { usePreference } from "../../data/hooks";
import { useDevice } from "../../device/context";
import { useTexts, useWording } from "../../i18n/wording";
import { SearchSelect } from "../../ui/SearchSelect";
import type { Option } from "../../ui/Select";
import { settingsTexts } from "./settingsTexts";
import { cityOf, listTimeZones } from "./timeZones";

export function TimeZoneRow() {
  const t = useTexts(settingsTexts);
  const { language } = useWording();
  const { readLocale } = useDevice();
  const [timeZone, setTimeZone] = usePreference(timeZonePreference);

  function listOptions(): Option<string | null>[] {
    return [
      { value: null, label: t("system"), detail: cityOf(readLocale().timeZone) },
      ...listTimeZones(language),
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
