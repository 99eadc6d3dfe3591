import type { Progress } from "@stomp/contract/progress/records";
import { levelProgress } from "@stomp/rules/progress/xp";
import Award from "lucide-react-native/icons/award";
import Flag from "lucide-react-native/icons/flag";
import Sparkles from "lucide-react-native/icons/sparkles";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card, Section } from "../../ui/Card";
import { ProgressRing } from "../../ui/charts/ProgressRing";
import { Column, Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { ownTerritoryTexts } from "../territory/ownTerritoryTexts";
import { AchievementRow, nextAchievements } from "./AchievementRow";
import { achievementTexts } from "./achievementTexts";
import { SkinPreview } from "./SkinPreview";
import { skinTexts } from "./skinTexts";
import { progressTexts } from "./texts";
import { useProgress } from "./useProgress";

const NEXT_ACHIEVEMENT_COUNT = 3;

export function ProgressScreen() {
  const t = useTexts(progressTexts);
  return (
    <Screen title={t("title")}>
      <Loaded query={useProgress()}>
        {(progress) => (
          <>
            <LevelRing xp={progress.xp} />
            <NextAchievements progress={progress} />
            <Collections progress={progress} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function ProgressMenuRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Award}
      title={useTexts(progressTexts)("menuRow")}
      onPress={() => navigation.navigate("Progress")}
    />
  );
}

function LevelRing({ xp }: { xp: number }) {
  const t = useTexts(progressTexts);
  const format = useFormat();
  const { level, fraction, remainingXp } = levelProgress(xp);
  const toNextLevel = t("toNextLevel", { xp: format.number(remainingXp), level: level + 1 });
  return (
    <Card>
      <Row gap={16}>
        <ProgressRing fraction={fraction} label={toNextLevel} colour="accent" size={112}>
          <Text variant="tiny">{t("levelWord")}</Text>
          <Text variant="numberLarge">{level}</Text>
        </ProgressRing>
        <Column gap={4} fills>
          <Text variant="number">{t("xp", { xp: format.number(xp) })}</Text>
          <Text variant="strong">{toNextLevel}</Text>
        </Column>
      </Row>
      <Text variant="caption">{t("xpRule")}</Text>
    </Card>
  );
}

function NextAchievements({ progress }: { progress: Progress }) {
  const t = useTexts(achievementTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  return (
    <Section
      title={t("title")}
      action={{ label: common("seeAll"), onPress: () => navigation.navigate("Achievements") }}
    >
      <Card isFlush>
        {nextAchievements(progress)
          .slice(0, NEXT_ACHIEVEMENT_COUNT)
          .map((code) => (
            <AchievementRow key={code} code={code} progress={progress} />
          ))}
      </Card>
    </Section>
  );
}

function Collections({ progress: { skin } }: { progress: Progress }) {
  const t = useTexts(progressTexts);
  const skinText = useTexts(skinTexts);
  const territoryText = useTexts(ownTerritoryTexts);
  const navigation = useAppNavigation();
  return (
    <>
      <Card isFlush onPress={() => navigation.navigate("Skins")}>
        <SkinPreview skin={skin} />
        <ListRow title={skinText("title")} value={skinText(skin)} />
      </Card>
      <Card isFlush>
        <ListRow
          icon={Flag}
          title={territoryText("title")}
          onPress={() => navigation.navigate("Territory")}
        />
        <ListRow
          icon={Sparkles}
          title={t("history")}
          onPress={() => navigation.navigate("XpHistory")}
        />
      </Card>
    </>
  );
}
