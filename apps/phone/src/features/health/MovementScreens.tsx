import { activeKcalGoalPreference, stepGoalPreference } from "@stomp/contract/health/preferences";
import type { MovementDay } from "@stomp/rules/health/movement";
import { sumOf } from "@stomp/rules/lists";
import { useState } from "react";
import { usePreference } from "../../data/hooks";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { BigFigure, Stat, StatRow } from "../../ui/figures";
import { Column } from "../../ui/layout";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { DailyChart } from "./DailyChart";
import { HealthSettingsButton } from "./HealthSettingsScreen";
import { StepAccessBanner } from "./StepAccessBanner";
import { healthTexts } from "./texts";
import { useMovement } from "./useHealth";

const DAY_COUNTS = [7, 30, 90];
const MEASURES = {
  steps: { colour: "accent", goalPreference: stepGoalPreference },
  activeKcal: { colour: "orange", goalPreference: activeKcalGoalPreference },
} as const;
type Measure = keyof typeof MEASURES;

export function StepsScreen() {
  return <MovementScreen measure="steps" />;
}

export function CaloriesScreen() {
  return <MovementScreen measure="activeKcal" />;
}

function MovementScreen({ measure }: { measure: Measure }) {
  const t = useTexts(healthTexts);
  const [dayCount, setDayCount] = useState(7);
  return (
    <Screen title={t(measure)} actions={<HealthSettingsButton />}>
      <StepAccessBanner />
      <Segmented
        options={DAY_COUNTS.map((count) => ({ value: count, label: t("days", { count }) }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <Loaded query={useMovement(dayCount)}>
        {(movement) => <MovementCards measure={measure} movement={movement} />}
      </Loaded>
      <Text variant="caption">{t(`${measure}Rule`)}</Text>
    </Screen>
  );
}

function MovementCards({ measure, movement }: { measure: Measure; movement: MovementDay[] }) {
  const t = useTexts(healthTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const [goal] = usePreference(MEASURES[measure].goalPreference);
  const unit = t(`${measure}Unit`);
  const days = movement.map((each) => ({ day: each.day, value: each[measure] }));
  const todayValue = days.at(-1)?.value ?? 0;
  const counted = days.map(({ value }) => value).filter((value) => value > 0);
  const average = sumOf(counted, (value) => value / counted.length);
  return (
    <>
      <Card>
        <Column gap={0}>
          <Text variant="caption">
            {common("today")} · {t("ofGoal", { percent: format.percent(todayValue / goal) })}
          </Text>
          <BigFigure value={format.number(todayValue)} unit={unit} />
        </Column>
        <DailyChart
          label={t(measure)}
          unit={unit}
          days={days}
          goal={goal}
          colour={MEASURES[measure].colour}
        />
      </Card>
      <Card>
        <StatRow>
          <Stat value={format.number(average)} label={t("average")} />
          <Stat value={format.number(Math.max(0, ...counted))} label={t("bestDay")} />
          <Stat
            value={format.number(counted.filter((value) => value >= goal).length)}
            label={t("daysAtGoal")}
          />
        </StatRow>
      </Card>
    </>
  );
}
