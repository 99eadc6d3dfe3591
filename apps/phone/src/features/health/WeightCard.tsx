import Plus from "lucide-react-native/icons/plus";
import Scale from "lucide-react-native/icons/scale";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { BigFigure } from "../../ui/figures";
import { IconDisc } from "../../ui/Icon";
import { Column, Divider, Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { signed } from "../../ui/signed";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import type { WeightSummary } from "./readHealth";
import { useLogWeight, useWeightSummary } from "./useHealth";
import { WeightChart } from "./WeightChart";
import { weightTexts } from "./weightTexts";

export function WeightCard() {
  const t = useTexts(weightTexts);
  const navigation = useAppNavigation();
  return (
    <Card isFlush>
      <Loaded query={useWeightSummary()}>
        {(summary) =>
          summary ? (
            <Column gap={4} style={{ padding: 16, paddingBottom: 12 }}>
              <Touchable onPress={() => navigation.navigate("Weight")}>
                <WeightHeadline summary={summary} />
              </Touchable>
              <WeightChart points={summary.points} height={96} />
            </Column>
          ) : (
            <ListRow
              title={t("noWeighIns")}
              detail={t("noWeighInsBody")}
              leading={<IconDisc icon={Scale} colour="accent" />}
            />
          )
        }
      </Loaded>
      <Divider />
      <Button label={t("logWeight")} icon={Plus} variant="plain" onPress={useLogWeight()} />
    </Card>
  );
}

export function WeightHeadline({ summary: { latest, rateKg, goal } }: { summary: WeightSummary }) {
  const t = useTexts(weightTexts);
  const format = useFormat();
  const caption = goal
    ? t("goalBy", {
        weight: format.weight(goal.targetKg),
        day: format.day(goal.targetDay, "short"),
      })
    : t("noGoal");
  return <TrendHeadline trendKg={latest.trendKg} rateKg={rateKg} caption={caption} />;
}

type TrendHeadlineProps = { trendKg: number; rateKg: number | null; caption: string };

export function TrendHeadline({ trendKg, rateKg, caption }: TrendHeadlineProps) {
  const t = useTexts(weightTexts);
  const format = useFormat();
  return (
    <Row gap={4} justify="space-between" wraps>
      <Column gap={0}>
        <Text variant="caption">{t("weightTrend")}</Text>
        <BigFigure
          value={format.weightFigure(trendKg)}
          unit={format.weightUnit}
          variant="numberLarge"
        />
      </Column>
      <Column gap={0} align="flex-end" style={{ flexGrow: 1 }}>
        {rateKg !== null && (
          <Text variant="label" colour="accent">
            {t("perWeek", { change: signed(rateKg, format.weight) })}
          </Text>
        )}
        <Text variant="caption">{caption}</Text>
      </Column>
    </Row>
  );
}
