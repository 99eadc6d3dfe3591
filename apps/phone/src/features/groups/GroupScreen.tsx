import type { Group } from "@stomp/contract/social/groups";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import Newspaper from "lucide-react-native/icons/newspaper";
import UserPlus from "lucide-react-native/icons/user-plus";
import UsersRound from "lucide-react-native/icons/users-round";
import { useState, type ReactNode } from "react";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Slot } from "../../navigation/slots";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/layout";
import { PagedList } from "../../ui/List";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { EmptyState, QueryPlaceholder, shownData } from "../../ui/states";
import { Text } from "../../ui/Text";
import { EventList } from "../events/EventList";
import { NewPostCard } from "../feed/Feed";
import { PostCard } from "../feed/PostCard";
import { useSocialChange } from "../social/hooks";
import { GroupMenu } from "./GroupMenu";
import { Leaderboard } from "./Leaderboard";
import { groupTexts } from "./texts";

const SECTIONS = { posts: GroupPosts, week: Leaderboard, events: EventList };
const SECTION_NAMES = ["posts", "week", "events"] as const;

export function GroupScreen({ route }: ScreenProps<"Group">) {
  const t = useTexts(groupTexts);
  const query = useQuery(useApi().social.groups.get.queryOptions({ input: route.params }));
  const group = shownData(query);
  if (!group) {
    return (
      <Screen title={t("group")}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  const isMember = group.membership === "member" || group.membership === "owner";
  return isMember ? <MemberView group={group} /> : <VisitorView group={group} />;
}

function MemberView({ group }: { group: Group }) {
  const t = useTexts(groupTexts);
  const navigation = useAppNavigation();
  const [section, setSection] = useState<keyof typeof SECTIONS>("posts");
  const { id, name, description } = group;
  const Content = SECTIONS[section];
  const header = (
    <>
      {description ? <Text colour="muted">{description}</Text> : null}
      <Row gap={8} wraps>
        <Pill
          icon={UsersRound}
          label={t("memberCount", { count: group.memberCount })}
          onPress={() => navigation.navigate("GroupMembers", { group })}
        />
        {(group.isOpen || group.membership === "owner") && (
          <Pill
            icon={UserPlus}
            label={t("invite")}
            onPress={() => navigation.navigate("InviteToGroup", { id })}
          />
        )}
      </Row>
      <Segmented
        options={SECTION_NAMES.map((value) => ({ value, label: t(value) }))}
        value={section}
        onChange={setSection}
      />
    </>
  );
  return (
    <Screen
      title={name}
      layout="fixed"
      actions={
        <>
          <Slot name="groupActions" groupId={id} />
          <GroupMenu group={group} />
        </>
      }
    >
      <Content groupId={id} header={header} />
    </Screen>
  );
}

function GroupPosts({ groupId, header }: { groupId: string; header: ReactNode }) {
  const t = useTexts(groupTexts);
  const posts = useInfiniteQuery(
    useApi().social.posts.listOfGroup.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ id: groupId, cursor }),
    }),
  );
  return (
    <PagedList
      look="cards"
      query={posts}
      header={
        <>
          {header}
          <NewPostCard groupId={groupId} />
        </>
      }
      keyOf={({ id }) => id}
      renderItem={(post) => <PostCard post={post} />}
      empty={{ icon: Newspaper, title: t("noPosts") }}
    />
  );
}

function VisitorView({ group }: { group: Group }) {
  const t = useTexts(groupTexts);
  const { id, membership } = group;
  const join = useSocialChange(({ groups }) => groups.join({ id }));
  const decline = useSocialChange(({ groups }) => groups.leave({ id }), useAppNavigation().goBack);
  const footer = (
    <>
      <Button label={t("join")} isBusy={join.isPending} onPress={join.mutate} />
      {membership === "invited" && (
        <Button
          variant="plain"
          label={t("decline")}
          isBusy={decline.isPending}
          onPress={decline.mutate}
        />
      )}
    </>
  );
  return (
    <Screen
      title={group.name}
      actions={<GroupMenu group={group} />}
      footer={membership !== "removed" && footer}
    >
      <EmptyState
        icon={UsersRound}
        title={t("memberCount", { count: group.memberCount })}
        body={group.description}
      />
      <Text variant="caption" isCentred>
        {t(membership === "removed" ? "wereRemoved" : "joinMeaning")}
      </Text>
    </Screen>
  );
}
