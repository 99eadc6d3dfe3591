import type { Activity } from "@stomp/contract/activities/schemas";
import { useFormat, useTexts } from "../../../i18n/wording";
import { useAppNavigation } from "../../../navigation/navigation";
import { Card } from "../../../ui/Card";
import { Stat, StatRow } from "../../../ui/figures";
import { Row } from "../../../ui/layout";
import { Pill } from "../../../ui/Pill";
import { Text } from "../../../ui/Text";
import { useBody } from "../body/bodyData";
import { reportTexts } from "./texts";

export function ExertionCard({ activity, isSaved }: { activity: Activity; isSaved: boolean }) {
  const t = useTexts(reportTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const lacksWeight = useBody().data?.weightKg === null;
  const { id, calories, trainingLoad, loadBasis, effort, avgHeartRateBpm, avgCadence } = activity;

  function openDetails(): void {
    if (isSaved) navigation.navigate("ActivityDetails", { id });
    else navigation.navigate("SummaryDetails");
  }

  return (
    <Card style={{ gap: 4 }}>
      <StatRow>
        <Stat value={format.number(calories)} label={t("caloriesLabel")} />
        <Stat value={format.number(trainingLoad)} label={t("loadLabel")} />
        {avgHeartRateBpm !== null && (
          <Stat value={format.number(avgHeartRateBpm)} label={t("heartRateLabel")} />
        )}
        {avgCadence !== null && (
          <Stat value={format.number(avgCadence)} label={t("cadenceLabel")} />
        )}
      </StatRow>
      <Text variant="caption" style={{ marginTop: 8 }}>
        {t(`loadFrom_${loadBasis}`, { effort: effort ?? 0 })}
      </Text>
      <Row gap={8} wraps style={{ rowGap: 0 }}>
        {loadBasis === "assumed" && <Pill label={t("rateEffort")} onPress={openDetails} />}
        {lacksWeight && (
          <Pill label={t("addWeight")} onPress={() => navigation.navigate("BodyData")} />
        )}
      </Row>
    </Card>
  );
}
