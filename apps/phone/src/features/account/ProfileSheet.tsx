import { zodResolver } from "@hookform/resolvers/zod";
import { namedAthleteOf, profileDetails, type Profile } from "@stomp/contract/account/schemas";
import AtSign from "lucide-react-native/icons/at-sign";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Trash from "lucide-react-native/icons/trash";
import { Controller, useForm } from "react-hook-form";
import { refusalCodeOf } from "../../data/failure";
import { commonTexts } from "../../i18n/commonTexts";
import { useFailureText } from "../../i18n/failureText";
import { useTexts } from "../../i18n/wording";
import { Avatar } from "../../ui/Avatar";
import { Button, IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { useDiscardGuard } from "../../ui/feedback";
import { FormText } from "../../ui/formFields";
import { Column, Row } from "../../ui/layout";
import { photoTexts } from "../../ui/photoTexts";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { LoadingState } from "../../ui/states";
import { Text } from "../../ui/Text";
import { usePhotoPicker } from "../../ui/usePhotoPicker";
import { useProfile, useUpdateProfile } from "./profile";
import { RegionPicker } from "./RegionPicker";
import { accountTexts } from "./texts";

export function ProfileSheet() {
  const profile = useProfile();
  return profile ? <ProfileForm profile={profile} /> : <LoadingState />;
}

function ProfileForm({ profile }: { profile: Profile }) {
  const t = useTexts(accountTexts);
  const common = useTexts(commonTexts);
  const failureText = useFailureText();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(profileDetails),
    defaultValues: profile,
  });
  const leave = useDiscardGuard(formState.isDirty);
  const update = useUpdateProfile();
  const save = handleSubmit((details) => update.mutate(details, { onSuccess: leave }));

  return (
    <Screen
      title={t("editProfile")}
      footer={<Button label={common("save")} isBusy={update.isPending} onPress={save} />}
    >
      <Controller
        control={control}
        name="avatarId"
        render={({ field }) => (
          <AvatarField profile={{ ...profile, avatarId: field.value }} onChange={field.onChange} />
        )}
      />
      <FormText
        control={control}
        name="displayName"
        label={t("name")}
        hint={t("nameHint")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="handle"
        label={t("handle")}
        icon={AtSign}
        hint={t("handleHint")}
        invalidText={t("handleHint")}
        error={
          refusalCodeOf(update.error) === "HANDLE_TAKEN" ? failureText(update.error) : undefined
        }
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Column gap={4}>
        <Card isFlush>
          <Controller
            control={control}
            name="region"
            render={({ field }) => (
              <RegionPicker
                value={field.value}
                onChange={field.onChange}
                noneLabel={t("noRegion")}
              />
            )}
          />
        </Card>
        <Text variant="caption">{t("regionHint")}</Text>
      </Column>
    </Screen>
  );
}

type AvatarFieldProps = { profile: Profile; onChange(avatarId: string | null): void };

function AvatarField({ profile, onChange }: AvatarFieldProps) {
  const t = useTexts(photoTexts);
  const { pick } = usePhotoPicker(onChange);
  return (
    <Column align="center" gap={4}>
      <Avatar athlete={namedAthleteOf(profile)} size={112} />
      <Row gap={8} justify="center" wraps>
        <Pill icon={Camera} label={t("take")} onPress={() => pick("camera")} />
        <Pill icon={Images} label={t("choose")} onPress={() => pick("library")} />
        {profile.avatarId && (
          <IconButton
            variant="plain"
            icon={Trash}
            label={t("remove")}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Column>
  );
}
