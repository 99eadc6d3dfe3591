import { weekOf } from "@stomp/rules/calendar";
import {
  expectedGoalDay,
  goalFraction,
  MAX_WEEKLY_WEIGHT_SHARE,
} from "@stomp/rules/health/weightGoal";
import { meanKgIn, type TrendPoint } from "@stomp/rules/health/weightTrend";
import { addDays } from "@stomp/rules/time";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Target from "lucide-react-native/icons/target";
import { StyleSheet } from "react-native";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { ProgressBar, Stat, StatRow } from "../../ui/figures";
import { Column } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { signed } from "../../ui/signed";
import { Text } from "../../ui/Text";
import { useToday } from "../../ui/useNow";
import type { WeightSummary } from "./readHealth";
import { weightTexts } from "./weightTexts";

export function GoalCard({ summary: { latest, rateKg, goal } }: { summary: WeightSummary }) {
  const t = useTexts(weightTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const edit = () => navigation.navigate("WeightGoal", { currentKg: latest.trendKg, goal });
  if (!goal) {
    return (
      <Card isFlush>
        <ListRow icon={Target} title={t("setGoal")} detail={t("setGoalBody")} onPress={edit} />
      </Card>
    );
  }

  const fraction = goalFraction(goal, latest.trendKg);
  const remainingKg = goal.targetKg - latest.trendKg;
  const isTooFast = Math.abs(rateKg ?? 0) > latest.trendKg * MAX_WEEKLY_WEIGHT_SHARE;

  function outlook(): string {
    if (fraction === 1) return t("reached");
    if (rateKg === null) return t("needsWeek");
    const expectedDay = expectedGoalDay(remainingKg, rateKg, today);
    return expectedDay
      ? t("expected", { day: format.day(expectedDay, "withYear") })
      : t("offCourse");
  }

  const title = t("goalBy", {
    weight: format.weight(goal.targetKg),
    day: format.day(goal.targetDay, "withYear"),
  });
  return (
    <Card isFlush>
      <ListRow icon={Target} title={title} detail={outlook()} onPress={edit} />
      <Column gap={8} style={styles.underRow}>
        <ProgressBar fraction={fraction} label={t("goal")} />
        {isTooFast && (
          <Text variant="caption" colour="orange">
            {t("changingFast")}
          </Text>
        )}
      </Column>
    </Card>
  );
}

export function WeekCard({ points }: { points: TrendPoint[] }) {
  const t = useTexts(weightTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const thisWeekKg = meanKgIn(points, weekOf(today));
  const lastWeekKg = meanKgIn(points, weekOf(addDays(today, -7)));
  const textOf = (kg: number | null) => (kg === null ? "–" : format.weight(kg));
  return (
    <Card isFlush>
      <ListRow
        icon={ChartColumn}
        title={t("weeklyReport")}
        detail={t("weeklyReportBody")}
        onPress={() => navigation.navigate("Reports", { topic: "body" })}
      />
      <Column style={styles.underRow}>
        <StatRow>
          <Stat value={textOf(thisWeekKg)} label={t("thisWeek")} />
          <Stat value={textOf(lastWeekKg)} label={t("lastWeek")} />
          {thisWeekKg !== null && lastWeekKg !== null && (
            <Stat value={signed(thisWeekKg - lastWeekKg, format.weight)} label={t("change")} />
          )}
        </StatRow>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ underRow: { padding: 16, paddingTop: 0 } });
