import { zodResolver } from "@hookform/resolvers/zod";
import { commentDraft, MAX_COMMENT_LENGTH, type Comment } from "@stomp/contract/social/posts";
import { useForm } from "react-hook-form";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { FormText } from "../../ui/formFields";
import { FormSheet } from "../../ui/FormSheet";
import { Column } from "../../ui/layout";
import { SendBox } from "../../ui/SendBox";
import { Text } from "../../ui/Text";
import { useSaveSocial } from "../social/hooks";
import { Byline } from "./Byline";
import { feedTexts } from "./texts";

export function CommentRow({ postId, comment }: { postId: string; comment: Comment }) {
  const navigation = useAppNavigation();
  const { id, text } = comment;
  return (
    <Column gap={0} style={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12 }}>
      <Byline
        kind="comment"
        writing={comment}
        onEdit={() => navigation.navigate("EditComment", { id, postId, text })}
      />
      <Text selectable style={{ marginLeft: 44 }}>
        {text}
      </Text>
    </Column>
  );
}

export function CommentBox({ postId }: { postId: string }) {
  const t = useTexts(feedTexts);
  const save = useSaveSocial();
  return (
    <SendBox
      label={t("addComment")}
      maxLength={MAX_COMMENT_LENGTH}
      send={(draft) => save(({ posts }) => posts.saveComment({ ...draft, postId }))}
    />
  );
}

export function CommentSheet({ route }: ScreenProps<"EditComment">) {
  const t = useTexts(feedTexts);
  const save = useSaveSocial();
  const form = useForm({ resolver: zodResolver(commentDraft), defaultValues: route.params });
  return (
    <FormSheet
      title={t("editComment")}
      form={form}
      onSave={(draft) => save(({ posts }) => posts.saveComment(draft))}
    >
      <FormText control={form.control} name="text" label={t("yourComment")} multiline autoFocus />
    </FormSheet>
  );
}
