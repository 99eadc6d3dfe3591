import {
  ACTIVE_DAY_MIN_MOVING_S,
  ACTIVE_DAY_MIN_STEPS,
  currentStreak,
  isActiveDay,
  longestStreak,
  REST_DAY,
  type DayLog,
  type DayTotals,
} from "@stomp/rules/progress/streak";
import type { Day } from "@stomp/rules/time";
import Flame from "lucide-react-native/icons/flame";
import { useMemo, useState } from "react";
import { useLocalQuery } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card, Section } from "../../ui/Card";
import { BigFigure, Stat } from "../../ui/figures";
import { IconDisc } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { MonthCalendar, type DayMark } from "../../ui/MonthCalendar";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useToday } from "../../ui/useNow";
import { GoalBar } from "./GoalBar";
import { readWholeDayLog, STREAK_TOPICS } from "./streak";
import { streakTexts } from "./streakTexts";

const ACTIVE_DAY_MIN_MINUTES = ACTIVE_DAY_MIN_MOVING_S / 60;

export function StreakScreen() {
  const t = useTexts(streakTexts);
  const today = useToday();
  const dayLog = useLocalQuery({
    key: ["streakLog", today],
    topics: STREAK_TOPICS,
    read: ({ db }) => readWholeDayLog(db, today),
  });
  const [month, setMonth] = useState(today);
  const [selected, setSelected] = useState(today);
  const flame: DayMark = { label: t("active"), colour: "orange", icon: Flame };

  return (
    <Screen title={t("title")}>
      <Loaded query={dayLog}>
        {(log) => (
          <>
            <StreakCard log={log} today={today} />
            <MonthCalendar
              month={month}
              selected={selected}
              max={today}
              markOf={(day) => (isActiveDay(log.get(day)) ? flame : undefined)}
              onMonthChange={setMonth}
              onSelect={setSelected}
            />
            <DayCard day={selected} totals={log.get(selected) ?? REST_DAY} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function StreakCard({ log, today }: { log: DayLog; today: Day }) {
  const t = useTexts(streakTexts);
  const format = useFormat();
  const count = currentStreak(log, today);
  const longest = useMemo(() => longestStreak(log), [log]);
  const isSafe = isActiveDay(log.get(today));
  return (
    <Card>
      <Row>
        <IconDisc icon={Flame} colour={isSafe ? "orange" : "muted"} size={56} />
        <Column fills>
          <BigFigure value={format.number(count)} unit={t("inARow", { count })} />
        </Column>
        <Column>
          <Stat value={format.number(longest)} label={t("longest")} isCentred />
        </Column>
      </Row>
      <Text variant="caption">
        {isSafe
          ? t("safe")
          : t("rule", {
              minutes: ACTIVE_DAY_MIN_MINUTES,
              steps: format.number(ACTIVE_DAY_MIN_STEPS),
            })}
      </Text>
    </Card>
  );
}

function DayCard({ day, totals }: { day: Day; totals: DayTotals }) {
  const t = useTexts(streakTexts);
  const format = useFormat();
  const goals = [
    {
      title: t("minutes"),
      amount: Math.floor(totals.movingS / 60),
      target: ACTIVE_DAY_MIN_MINUTES,
    },
    { title: t("steps"), amount: totals.steps, target: ACTIVE_DAY_MIN_STEPS },
  ];
  return (
    <Section title={format.day(day, "long")}>
      <Card>
        {goals.map(({ title, amount, target }) => (
          <GoalBar
            key={title}
            title={title}
            status={`${format.number(amount)} / ${format.number(target)}`}
            fraction={amount / target}
            colour="orange"
          />
        ))}
      </Card>
    </Section>
  );
}
