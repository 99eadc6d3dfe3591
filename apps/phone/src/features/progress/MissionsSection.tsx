import { weekOf } from "@stomp/rules/calendar";
import {
  MISSION_PERIODS,
  missionIdOf,
  missionState,
  type Mission,
} from "@stomp/rules/progress/missions";
import { daysBetween, type Day } from "@stomp/rules/time";
import { useRecords } from "../../data/hooks";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card, Section } from "../../ui/Card";
import { Row } from "../../ui/layout";
import { Pill } from "../../ui/Pill";
import { LoadingState } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useToday } from "../../ui/useNow";
import { GoalBar } from "./GoalBar";
import { missionAmount, missionTexts, missionTitle } from "./missionTexts";
import { useCheckIn } from "./useProgress";

export function MissionsSection() {
  const t = useTexts(missionTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const onPress = () => navigation.navigate("Missions");
  return (
    <Section title={t("title")} action={{ label: common("seeAll"), onPress }}>
      <RunningMissions onPress={onPress} />
    </Section>
  );
}

/** A card for today's missions and one for the week's. */
export function RunningMissions({ onPress }: { onPress?(): void }) {
  const t = useTexts(missionTexts);
  const common = useTexts(commonTexts);
  const today = useToday();
  const checkIn = useCheckIn();
  const records = useRecords("mission", { days: { from: today, to: weekOf(today).to } }).data ?? [];
  const running = records
    .map(({ body }) => body)
    .filter(({ firstDay }) => firstDay <= today)
    .sort((a, b) => b.rewardXp - a.rewardXp);

  if (running.length > 0) {
    return MISSION_PERIODS.map((period) => (
      <PeriodCard
        key={period}
        missions={running.filter((mission) => mission.period === period)}
        today={today}
        onPress={onPress}
      />
    ));
  }
  return (
    <Card>
      {checkIn.isFetching ? <LoadingState /> : <Text colour="muted">{t("none")}</Text>}
      {checkIn.isError && <Pill label={common("tryAgain")} onPress={checkIn.refetch} />}
    </Card>
  );
}

function PeriodCard({
  missions,
  today,
  onPress,
}: {
  missions: Mission[];
  today: Day;
  onPress?(): void;
}) {
  const t = useTexts(missionTexts);
  const format = useFormat();
  const statusOf = useMissionStatus();
  const [first] = missions;
  if (!first) return null;
  return (
    <Card onPress={onPress}>
      <Row justify="space-between">
        <Text variant="label" colour="muted">
          {t(first.period)}
        </Text>
        <Text variant="tiny">
          {t("daysLeft", { count: daysBetween(today, first.lastDay) + 1 })}
        </Text>
      </Row>
      {missions.map((mission) => (
        <GoalBar
          key={missionIdOf(mission)}
          title={missionTitle(t, format, mission)}
          status={statusOf(mission)}
          fraction={mission.progress / mission.target}
        />
      ))}
    </Card>
  );
}

export function useMissionStatus(): (mission: Mission) => string {
  const t = useTexts(missionTexts);
  const format = useFormat();
  const today = useToday();
  return (mission) =>
    t(missionState(mission, today), {
      progress: missionAmount(format, mission.kind, mission.progress),
      xp: mission.rewardXp,
    });
}
