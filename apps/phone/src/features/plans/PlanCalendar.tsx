import { isInRange } from "@stomp/rules/calendar";
import type { Day } from "@stomp/rules/time";
import Moon from "lucide-react-native/icons/moon";
import { useState } from "react";
import { useTexts, useWording } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { useDayName } from "../../ui/DayPager";
import { IconDisc } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { MonthCalendar, type DayMark } from "../../ui/MonthCalendar";
import { Pager } from "../../ui/Pager";
import type { ActivePlan } from "./activePlan";
import { SESSION_LOOKS, weekNameOf } from "./session/describe";
import { SessionRow } from "./session/SessionRow";
import { sessionTexts } from "./session/texts";
import { planTexts } from "./texts";

type CalendarProps = { plan: ActivePlan; day: Day; onDayChange(day: Day): void };

export function PlanWeekView({ plan: { weeks, sessions }, day, onDayChange }: CalendarProps) {
  const t = useTexts(planTexts);
  const wording = useWording();
  const week = weeks.find(({ to }) => day <= to) ?? weeks.at(-1)!;
  return (
    <Card isFlush style={{ paddingVertical: 4 }}>
      <Pager
        title={`${weekNameOf(week, wording)} · ${t(week.isLighter ? "lighter" : week.phase)}`}
        hasLater={week !== weeks.at(-1)}
        onStep={(step) => onDayChange((weeks[weeks.indexOf(week) + step] ?? week).from)}
      />
      {sessions
        .filter((session) => isInRange(session.day, week))
        .map((session) => (
          <SessionRow key={session.key} session={session} />
        ))}
    </Card>
  );
}

export function PlanMonthView({ plan: { sessions }, day, onDayChange }: CalendarProps) {
  const t = useTexts(planTexts);
  const sessionText = useTexts(sessionTexts);
  const dayName = useDayName();
  const [month, setMonth] = useState(day);
  const sessionsByDay = new Map(sessions.map((session) => [session.day, session]));
  const chosen = sessionsByDay.get(day);

  function markOf(markedDay: Day): DayMark | undefined {
    const session = sessionsByDay.get(markedDay);
    if (!session) return undefined;
    const { kind, status } = session;
    return {
      ...SESSION_LOOKS[status === "todo" ? kind : status],
      label: `${sessionText(kind)}, ${sessionText(status)}`,
    };
  }

  return (
    <>
      <MonthCalendar
        month={month}
        selected={day}
        markOf={markOf}
        onMonthChange={setMonth}
        onSelect={onDayChange}
      />
      <Card isFlush>
        {chosen ? (
          <SessionRow session={chosen} />
        ) : (
          <ListRow
            leading={<IconDisc icon={Moon} colour="muted" />}
            title={t("restDay")}
            detail={dayName(day)}
          />
        )}
      </Card>
    </>
  );
}
