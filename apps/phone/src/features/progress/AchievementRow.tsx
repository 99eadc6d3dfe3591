import type { Progress } from "@stomp/contract/progress/records";
import {
  ACHIEVEMENT_CODES,
  achievementFraction,
  ACHIEVEMENTS,
  type Achievement,
  type Feat,
} from "@stomp/rules/progress/achievements";
import { dayInZone } from "@stomp/rules/time";
import Bike from "lucide-react-native/icons/bike";
import Crown from "lucide-react-native/icons/crown";
import Flag from "lucide-react-native/icons/flag";
import Flame from "lucide-react-native/icons/flame";
import Footprints from "lucide-react-native/icons/footprints";
import Globe from "lucide-react-native/icons/globe";
import Mountain from "lucide-react-native/icons/mountain";
import Swords from "lucide-react-native/icons/swords";
import Target from "lucide-react-native/icons/target";
import Zap from "lucide-react-native/icons/zap";
import { useFormat, useTexts } from "../../i18n/wording";
import { ProgressRing } from "../../ui/charts/ProgressRing";
import { Icon, type IconSource } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import type { ColourName } from "../../ui/theme";
import { achievementTexts, featTexts } from "./achievementTexts";

type FeatLook = {
  icon: IconSource;
  colour: ColourName;
  figure?: "roundDistance" | "shortDistance";
};

const FEAT_LOOKS: Record<Feat, FeatLook> = {
  activityCount: { icon: Zap, colour: "gold" },
  captureCount: { icon: Flag, colour: "accent" },
  mostCaptures: { icon: Swords, colour: "pink" },
  longestOnFootM: { icon: Footprints, colour: "blue", figure: "roundDistance" },
  longestRideM: { icon: Bike, colour: "teal", figure: "roundDistance" },
  distanceM: { icon: Globe, colour: "violet", figure: "roundDistance" },
  ascentM: { icon: Mountain, colour: "green", figure: "shortDistance" },
  streakDays: { icon: Flame, colour: "orange" },
  missionCount: { icon: Target, colour: "green" },
  peakLevel: { icon: Crown, colour: "gold" },
};

/** The locked ones, the nearest to unlocking first. */
export function nextAchievements({ feats, unlockedAtMs }: Progress): Achievement[] {
  return ACHIEVEMENT_CODES.filter((code) => !(code in unlockedAtMs)).sort(
    (a, b) => achievementFraction(b, feats) - achievementFraction(a, feats),
  );
}

export function AchievementRow({ code, progress }: { code: Achievement; progress: Progress }) {
  const t = useTexts(achievementTexts);
  const describe = useTexts(featTexts);
  const format = useFormat();
  const { feat, target } = ACHIEVEMENTS[code];
  const { icon, colour, figure = "number" } = FEAT_LOOKS[feat];
  const unlockedAtMs = progress.unlockedAtMs[code];
  const fraction = unlockedAtMs ? 1 : achievementFraction(code, progress.feats);

  return (
    <ListRow
      leading={
        <ProgressRing fraction={fraction} label={t(code)} colour={colour} size={52}>
          <Icon icon={icon} colour={unlockedAtMs ? colour : "muted"} />
        </ProgressRing>
      }
      title={t(code)}
      detail={describe(feat, { count: target, amount: format[figure](target) })}
      trailing={
        unlockedAtMs ? (
          <Text variant="caption">
            {format.day(dayInZone(unlockedAtMs, format.timeZone), "withYear")}
          </Text>
        ) : (
          <Text variant="numberSmall">{format[figure](progress.feats[feat])}</Text>
        )
      }
    />
  );
}
