import { addDays, type Day } from "@stomp/rules/time";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { useDevice } from "../device/context";
import { commonTexts } from "../i18n/commonTexts";
import type { DayStyle } from "../i18n/format";
import { defineTexts } from "../i18n/texts";
import { useFormat, useTexts } from "../i18n/wording";
import { IconButton } from "./Button";
import { Pager } from "./Pager";
import { useToday } from "./useNow";

export const dayTexts = defineTexts("day", {
  day: { en: "Day", pt: "Dia", es: "Día" },
  goToDay: { en: "Go to a day", pt: "Ir para um dia", es: "Ir a un día" },
  yesterday: { en: "Yesterday", pt: "Ontem", es: "Ayer" },
  tomorrow: { en: "Tomorrow", pt: "Amanhã", es: "Mañana" },
});

/** "Today", "Yesterday", "Tomorrow", or else the date. */
export function useDayName(): (day: Day, style?: DayStyle) => string {
  const t = useTexts(dayTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const today = useToday();
  const names = {
    [addDays(today, -1)]: t("yesterday"),
    [today]: common("today"),
    [addDays(today, 1)]: t("tomorrow"),
  };
  return (day, style) => names[day] ?? format.day(day, style);
}

type DayChoiceProps = { day: Day; onChange(day: Day): void };

/** Steps through the days up to today. */
export function DayPager({ day, onChange }: DayChoiceProps) {
  const dayName = useDayName();
  return (
    <Pager
      title={dayName(day)}
      hasLater={day < useToday()}
      onStep={(step) => onChange(addDays(day, step))}
    />
  );
}

export function GoToDayButton({ day, onChange }: DayChoiceProps) {
  const { DayPicker } = useDevice();
  const label = useTexts(dayTexts)("goToDay");
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function close(picked: Day | null): void {
    setIsOpen(false);
    onChange(picked ?? day);
  }

  return (
    <>
      <IconButton icon={CalendarDays} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <DayPicker title={label} value={day} max={today} onClose={close} />}
    </>
  );
}
