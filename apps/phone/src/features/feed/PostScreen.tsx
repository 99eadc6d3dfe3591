import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { PagedList } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { Loaded, shownData } from "../../ui/states";
import { Text } from "../../ui/Text";
import { AthleteRow } from "../social/AthleteRow";
import { FacesRow } from "../social/FacesRow";
import { CommentBox, CommentRow } from "./Comments";
import { PostCard } from "./PostCard";
import { feedTexts } from "./texts";

export function PostScreen({ route, navigation }: ScreenProps<"Post">) {
  const { id } = route.params;
  const t = useTexts(feedTexts);
  const { posts } = useApi().social;
  const query = useQuery(posts.get.queryOptions({ input: { id } }));
  const comments = useInfiniteQuery(
    posts.listComments.infiniteOptions({ ...BY_CURSOR, input: (cursor) => ({ id, cursor }) }),
  );
  return (
    <Screen
      title={t("post")}
      layout="fixed"
      footer={shownData(query) && <CommentBox postId={id} />}
    >
      <Loaded query={query}>
        {(post) => (
          <PagedList
            query={comments}
            onRefresh={() => Promise.all([query.refetch(), comments.refetch()])}
            header={
              <>
                <PostCard post={post} onGone={navigation.goBack} />
                {post.cheerCount > 0 && <CheersCard postId={id} />}
                <Text variant="heading">{t("comments")}</Text>
              </>
            }
            keyOf={({ id }) => id}
            renderItem={(comment) => <CommentRow postId={id} comment={comment} />}
            empty={{ icon: MessageCircle, title: t("noComments") }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function CheersCard({ postId }: { postId: string }) {
  const t = useTexts(feedTexts);
  const navigation = useAppNavigation();
  return (
    <Card isFlush>
      <FacesRow
        title={t("whoCheered")}
        athletes={useCheers(postId).data}
        onPress={() => navigation.push("Cheers", { id: postId })}
      />
    </Card>
  );
}

export function CheersScreen({ route }: ScreenProps<"Cheers">) {
  const t = useTexts(feedTexts);
  const athletes = useCheers(route.params.id);
  return (
    <Screen title={t("cheers")} layout="fixed">
      <PagedList
        query={athletes}
        keyOf={({ id }) => id}
        renderItem={(athlete) => <AthleteRow athlete={athlete} />}
        empty={{ icon: Heart, title: t("noCheers") }}
      />
    </Screen>
  );
}

function useCheers(id: string) {
  return useInfiniteQuery(
    useApi().social.posts.listCheers.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ id, cursor }),
    }),
  );
}
