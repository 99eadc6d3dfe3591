import type { Progress } from "@stomp/contract/progress/records";
import { chunksOf } from "@stomp/rules/lists";
import { isSkinUnlocked, SKIN_UNLOCK_LEVELS, SKINS, type Skin } from "@stomp/rules/progress/skins";
import { useMutation } from "@tanstack/react-query";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Lock from "lucide-react-native/icons/lock";
import { useSession } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { useHaptics } from "../../ui/feedback";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { SkinPreview } from "./SkinPreview";
import { skinTexts } from "./skinTexts";
import { useProgress } from "./useProgress";

export function SkinsScreen() {
  const t = useTexts(skinTexts);
  return (
    <Screen title={t("title")}>
      <Text colour="muted">{t("intro")}</Text>
      <Loaded query={useProgress()}>
        {(progress) =>
          chunksOf(SKINS, 2).map((pair) => (
            <Row key={pair[0]} align="stretch">
              {pair.map((skin) => (
                <SkinCard key={skin} skin={skin} progress={progress} />
              ))}
            </Row>
          ))
        }
      </Loaded>
    </Screen>
  );
}

function SkinCard({ skin, progress }: { skin: Skin; progress: Progress }) {
  const t = useTexts(skinTexts);
  const { colours } = useTheme();
  const { api, sync } = useSession();
  const playHaptic = useHaptics();
  const wear = useMutation({
    mutationFn: () => api.progress.wearSkin({ skin }),
    onSuccess: () => sync.run().then(() => playHaptic("success")),
  });

  const isWorn = skin === progress.skin;
  const isUnlocked = isSkinUnlocked(skin, progress.feats.peakLevel);
  const status = isUnlocked
    ? t(isWorn ? "worn" : "wear")
    : t("lockedUntil", { level: SKIN_UNLOCK_LEVELS[skin] });
  return (
    <Card
      isFlush
      onPress={isUnlocked ? wear.mutate : undefined}
      style={{
        flex: 1,
        justifyContent: "flex-start",
        borderWidth: 2,
        borderColor: isWorn ? colours.accent : colours.card,
      }}
    >
      <SkinPreview skin={skin} />
      <Row gap={4} style={{ padding: 12 }}>
        <Column gap={0} fills>
          <Text variant="strong">{t(skin)}</Text>
          <Text variant="caption">{status}</Text>
        </Column>
        {isWorn && <Icon icon={CircleCheck} colour="accent" />}
        {!isUnlocked && <Icon icon={Lock} colour="muted" size={18} />}
      </Row>
    </Card>
  );
}
