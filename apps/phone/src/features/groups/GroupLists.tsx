import { MAX_QUERY_LENGTH } from "@stomp/contract/social/athletes";
import { useInfiniteQuery } from "@tanstack/react-query";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import UsersRound from "lucide-react-native/icons/users-round";
import { useState } from "react";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Row } from "../../ui/layout";
import { PagedList } from "../../ui/List";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { SearchField } from "../../ui/TextField";
import { useSettledText } from "../../ui/useSettledText";
import { GroupCard } from "./GroupCard";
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
  const findGroups = { label: t("findGroups"), onPress: () => navigation.navigate("FindGroups") };
  return (
    <PagedList
      look="cards"
      query={groups}
      header={
        <Row gap={0} justify="space-between" wraps>
          <Pill icon={Search} {...findGroups} />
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
      empty={{ icon: UsersRound, title: t("emptyTitle"), body: t("emptyBody"), action: findGroups }}
    />
  );
}

export function FindGroupsScreen({ navigation }: ScreenProps<"FindGroups">) {
  const t = useTexts(groupTexts);
  const [typed, setTyped] = useState("");
  const query = useSettledText(typed);
  const groups = useInfiniteQuery(
    useApi().social.groups.search.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ query, cursor }),
    }),
  );
  const newGroup = { label: t("newGroup"), onPress: () => navigation.navigate("EditGroup", {}) };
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
        empty={{ icon: Search, title: t("noneFound"), body: t("noneFoundBody"), action: newGroup }}
      />
    </Screen>
  );
}
