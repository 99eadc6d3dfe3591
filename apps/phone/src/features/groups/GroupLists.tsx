import { MAX_QUERY_LENGTH } from "@stomp/contract/social/athletes";
import type { Group } from "@stomp/contract/social/groups";
import { useInfiniteQuery } from "@tanstack/react-query";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import UsersRound from "lucide-react-native/icons/users-round";
import { useState } from "react";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { IconDisc } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { PagedList } from "../../ui/List";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { SearchField } from "../../ui/TextField";
import { useSettledText } from "../../ui/useSettledText";
import { groupTexts } from "./texts";

export function OwnGroups() {
  const t = useTexts(groupTexts);
  const navigation = useAppNavigation();
  const groups = useInfiniteQuery(
    useApi().social.groups.listOwn.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ cursor }),
    }),
  );
  return (
    <PagedList
      look="cards"
      query={groups}
      header={
        <Row justify="space-between" wraps>
          <Pill
            icon={Search}
            label={t("findGroups")}
            onPress={() => navigation.navigate("FindGroups")}
          />
          <Pill
            isStrong
            icon={Plus}
            label={t("newGroup")}
            onPress={() => navigation.navigate("EditGroup", {})}
          />
        </Row>
      }
      keyOf={({ id }) => id}
      renderItem={(group) => <GroupCard group={group} />}
      empty={{ icon: UsersRound, title: t("emptyTitle"), body: t("emptyBody") }}
    />
  );
}

export function FindGroupsScreen() {
  const t = useTexts(groupTexts);
  const [typed, setTyped] = useState("");
  const query = useSettledText(typed);
  const groups = useInfiniteQuery(
    useApi().social.groups.search.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ query, cursor }),
    }),
  );
  return (
    <Screen title={t("findGroups")} layout="fixed">
      <PagedList
        look="cards"
        query={groups}
        header={
          <SearchField
            label={t("name")}
            value={typed}
            onChangeText={setTyped}
            maxLength={MAX_QUERY_LENGTH}
          />
        }
        keyOf={({ id }) => id}
        renderItem={(group) => <GroupCard group={group} />}
        empty={{ icon: Search, title: t("noneFound"), body: t("noneFoundBody") }}
      />
    </Screen>
  );
}

function GroupCard({
  group: { id, name, description, isOpen, memberCount, membership },
}: {
  group: Group;
}) {
  const t = useTexts(groupTexts);
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate("Group", { id })}>
      <Row>
        <IconDisc icon={isOpen ? UsersRound : Lock} colour={isOpen ? "teal" : "violet"} size={48} />
        <Column gap={0} fills>
          <Text variant="heading">{name}</Text>
          <Text variant="caption">{`${t("memberCount", { count: memberCount })} · ${t(isOpen ? "open" : "closed")}`}</Text>
        </Column>
        {membership === "invited" && <Pill isSmall isStrong label={t("invited")} />}
      </Row>
      {description ? (
        <Text colour="muted" numberOfLines={2}>
          {description}
        </Text>
      ) : null}
    </Card>
  );
}
