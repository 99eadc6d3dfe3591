import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import { levelProgress } from "@stomp/rules/progress/xp";
import { useRecord } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { Celebrate } from "../../ui/Celebrate";
import { ProgressBar } from "../../ui/figures";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { useLatestPlace, useUnsentXp } from "../activities/useActivities";
import { TerritoryStrip } from "../territory/TerritoryStrip";
import { progressTexts } from "./texts";

export function LevelCard() {
  const t = useTexts(progressTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const progress = useRecord("progress", SOLE_ID);
  const unsentXp = useUnsentXp();
  const place = useLatestPlace();
  if (progress.isPending) return null;

  const xp = progress.data?.body.xp ?? 0;
  const { level, fraction, remainingXp } = levelProgress(xp);
  const toNextLevel = t("toNextLevel", { xp: format.number(remainingXp), level: level + 1 });
  return (
    <Card isFlush onPress={() => navigation.navigate("Tabs", { screen: "Map" })}>
      {place && <TerritoryStrip centre={place} />}
      <Column gap={8} style={{ padding: 16 }}>
        <Row justify="space-between">
          <Celebrate count={level}>
            <Text variant="number">{t("level", { level })}</Text>
          </Celebrate>
          <Text variant="label">{t("xp", { xp: format.number(xp) })}</Text>
        </Row>
        <ProgressBar fraction={fraction} label={toNextLevel} />
        <Text variant="caption">{toNextLevel}</Text>
        {unsentXp > 0 && (
          <Text variant="caption" colour="accent">
            {t("unsentXp", { xp: format.number(unsentXp) })}
          </Text>
        )}
      </Column>
    </Card>
  );
}
