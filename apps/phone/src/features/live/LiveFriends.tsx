import type { NamedRunner } from "@stomp/contract/live/schemas";
import { FlatList } from "react-native";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Avatar } from "../../ui/Avatar";
import { Section } from "../../ui/Card";
import { Column } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { liveTexts } from "./texts";
import { useLiveMap } from "./useLiveMap";

const AVATAR_SIZE = 48;

/** The friends who are sharing now, above the feed. */
export function LiveFriends() {
  const t = useTexts(liveTexts);
  const runners = useLiveMap(null).data?.runners ?? [];
  if (runners.length === 0) return null;
  return (
    <Section title={t("liveNow")}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={runners}
        keyExtractor={({ activityId }) => activityId}
        renderItem={({ item }) => <LiveFriend runner={item} />}
        contentContainerStyle={{ gap: 16 }}
      />
    </Section>
  );
}

function LiveFriend({ runner: { athlete, activityId } }: { runner: NamedRunner }) {
  const navigation = useAppNavigation();
  const borderColor = useTheme().colours.accent;
  return (
    <Touchable
      style={{ maxWidth: 120, alignItems: "center", gap: 4 }}
      onPress={() => navigation.navigate("LiveRun", { activityId })}
    >
      <Column style={{ padding: 2, borderWidth: 2, borderRadius: AVATAR_SIZE, borderColor }}>
        <Avatar athlete={athlete} size={AVATAR_SIZE} />
      </Column>
      <Text variant="label" isConfined numberOfLines={1}>
        {athlete.name}
      </Text>
    </Touchable>
  );
}
