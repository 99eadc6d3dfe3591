import { levelProgress } from "@stomp/rules/progress/xp";
import Play from "lucide-react-native/icons/play";
import { View } from "react-native";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { useRecordAction } from "../../navigation/useRecordAction";
import { Card } from "../../ui/Card";
import { Celebrate } from "../../ui/Celebrate";
import { ProgressBar } from "../../ui/figures";
import { Icon } from "../../ui/Icon";
import { Divider, Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { LoopPicture } from "../../ui/map/LoopPicture";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useLatestPlace, useUnsentXp } from "../activities/useActivities";
import { STRIP_HEIGHT, TerritoryStrip, TerritoryTally } from "../territory/TerritoryStrip";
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
      {!place && progress.xp === 0 && <FirstCells />}
      <Touchable onPress={() => navigation.navigate("Progress")} style={{ padding: 16, gap: 8 }}>
        <Row gap={0} justify="space-between" wraps>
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

/** Takes the place of the athlete's territory until there is one. */
function FirstCells() {
  const t = useTexts(progressTexts);
  const { onPress } = useRecordAction();
  return (
    <Touchable onPress={onPress}>
      <View aria-hidden style={{ height: STRIP_HEIGHT }}>
        <LoopPicture />
      </View>
      <ListRow
        title={t("firstCells")}
        detail={t("firstCellsBody")}
        trailing={<Icon icon={Play} colour="accent" />}
      />
      <Divider />
    </Touchable>
  );
}
