import type { Post } from "@stomp/contract/social/posts";
import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Users from "lucide-react-native/icons/users";
import { memo } from "react";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/layout";
import { Pill } from "../../ui/Pill";
import { Text } from "../../ui/Text";
import { PhotoGrid } from "../social/PhotoGrid";
import { ActivityCard } from "./ActivityCard";
import { Byline } from "./Byline";
import { feedTexts } from "./texts";
import { useCheer } from "./useCheer";

export const PostCard = memo(function PostCard({ post, onGone }: { post: Post; onGone?(): void }) {
  const t = useTexts(feedTexts);
  const navigation = useAppNavigation();
  const cheer = useCheer(post);
  const { id, text, photoIds, activityId, audience, group, trainedWith, cheerCount, commentCount } =
    post;
  const edit = () =>
    navigation.navigate("EditPost", {
      id,
      text,
      photoIds,
      activityId,
      audience,
      groupId: group?.id ?? null,
    });
  return (
    <Card style={{ paddingVertical: 12 }}>
      <Byline
        kind="post"
        writing={post}
        audienceName={group?.name ?? t(audience)}
        onEdit={edit}
        onGone={onGone}
      />
      {text ? <Text selectable>{text}</Text> : null}
      {post.activity && <ActivityCard activity={post.activity} />}
      {trainedWith.length > 0 && (
        <Row gap={8}>
          <Icon icon={Users} colour="muted" size={16} />
          <Text variant="caption">
            {t("with", { names: trainedWith.map(({ name }) => name).join(", ") })}
          </Text>
        </Row>
      )}
      <PhotoGrid ids={photoIds} />
      <Row gap={8} wraps>
        <Pill
          icon={Heart}
          isSelected={post.hasCheered}
          label={cheerCount > 0 ? t("cheerCount", { count: cheerCount }) : t("cheer")}
          onPress={cheer}
        />
        <Pill
          icon={MessageCircle}
          label={commentCount > 0 ? t("commentCount", { count: commentCount }) : t("comment")}
          onPress={() => navigation.navigate("Post", { id })}
        />
      </Row>
    </Card>
  );
});
