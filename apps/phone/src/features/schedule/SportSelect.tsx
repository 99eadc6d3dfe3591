import type { Sport } from "@stomp/rules/activities/sport";
import { useTexts } from "../../i18n/wording";
import { Select } from "../../ui/Select";
import { SPORT_ICONS, useSportOptions } from "../activities/sports";
import { scheduleTexts } from "./texts";

export function SportSelect(field: { value: Sport; onChange(sport: Sport): void }) {
  const options = useSportOptions();
  return (
    <Select
      label={useTexts(scheduleTexts)("sport")}
      icon={SPORT_ICONS[field.value]}
      options={options}
      {...field}
    />
  );
}
