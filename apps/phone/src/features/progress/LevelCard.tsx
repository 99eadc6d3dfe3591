import { levelProgress } from "@stomp/rules/progress/xp";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { Celebrate } from "../../ui/Celebrate";
import { ProgressBar } from "../../ui/figures";
import { Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useLatestPlace, useUnsentXp } from "../activities/useActivities";
import { TerritoryStrip, TerritoryTally } from "../territory/TerritoryStrip";
import { progressTexts } from "./texts";
import { useProgress } from "./useProgress";

export function LevelCard() {
  const t = useTexts(progressTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const progress = useProgress().data;
  const unsentXp = useUnsentXp();
  const place = useLatestPlace();
  if (!progress) return null;

  const { level, fraction, remainingXp } = levelProgress(progress.xp);
  const toNextLevel = t("toNextLevel", { xp: format.number(remainingXp), level: level + 1 });
  return (
    <Card isFlush>
      {place && <TerritoryStrip centre={place} />}
      <Touchable onPress={() => navigation.navigate("Progress")} style={{ padding: 16, gap: 8 }}>
        <Row justify="space-between">
          <Celebrate count={level}>
            <Text variant="number">{t("level", { level })}</Text>
          </Celebrate>
          <TerritoryTally />
        </Row>
        <ProgressBar fraction={fraction} label={toNextLevel} />
        <Row justify="space-between">
          <Text variant="caption">{toNextLevel}</Text>
          <Text variant="caption">{t("xp", { xp: format.number(progress.xp) })}</Text>
        </Row>
        {unsentXp > 0 && (
          <Text variant="caption" colour="accent">
            {t("unsentXp", { xp: format.number(unsentXp) })}
          </Text>
        )}
      </Touchable>
    </Card>
  );
}
