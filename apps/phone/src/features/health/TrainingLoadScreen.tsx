import { trainingStatusOf, type FitnessDay } from "@stomp/rules/health/fitness";
import { utcDay } from "@stomp/rules/time";
import { useState } from "react";
import { View } from "react-native";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { useRecordAction } from "../../navigation/useRecordAction";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { LineChart } from "../../ui/charts/LineChart";
import { useDayName } from "../../ui/DayPager";
import { Column, Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { signed } from "../../ui/signed";
import { Loaded } from "../../ui/states";
import { FittedText, Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { healthTexts, loadTexts } from "./texts";
import { useFitness } from "./useHealth";

const DAY_COUNTS = [30, 90, 365];
const MEASURES = ["fitness", "fatigue", "form"] as const;
const COLOURS = { fitness: "accent", fatigue: "orange", form: "blue" } as const;
const BAR_HEIGHT = { min: 4, max: 40 };

export function TrainingLoadScreen() {
  const t = useTexts(loadTexts);
  const health = useTexts(healthTexts);
  const [dayCount, setDayCount] = useState(90);
  return (
    <Screen title={t("trainingLoad")}>
      <Segmented
        options={DAY_COUNTS.map((count) => ({ value: count, label: health("days", { count }) }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <Loaded query={useFitness(dayCount)}>{(days) => <FitnessCards days={days} />}</Loaded>
      <Text variant="caption">{t("rule")}</Text>
    </Screen>
  );
}

function FitnessCards({ days }: { days: FitnessDay[] }) {
  const t = useTexts(loadTexts);
  const format = useFormat();
  const dayName = useDayName();
  const record = useRecordAction();
  const today = days.at(-1)!;
  const status = trainingStatusOf(today);
  // Fitness is zero only before the first activity.
  const trainedDays = days.filter(({ fitness }) => fitness > 0);
  const series = MEASURES.map((measure) => ({
    name: t(measure),
    colour: COLOURS[measure],
    points: trainedDays.map((each) => ({ x: Date.parse(each.day), y: each[measure] })),
  }));
  return (
    <>
      <Card>
        <Column gap={0}>
          <Text variant="numberLarge">{t(status)}</Text>
          <Text colour="muted">{t(`${status}Detail`)}</Text>
        </Column>

        <LineChart
          label={t("trainingLoad")}
          height={180}
          series={series}
          formatX={(atMs) => dayName(utcDay(atMs), "withYear")}
          formatValue={format.number}
        />
        {status === "resting" && <Button {...record} />}
      </Card>
      <Card isFlush>
        {MEASURES.map((measure) => (
          <ListRow
            key={measure}
            title={t(measure)}
            detail={t(`${measure}Detail`)}
            trailing={
              <Text variant="number" colour={COLOURS[measure]}>
                {measure === "form"
                  ? signed(today.form, format.number)
                  : format.number(today[measure])}
              </Text>
            }
          />
        ))}
      </Card>
    </>
  );
}

export function TrainingLoadCard() {
  const t = useTexts(loadTexts);
  const { colours } = useTheme();
  const navigation = useAppNavigation();
  const week = useFitness(7).data ?? [];
  const today = week.at(-1);
  const highest = Math.max(1, ...week.map(({ load }) => load));
  const barOf = (load: number) => ({
    flex: 1,
    height: Math.max(BAR_HEIGHT.min, (load / highest) * BAR_HEIGHT.max),
    borderRadius: 5,
    backgroundColor: load > 0 ? colours.accent : colours.line,
  });
  return (
    <Card
      onPress={() => navigation.navigate("TrainingLoad")}
      style={{ flex: 1, gap: 4, justifyContent: "flex-start" }}
    >
      <Text variant="caption">{t("trainingLoad")}</Text>
      <FittedText variant="number" numberOfLines={1}>
        {today ? t(trainingStatusOf(today)) : ""}
      </FittedText>
      <Row gap={4} align="flex-end" style={{ height: BAR_HEIGHT.max }}>
        {week.map(({ day, load }) => (
          <View key={day} style={barOf(load)} />
        ))}
      </Row>
    </Card>
  );
}
