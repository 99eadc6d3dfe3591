import { daysOf, weekOf, type DayRange } from "@stomp/rules/calendar";
import type { UseQueryResult } from "@tanstack/react-query";
import { useLocalQuery, useSession } from "../../data/hooks";
import { useFormat, useWording } from "../../i18n/wording";
import type { Option } from "../../ui/Select";
import { useToday } from "../../ui/useNow";
import { agendaTopics, readAgenda, type AgendaItem } from "./agenda";

export function useAgenda(days: DayRange): UseQueryResult<AgendaItem[]> {
  const wording = useWording();
  const { localeTag, timeZone, distanceUnit } = wording.format;
  return useLocalQuery({
    key: ["agenda", days, localeTag, timeZone, distanceUnit],
    topics: agendaTopics(useSession()),
    read: (session) => readAgenda(session, days, wording),
    keepsLastResult: true,
  });
}

export function useWeekdayOptions(): Option<number>[] {
  const format = useFormat();
  return daysOf(weekOf(useToday())).map((day, value) => ({
    value,
    label: format.day(day, "weekday"),
  }));
}
