import type { Progress } from "@stomp/contract/progress/records";
import { ACHIEVEMENT_CODES } from "@stomp/rules/progress/achievements";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card, Section } from "../../ui/Card";
import { BigFigure, ProgressBar } from "../../ui/figures";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { AchievementRow, nextAchievements } from "./AchievementRow";
import { achievementTexts } from "./achievementTexts";
import { useProgress } from "./useProgress";

export function AchievementsScreen() {
  return (
    <Screen title={useTexts(achievementTexts)("title")}>
      <Loaded query={useProgress()}>{(progress) => <Achievements progress={progress} />}</Loaded>
    </Screen>
  );
}

function Achievements({ progress }: { progress: Progress }) {
  const t = useTexts(achievementTexts);
  const format = useFormat();
  const { unlockedAtMs } = progress;
  const unlocked = ACHIEVEMENT_CODES.filter((code) => code in unlockedAtMs).sort(
    (a, b) => unlockedAtMs[b]! - unlockedAtMs[a]!,
  );
  const groups = [
    { title: t("unlocked"), codes: unlocked },
    { title: t("locked"), codes: nextAchievements(progress) },
  ].filter(({ codes }) => codes.length > 0);

  return (
    <>
      <Card>
        <BigFigure
          value={format.number(unlocked.length)}
          unit={t("ofAll", { total: ACHIEVEMENT_CODES.length })}
        />
        <ProgressBar
          fraction={unlocked.length / ACHIEVEMENT_CODES.length}
          label={t("unlocked")}
          colour="gold"
        />
      </Card>
      {groups.map(({ title, codes }) => (
        <Section key={title} title={title}>
          <Card isFlush>
            {codes.map((code) => (
              <AchievementRow key={code} code={code} progress={progress} />
            ))}
          </Card>
        </Section>
      ))}
    </>
  );
}
