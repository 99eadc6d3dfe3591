import { useInfiniteQuery } from "@tanstack/react-query";
import Newspaper from "lucide-react-native/icons/newspaper";
import SquarePen from "lucide-react-native/icons/square-pen";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Slot, type SlotProps } from "../../navigation/slots";
import { Card } from "../../ui/Card";
import { Row } from "../../ui/layout";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Pill } from "../../ui/Pill";
import { Text } from "../../ui/Text";
import { SuspensionNotice } from "../account/SuspensionNotice";
import { AddNameCard } from "../social/AddNameCard";
import { useRequests } from "../social/hooks";
import { WaitingRequestsCard } from "../social/Requests";
import { socialTexts } from "../social/texts";
import { composerTexts } from "./composerTexts";
import { PostCard } from "./PostCard";
import { feedTexts } from "./texts";

export function Feed() {
  const t = useTexts(feedTexts);
  const social = useTexts(socialTexts);
  const navigation = useAppNavigation();
  const requests = useRequests();
  const posts = useInfiniteQuery(
    useApi().social.posts.feed.infiniteOptions({ ...BY_CURSOR, input: (cursor) => ({ cursor }) }),
  );
  const isEmpty = posts.data?.pages[0]?.items.length === 0;
  const findAthletes = {
    label: social("findAthletes"),
    onPress: () => navigation.navigate("FindAthletes"),
  };
  return (
    <PagedList
      look="cards"
      query={posts}
      onRefresh={() => Promise.all([posts.refetch(), requests.refetch()])}
      header={
        <>
          <SuspensionNotice />
          {isEmpty && <AddNameCard />}
          <WaitingRequestsCard />
          <Slot name="feedHeader" />
          <NewPostCard />
        </>
      }
      keyOf={({ id }) => id}
      renderItem={(post) => <PostCard post={post} />}
      empty={{
        icon: Newspaper,
        title: t("emptyTitle"),
        body: t("emptyBody"),
        action: findAthletes,
      }}
    />
  );
}

export function NewPostCard({ groupId }: { groupId?: string }) {
  const t = useTexts(composerTexts);
  const navigation = useAppNavigation();
  return (
    <Card
      label={t("newPost")}
      style={{ paddingVertical: 12 }}
      onPress={() => navigation.navigate("EditPost", groupId ? { audience: "group", groupId } : {})}
    >
      <Row justify="space-between">
        <Text colour="muted">{t(groupId ? "groupPrompt" : "prompt")}</Text>
        <Pill isStrong icon={SquarePen} label={t("post")} />
      </Row>
    </Card>
  );
}

export function PostActivityRow({ activity }: SlotProps["activityActions"]) {
  const t = useTexts(composerTexts);
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={SquarePen}
      title={t("postActivity")}
      onPress={() => navigation.navigate("EditPost", { activityId: activity.id })}
    />
  );
}
