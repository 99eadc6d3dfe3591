import type { Activity } from "@stomp/contract/activities/schemas";
import { weekOf } from "@stomp/rules/calendar";
import { groupBy, sumOf } from "@stomp/rules/lists";
import { missionIdOf, type Mission } from "@stomp/rules/progress/missions";
import type { Day } from "@stomp/rules/time";
import Sparkles from "lucide-react-native/icons/sparkles";
import Target from "lucide-react-native/icons/target";
import { useState } from "react";
import { listEntries } from "../../data/entries";
import { useLocalQuery, useSession } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { useRecordAction } from "../../navigation/useRecordAction";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/layout";
import { List } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { SyncBadge } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useToday } from "../../ui/useNow";
import { SPORT_ICONS, useActivityTitle } from "../activities/sports";
import { useLatestActivities, type ActivityRecord } from "../activities/useActivities";
import { missionTexts, missionTitle } from "./missionTexts";
import { progressTexts } from "./texts";

const PAGE_SIZE = 40;

type XpDay = { day: Day; activities: ActivityRecord[]; missions: Mission[]; xp: number };

export function XpHistoryScreen() {
  const t = useTexts(progressTexts);
  const record = useRecordAction();
  const [count, setCount] = useState(PAGE_SIZE);
  const { data: activities, error, isPaused, refetch } = useLatestActivities(count);
  const missions = useMissionsSince(activities?.at(-1)?.body.day);

  return (
    <Screen title={t("history")} layout="fixed">
      <List
        look="cards"
        query={{
          data: activities && missions && xpDaysOf(activities, missions),
          error,
          isPaused,
          refetch,
        }}
        keyOf={({ day }) => day}
        renderItem={(xpDay) => <DayOfXp {...xpDay} />}
        empty={{ icon: Sparkles, title: t("noXp"), body: t("xpRule"), action: record }}
        onRefresh={useSession().sync.run}
        onEndReached={() => activities?.length === count && setCount(count + PAGE_SIZE)}
      />
    </Screen>
  );
}

function useMissionsSince(firstDay: Day | undefined): Mission[] | undefined {
  const today = useToday();
  // A mission is filed under its last day, which may still be ahead.
  const days = { from: firstDay ?? today, to: weekOf(today).to };
  return useLocalQuery({
    key: ["missionsSince", days],
    topics: ["mission"],
    read: ({ db }) => listEntries(db, "mission", days),
    keepsLastResult: true,
  }).data;
}

/** Only an activity completes a mission, so the days with activities hold every point. */
function xpDaysOf(allActivities: ActivityRecord[], allMissions: Mission[]): XpDay[] {
  const missionsByDay = groupBy(allMissions, ({ doneOn }) => doneOn);
  return [...groupBy(allActivities, ({ body }) => body.day)]
    .map(([day, activities]) => {
      const missions = missionsByDay.get(day) ?? [];
      const xp =
        sumOf(activities, ({ body }) => body.xp.total) +
        sumOf(missions, ({ rewardXp }) => rewardXp);
      return { day, missions, xp, activities: activities.filter(({ body }) => body.xp.total > 0) };
    })
    .filter(({ xp }) => xp > 0);
}

function DayOfXp({ day, activities, missions, xp }: XpDay) {
  const t = useTexts(progressTexts);
  const missionText = useTexts(missionTexts);
  const format = useFormat();
  return (
    <Column gap={8}>
      <Row justify="space-between">
        <Text variant="heading">{format.day(day)}</Text>
        <Text variant="label" colour="muted">
          {t("xp", { xp: format.number(xp) })}
        </Text>
      </Row>
      <Card isFlush>
        {activities.map((record) => (
          <ActivityXp key={record.id} {...record} />
        ))}
        {missions.map((mission) => (
          <ListRow
            key={missionIdOf(mission)}
            icon={Target}
            title={missionTitle(missionText, format, mission)}
            detail={missionText(`${mission.period}Mission`)}
            trailing={<Gain xp={mission.rewardXp} />}
          />
        ))}
      </Card>
    </Column>
  );
}

function ActivityXp({ id, body, syncState }: ActivityRecord) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={SPORT_ICONS[body.sport]}
      title={useActivityTitle()(body)}
      detail={useCauses(body)}
      trailing={
        <Column gap={4} align="flex-end">
          <Gain xp={body.xp.total} />
          <SyncBadge state={syncState} />
        </Column>
      }
      onPress={() => navigation.navigate("Activity", { id })}
    />
  );
}

function useCauses({ xp, distanceM, cells }: Activity): string {
  const t = useTexts(progressTexts);
  const forDistance = t("forDistance", {
    xp: xp.distance,
    distance: useFormat().distance(distanceM),
  });
  return xp.cells > 0
    ? `${forDistance} · ${t("forCells", { xp: xp.cells, count: cells.captured })}`
    : forDistance;
}

function Gain({ xp }: { xp: number }) {
  return <Text variant="numberSmall" colour="accent">{`+${useFormat().number(xp)}`}</Text>;
}
