import Flame from "lucide-react-native/icons/flame";
import { useLocalQuery } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Celebrate } from "../../ui/Celebrate";
import { Pill } from "../../ui/Pill";
import { useToday } from "../../ui/useNow";
import { readStreak, STREAK_TOPICS } from "./streak";
import { streakTexts } from "./streakTexts";

export function StreakPill() {
  const t = useTexts(streakTexts);
  const navigation = useAppNavigation();
  const today = useToday();
  const streak = useLocalQuery({
    key: ["streak", today],
    topics: STREAK_TOPICS,
    read: ({ db }) => readStreak(db, today),
    keepsLastResult: true,
  }).data;
  if (!streak) return null;

  const label = t("days", { count: streak.dayCount });
  return (
    <Celebrate count={streak.dayCount}>
      <Pill
        icon={Flame}
        iconColour={streak.isTodayActive ? "orange" : "muted"}
        label={label}
        spokenLabel={`${t("title")}: ${label}`}
        onPress={() => navigation.navigate("Streak")}
      />
    </Celebrate>
  );
}
