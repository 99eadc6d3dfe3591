import type { Insight } from "@stomp/rules/plans/insights";
import Flame from "lucide-react-native/icons/flame";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTexts, useWording, type Wording } from "../../../i18n/wording";
import { Stat, StatRow } from "../../../ui/figures";
import { SESSION_LOOKS } from "../session/describe";
import { InsightCard } from "./InsightCard";
import { insightTexts } from "./texts";

const LOOKS = {
  repeatedPain: SESSION_LOOKS.pain,
  loadJump: { icon: Flame, colour: "orange" },
  easyTooFast: SESSION_LOOKS.tempo,
  ready: SESSION_LOOKS.race,
  notReady: { ...SESSION_LOOKS.race, colour: "orange" },
  faster: { icon: TrendingUp, colour: "accent" },
  slower: { icon: TrendingDown, colour: "blue" },
} as const;

export function RuleCard({ insight }: { insight: Insight }) {
  const t = useTexts(insightTexts);
  const { kind } = insight;
  return (
    <InsightCard {...LOOKS[kind]} title={t(kind)} body={t(`${kind}Body`)}>
      <StatRow>
        {figuresOf(insight, useWording()).map((figure) => (
          <Stat key={figure.label} {...figure} />
        ))}
      </StatRow>
    </InsightCard>
  );
}

function figuresOf(
  insight: Insight,
  { language, format }: Wording,
): { label: string; value: string }[] {
  const t = insightTexts[language];
  switch (insight.kind) {
    case "repeatedPain":
      return [{ label: t("painfulSessions"), value: format.number(insight.painCount) }];
    case "loadJump":
      return [
        { label: t("weekLoad"), value: format.number(insight.weekLoad) },
        { label: t("usualLoad"), value: format.number(insight.usualLoad) },
      ];
    case "easyTooFast":
      return [
        { label: t("yourPace"), value: format.tempo(insight.speedMps, "run") },
        { label: t("easyLimit"), value: format.tempo(insight.limitMps, "run") },
      ];
    case "ready":
    case "notReady":
      return [
        { label: t("sessionsDone"), value: format.percent(insight.doneShare) },
        { label: t("longest"), value: format.roundDistance(insight.longestM) },
        { label: t("needed"), value: format.roundDistance(insight.requiredM) },
      ];
    case "faster":
    case "slower":
      return [
        { label: t("now"), value: format.tempo(insight.speedMps, "run") },
        { label: t("before"), value: format.tempo(insight.earlierMps, "run") },
      ];
  }
}
