import { lastDays, type DayRange } from "@stomp/rules/calendar";
import Plus from "lucide-react-native/icons/plus";
import Scale from "lucide-react-native/icons/scale";
import { useState } from "react";
import { useLocalQuery, useRecords } from "../../data/hooks";
import type { LocalRecord } from "../../data/records";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Slot } from "../../navigation/slots";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { useDayName } from "../../ui/DayPager";
import { List } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { SyncBadge } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useToday } from "../../ui/useNow";
import { readWeightTrend, type WeightSummary } from "./readHealth";
import { useLogWeight, useWeightSummary } from "./useHealth";
import { WeightHeadline } from "./WeightCard";
import { BodyFatChart, WeightChart } from "./WeightChart";
import { GoalCard, WeekCard } from "./WeightProgress";
import { weightTexts } from "./weightTexts";

const SPANS = [
  { name: "month", dayCount: 30 },
  { name: "quarter", dayCount: 91 },
  { name: "year", dayCount: 365 },
  { name: "all", dayCount: 50 * 365 },
] as const;

export function WeightScreen() {
  const t = useTexts(weightTexts);
  const [dayCount, setDayCount] = useState<number>(SPANS[1].dayCount);
  const days = lastDays(dayCount, useToday());
  const summary = useWeightSummary().data;
  const header = summary && (
    <>
      <Segmented
        options={SPANS.map((span) => ({ value: span.dayCount, label: t(span.name) }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <HistoryCard summary={summary} days={days} />
      <GoalCard summary={summary} />
      <WeekCard points={summary.points} />
      <Slot name="weightCards" />
      <Text variant="heading">{t("weighIns")}</Text>
    </>
  );
  return (
    <Screen
      title={t("weight")}
      layout="fixed"
      footer={<Button label={t("logWeight")} icon={Plus} onPress={useLogWeight()} />}
    >
      <List
        query={useRecords("weight", { days })}
        header={header}
        keyOf={({ id }) => id}
        renderItem={(record) => <WeighInRow record={record} />}
        empty={{ icon: Scale, title: t("noWeighIns"), body: t("noWeighInsBody") }}
      />
    </Screen>
  );
}

function HistoryCard({ summary, days }: { summary: WeightSummary; days: DayRange }) {
  const t = useTexts(weightTexts);
  const weighIns = useRecords("weight", { days }).data?.map(({ body }) => body) ?? [];
  const trend = useLocalQuery({
    key: ["weightTrend", days],
    topics: ["weight"],
    read: ({ db }) => readWeightTrend(db, days),
    keepsLastResult: true,
  });
  return (
    <Card>
      <WeightHeadline summary={summary} />
      <WeightChart points={trend.data ?? []} height={170} />
      {weighIns.some(({ bodyFatPct }) => bodyFatPct !== null) && (
        <>
          <Text variant="caption">{t("bodyFat")}</Text>
          <BodyFatChart weighIns={weighIns} />
        </>
      )}
    </Card>
  );
}

function WeighInRow({ record }: { record: LocalRecord<"weight"> }) {
  const t = useTexts(weightTexts);
  const format = useFormat();
  const dayName = useDayName();
  const navigation = useAppNavigation();
  const { day, kg, bodyFatPct, source } = record.body;
  const details = [
    bodyFatPct && t("fatPercent", { percent: format.number(bodyFatPct, 1) }),
    source === "health" && t("fromHealthStore"),
  ];
  return (
    <ListRow
      title={format.weight(kg)}
      detail={details.filter(Boolean).join(" · ")}
      value={dayName(day, "withYear")}
      trailing={<SyncBadge state={record.syncState} />}
      onPress={() => navigation.navigate("WeighIn", record)}
    />
  );
}
