import { monthOf } from "@stomp/rules/calendar";
import { groupBy } from "@stomp/rules/lists";
import { addDays, type Day } from "@stomp/rules/time";
import { instantOf } from "@stomp/rules/wallClock";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState } from "react";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Button, IconButton } from "../../ui/Button";
import { Card, Section } from "../../ui/Card";
import { useDayName } from "../../ui/DayPager";
import { IconDisc } from "../../ui/Icon";
import { Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { MonthCalendar, type DayMark } from "../../ui/MonthCalendar";
import { Screen } from "../../ui/Screen";
import { Loaded, SyncBadge } from "../../ui/states";
import { useToday } from "../../ui/useNow";
import { AlertPermissionBanner } from "../notifications/AlertPermissionBanner";
import type { AgendaItem } from "./agenda";
import { reminderTexts, scheduleTexts } from "./texts";
import { useAgenda } from "./useAgenda";

const LISTED_DAYS = 7;
const USUAL_WORKOUT = {
  sport: "run",
  title: "",
  distanceM: null,
  minuteOfDay: 18 * 60,
  reminderMin: 30,
} as const;

export function ScheduleScreen({ navigation, route }: ScreenProps<"Schedule">) {
  const t = useTexts(scheduleTexts);
  const { timeZone } = useFormat();
  const today = useToday();
  const [day, setDay] = useState(route.params?.day ?? today);
  const listed = useAgenda({ from: day, to: addDays(day, LISTED_DAYS - 1) });
  const addWorkout = () =>
    navigation.navigate("Workout", { body: { ...USUAL_WORKOUT, day, weekdays: [] } });

  function logActivity(): void {
    const startAtMs = instantOf({ day, minuteOfDay: USUAL_WORKOUT.minuteOfDay }, timeZone);
    navigation.navigate("LogActivity", { values: day < today ? { startAtMs } : {} });
  }

  return (
    <Screen
      title={t("schedule")}
      actions={
        <IconButton
          icon={AlarmClock}
          label={useTexts(reminderTexts)("reminders")}
          onPress={() => navigation.navigate("Reminders")}
        />
      }
      footer={
        <Row align="stretch">
          <Button label={t("logActivity")} variant="secondary" flex={1} onPress={logActivity} />
          <Button label={t("addWorkout")} flex={1} onPress={addWorkout} />
        </Row>
      }
    >
      <AgendaCalendar day={day} onSelect={setDay} />
      <Loaded query={listed}>{(items) => <AgendaDays firstDay={day} items={items} />}</Loaded>
      {listed.data?.some(({ isDone }) => !isDone) && <AlertPermissionBanner />}
    </Screen>
  );
}

function AgendaCalendar({ day, onSelect }: { day: Day; onSelect(day: Day): void }) {
  const [month, setMonth] = useState(day);
  const itemsByDay = groupBy(useAgenda(monthOf(month)).data ?? [], (item) => item.day);

  function markOf(markedDay: Day): DayMark | undefined {
    const items = itemsByDay.get(markedDay);
    if (!items) return undefined;
    const label = items.map(({ title }) => title).join(", ");
    return {
      label,
      colour: "accent",
      icon: items.every(({ isDone }) => isDone) ? CircleCheck : items[0]?.icon,
    };
  }

  return (
    <MonthCalendar
      month={month}
      selected={day}
      markOf={markOf}
      onMonthChange={setMonth}
      onSelect={onSelect}
    />
  );
}

function AgendaDays({ firstDay, items }: { firstDay: Day; items: AgendaItem[] }) {
  const t = useTexts(scheduleTexts);
  const dayName = useDayName();
  const itemsByDay = new Map([[firstDay, []], ...groupBy(items, ({ day }) => day)]);
  return [...itemsByDay].map(([day, ofDay]) => (
    <Section key={day} title={dayName(day, "long")}>
      <Card isFlush>
        {ofDay.map((item) => (
          <AgendaRow key={item.key} item={item} />
        ))}
        {ofDay.length === 0 && (
          <ListRow
            icon={CalendarClock}
            title={t("nothingPlanned")}
            detail={t("nothingPlannedBody")}
          />
        )}
      </Card>
    </Section>
  ));
}

function AgendaRow({ item }: { item: AgendaItem }) {
  const t = useTexts(scheduleTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const { title, detail, icon, startAtMs, isDone, syncState = "synced" } = item;
  return (
    <ListRow
      title={title}
      detail={[startAtMs && format.time(startAtMs), detail, isDone && t("done")]
        .filter(Boolean)
        .join(" · ")}
      leading={isDone ? <IconDisc icon={CircleCheck} colour="accent" /> : <IconDisc icon={icon} />}
      trailing={syncState === "synced" ? undefined : <SyncBadge state={syncState} />}
      onPress={() => item.open(navigation)}
    />
  );
}

export function ScheduleMenuRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={CalendarClock}
      title={useTexts(scheduleTexts)("schedule")}
      onPress={() => navigation.navigate("Schedule")}
    />
  );
}
