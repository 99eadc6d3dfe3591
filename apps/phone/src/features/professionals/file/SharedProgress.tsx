import type { WeighIn } from "@stomp/contract/health/schemas";
import type { Side } from "@stomp/contract/professionals/schemas";
import type { JournalEntry, SharedData } from "@stomp/contract/professionals/sharedData";
import { daysOf, lastDays } from "@stomp/rules/calendar";
import { stepsByDay, type StepCount } from "@stomp/rules/health/steps";
import { weeklyRateKg, weightTrend } from "@stomp/rules/health/weightTrend";
import { SHARED_DAYS } from "@stomp/rules/professionals/sharing";
import { useQuery } from "@tanstack/react-query";
import Bandage from "lucide-react-native/icons/bandage";
import { useState } from "react";
import { useApi } from "../../../data/hooks";
import { commonTexts } from "../../../i18n/commonTexts";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Banner } from "../../../ui/Banner";
import { Card, Section } from "../../../ui/Card";
import { useDayName } from "../../../ui/DayPager";
import { IconDisc } from "../../../ui/Icon";
import { ListRow } from "../../../ui/ListRow";
import { Loaded } from "../../../ui/states";
import { Text } from "../../../ui/Text";
import { useToday } from "../../../ui/useNow";
import { SPORT_ICONS, useActivityTitle } from "../../activities/sports";
import { DailyChart } from "../../health/DailyChart";
import { healthTexts } from "../../health/texts";
import { TrendHeadline } from "../../health/WeightCard";
import { BodyFatChart, WeightChart } from "../../health/WeightChart";
import { weightTexts } from "../../health/weightTexts";
import { FOLLOWS_CONSENT } from "../hooks";
import { sharingTexts } from "../texts/sharing";
import { AbsentCategory } from "./categories";
import { useEntryRow } from "./useEntryRow";

const FIRST_ACTIVITY_COUNT = 5;

export function SharedProgress({ side, linkId }: { side: Side; linkId: string }) {
  const shared = useQuery(
    useApi().professionals[side].getShared.queryOptions({ ...FOLLOWS_CONSENT, input: { linkId } }),
  );
  return <Loaded query={shared}>{(data) => <ProgressCards {...data} />}</Loaded>;
}

function ProgressCards({ weight, steps, activities, painDays, entries }: SharedData) {
  const t = useTexts(sharingTexts);
  const dayName = useDayName();
  return (
    <>
      {painDays?.length ? (
        <Banner
          tone="warning"
          icon={Bandage}
          title={t("reportedPain")}
          body={painDays.map((day) => dayName(day, "short")).join(", ")}
        />
      ) : null}
      {weight?.length ? (
        <WeightCard weighIns={weight} />
      ) : (
        <AbsentCategory category="weight" isShared={weight !== null} />
      )}
      {steps?.length ? (
        <StepsCard counts={steps} />
      ) : (
        <AbsentCategory category="steps" isShared={steps !== null} />
      )}
      {activities?.length ? (
        <Activities activities={activities} />
      ) : (
        <AbsentCategory category="activities" isShared={activities !== null} />
      )}
      {entries.length > 0 && <Entries entries={entries} />}
    </>
  );
}

function WeightCard({ weighIns }: { weighIns: WeighIn[] }) {
  const t = useTexts(weightTexts);
  const points = weightTrend(weighIns);
  return (
    <Card>
      <TrendHeadline
        trendKg={points.at(-1)!.trendKg}
        rateKg={weeklyRateKg(points, useToday())}
        caption={useDayName()(points.at(-1)!.day)}
      />
      <WeightChart points={points} height={140} />
      {weighIns.some(({ bodyFatPct }) => bodyFatPct !== null) && (
        <>
          <Text variant="caption">{t("bodyFat")}</Text>
          <BodyFatChart weighIns={weighIns} />
        </>
      )}
    </Card>
  );
}

function StepsCard({ counts }: { counts: StepCount[] }) {
  const t = useTexts(healthTexts);
  const steps = stepsByDay(counts);
  const days = daysOf(lastDays(SHARED_DAYS.steps, useToday())).map((day) => ({
    day,
    value: steps.get(day) ?? 0,
  }));
  return (
    <Card>
      <Text variant="heading">{t("steps")}</Text>
      <DailyChart label={t("steps")} unit={t("stepsUnit")} days={days} />
    </Card>
  );
}

function Activities({ activities }: { activities: NonNullable<SharedData["activities"]> }) {
  const format = useFormat();
  const dayName = useDayName();
  const titleOf = useActivityTitle();
  const [shownCount, setShownCount] = useState(FIRST_ACTIVITY_COUNT);
  const showAll = {
    label: useTexts(commonTexts)("seeAll"),
    onPress: () => setShownCount(Infinity),
  };
  return (
    <Section
      title={useTexts(sharingTexts)("activities")}
      action={activities.length > shownCount ? showAll : undefined}
    >
      <Card isFlush>
        {activities.slice(0, shownCount).map((activity) => (
          <ListRow
            key={activity.id}
            leading={<IconDisc icon={SPORT_ICONS[activity.sport]} />}
            title={titleOf(activity)}
            detail={[
              dayName(activity.day, "short"),
              `${format.number(activity.movingS / 60)} min`,
              `${format.number(activity.calories)} kcal`,
            ].join(" · ")}
            trailing={
              activity.distanceM > 0 && (
                <Text variant="numberSmall">{format.distance(activity.distanceM)}</Text>
              )
            }
          />
        ))}
      </Card>
    </Section>
  );
}

function Entries({ entries }: { entries: JournalEntry[] }) {
  const rowOf = useEntryRow();
  return (
    <Section title={useTexts(sharingTexts)("entries")}>
      <Card isFlush>
        {entries.map((entry) => (
          <ListRow key={entry.kind + entry.body.day} {...rowOf(entry)} />
        ))}
      </Card>
    </Section>
  );
}
