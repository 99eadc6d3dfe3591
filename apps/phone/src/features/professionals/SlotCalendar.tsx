import type { Slot } from "@stomp/contract/professionals/schemas";
import { groupBy } from "@stomp/rules/lists";
import { endMsOf, type TimeSpan } from "@stomp/rules/professionals/timeSpan";
import { dayInZone, type Day } from "@stomp/rules/time";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactElement } from "react";
import type { Format } from "../../i18n/format";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card, Section } from "../../ui/Card";
import { useDayName } from "../../ui/DayPager";
import { ListRow } from "../../ui/ListRow";
import { MonthCalendar, type DayMark } from "../../ui/MonthCalendar";
import { Loaded, type QueryLike } from "../../ui/states";
import { Text } from "../../ui/Text";
import { agendaTexts } from "./texts/agenda";

type SlotCalendarProps = {
  day: Day;
  onSelect(day: Day): void;
  onMonthChange(day: Day): void;
  /** The slots of the day's month. */
  query: QueryLike<{ slots: Slot[] }>;
  emptyText: string;
  renderSlot(slot: Slot): ReactElement;
};

/** A month with its slots marked, over the list of one day's. */
export function SlotCalendar({
  day,
  onSelect,
  onMonthChange,
  query,
  emptyText,
  renderSlot,
}: SlotCalendarProps) {
  const t = useTexts(agendaTexts);
  const dayName = useDayName();
  const { timeZone } = useFormat();
  const slotsByDay = groupBy(query.data?.slots ?? [], ({ startAtMs }) =>
    dayInZone(startAtMs, timeZone),
  );

  function markOf(markedDay: Day): DayMark | undefined {
    const slots = slotsByDay.get(markedDay);
    return (
      slots && {
        label: t("slots", { count: slots.length }),
        colour: "accent",
        isHollow: slots.every(({ linkId }) => linkId === null),
      }
    );
  }

  return (
    <>
      <MonthCalendar
        month={day}
        selected={day}
        markOf={markOf}
        onMonthChange={onMonthChange}
        onSelect={onSelect}
      />
      <Section title={dayName(day, "long")}>
        <Loaded query={query}>
          {() => (
            <Card isFlush>
              {slotsByDay.get(day)?.map(renderSlot) ?? (
                <ListRow icon={CalendarClock} title={t("noSlots")} detail={emptyText} />
              )}
            </Card>
          )}
        </Loaded>
      </Section>
      <Text variant="caption">{t("ownZone")}</Text>
    </>
  );
}

export function timeSpanText(format: Format, span: TimeSpan): string {
  return `${format.time(span.startAtMs)} – ${format.time(endMsOf(span))}`;
}
