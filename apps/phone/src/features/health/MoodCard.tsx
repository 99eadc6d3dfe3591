import { MOODS, type Mood } from "@stomp/contract/health/schemas";
import Angry from "lucide-react-native/icons/face-angry";
import Frown from "lucide-react-native/icons/face-slightly-frowning";
import Laugh from "lucide-react-native/icons/face-grinning";
import Meh from "lucide-react-native/icons/face-neutral";
import Smile from "lucide-react-native/icons/face-slightly-smiling";
import { useRecord, useSaveRecord } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { SyncBadge } from "../../ui/states";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useToday } from "../../ui/useNow";
import { moodTexts } from "./journalTexts";

export const MOOD_LOOKS = {
  1: { icon: Angry, colour: "danger" },
  2: { icon: Frown, colour: "orange" },
  3: { icon: Meh, colour: "gold" },
  4: { icon: Smile, colour: "green" },
  5: { icon: Laugh, colour: "teal" },
} as const;

export function MoodCard() {
  const t = useTexts(moodTexts);
  const navigation = useAppNavigation();
  const day = useToday();
  const entry = useRecord("mood", day).data;
  const save = useSaveRecord();
  const note = entry?.body.note ?? "";
  return (
    <Card isFlush style={{ paddingBottom: 12 }}>
      <ListRow
        title={t("question")}
        value={t("calendar")}
        trailing={
          entry && entry.syncState !== "synced" ? <SyncBadge state={entry.syncState} /> : undefined
        }
        onPress={() => navigation.navigate("Emotions")}
      />
      <MoodPicker
        value={entry?.body.mood}
        onChange={(mood) => save.mutate({ kind: "mood", id: day, day, body: { day, mood, note } })}
      />
    </Card>
  );
}

export function MoodPicker({
  value,
  onChange,
}: {
  value: Mood | undefined;
  onChange(mood: Mood): void;
}) {
  const t = useTexts(moodTexts);
  return (
    <Row
      gap={0}
      align="flex-start"
      role="radiogroup"
      aria-label={t("question")}
      style={{ paddingHorizontal: 8 }}
    >
      {MOODS.map((mood) => (
        <Touchable
          key={mood}
          role="radio"
          aria-checked={mood === value}
          onPress={() => onChange(mood)}
          style={{ flex: 1, gap: 4, alignItems: "center" }}
        >
          <Icon
            icon={MOOD_LOOKS[mood].icon}
            colour={mood === value ? MOOD_LOOKS[mood].colour : "muted"}
            size={32}
          />
          <Text
            variant={mood === value ? "label" : "caption"}
            isCentred
            isConfined
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`mood${mood}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
