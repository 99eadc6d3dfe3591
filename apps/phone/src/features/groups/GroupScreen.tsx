import type { Group } from "@stomp/contract/social/groups";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import Newspaper from "lucide-react-native/icons/newspaper";
import { useState, type ReactNode } from "react";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import { type ScreenProps } from "../../navigation/navigation";
import { Slot } from "../../navigation/slots";
import { PagedList } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { QueryPlaceholder, shownData } from "../../ui/states";
import { Text } from "../../ui/Text";
import { EventList } from "../events/EventList";
import { NewPostCard } from "../feed/Feed";
import { PostCard } from "../feed/PostCard";
import { GroupMenu } from "./GroupMenu";
import { Leaderboard } from "./Leaderboard";
import { MembersCard } from "./MembersScreen";
import { groupTexts } from "./texts";
import { VisitorView } from "./VisitorView";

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
  const [section, setSection] = useState<keyof typeof SECTIONS>("posts");
  const { id, name, description } = group;
  const Content = SECTIONS[section];
  const header = (
    <>
      {description ? <Text colour="muted">{description}</Text> : null}
      <MembersCard group={group} />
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
