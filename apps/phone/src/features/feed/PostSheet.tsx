import { zodResolver } from "@hookform/resolvers/zod";
import type { PostAudience } from "@stomp/contract/social/kinds";
import { postDraft, type PostDraft } from "@stomp/contract/social/posts";
import Eye from "lucide-react-native/icons/eye";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useSession } from "../../data/hooks";
import { uploadPhotos } from "../../data/photos";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { useDiscardGuard } from "../../ui/feedback";
import { FormText } from "../../ui/formFields";
import { useField } from "../../ui/FormSheet";
import { Screen } from "../../ui/Screen";
import { Select, type Option } from "../../ui/Select";
import { useConsent } from "../account/profile";
import { useSocialChange } from "../social/hooks";
import { SocialGate } from "../social/SocialGate";
import { ActivityField, PhotosField } from "./attachments";
import { composerTexts } from "./composerTexts";
import { feedTexts } from "./texts";

const BLANK_POST: Omit<PostDraft, "id"> = {
  text: "",
  photoIds: [],
  activityId: null,
  audience: "friends",
  groupId: null,
};

export function PostSheet({ route: { params } }: ScreenProps<"EditPost">) {
  const t = useTexts(composerTexts);
  const common = useTexts(commonTexts);
  const session = useSession();
  const hasOptedIn = useConsent("social").isGiven;
  const [id] = useState(() => session.device.newId());
  const form = useForm({
    resolver: zodResolver(postDraft),
    defaultValues: { id, ...BLANK_POST, ...params },
  });
  const post = useSocialChange(async ({ posts }, draft: PostDraft) => {
    await uploadPhotos(session, draft.photoIds);
    // A run that was only just saved may still be in the outbox.
    if (draft.activityId) await session.sync.run();
    await posts.save(draft);
  }, useDiscardGuard(form.formState.isDirty));
  const submit = form.handleSubmit((draft) => post.mutate(draft));

  return (
    <Screen
      title={t(params.id ? "editPost" : "newPost")}
      layout={hasOptedIn ? "scroll" : "fixed"}
      footer={
        hasOptedIn && (
          <Button
            label={params.id ? common("save") : t("post")}
            isBusy={post.isPending}
            onPress={submit}
          />
        )
      }
    >
      <SocialGate>
        <FormText
          control={form.control}
          name="text"
          label={t("text")}
          placeholder={t("textHint")}
          multiline
        />
        <PhotosField {...useField(form.control, "photoIds")} />
        <AudienceField {...useField(form.control, "audience")} />
        <ActivityField {...useField(form.control, "activityId")} />
      </SocialGate>
    </Screen>
  );
}

function AudienceField({
  value = "friends",
  onChange,
}: {
  value?: PostAudience;
  onChange(audience: PostAudience): void;
}) {
  const t = useTexts(composerTexts);
  const nameOf = useTexts(feedTexts);
  const isProfilePublic = useConsent("publicProfile").isGiven;
  if (value === "group") return null;
  const options: Option<PostAudience>[] = [
    { value: "friends", label: nameOf("friends") },
    { value: "followers", label: nameOf("followers"), detail: t("followersDetail") },
    {
      value: "everyone",
      label: nameOf("everyone"),
      detail: t(isProfilePublic ? "everyoneDetail" : "privateDetail"),
    },
  ];
  return (
    <Card isFlush>
      <Select
        icon={Eye}
        label={t("audience")}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
