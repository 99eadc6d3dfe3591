import { SPORTS, type Sport } from "@stomp/rules/activities/sport";
import { useTexts } from "../../i18n/wording";
import { Select } from "../../ui/Select";
import { SPORT_ICONS, sportTexts } from "../activities/sports";
import { scheduleTexts } from "./texts";

export function SportSelect(field: { value: Sport; onChange(sport: Sport): void }) {
  const sportName = useTexts(sportTexts);
  const options = SPORTS.map((value) => ({
    value,
    label: sportName(value),
    icon: SPORT_ICONS[value],
  }));
  return (
    <Select
      label={useTexts(scheduleTexts)("sport")}
      icon={SPORT_ICONS[field.value]}
      options={options}
      {...field}
    />
  );
}
