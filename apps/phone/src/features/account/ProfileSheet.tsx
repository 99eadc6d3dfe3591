import { zodResolver } from "@hookform/resolvers/zod";
import { namedAthleteOf, profileDetails, type Profile } from "@stomp/contract/account/schemas";
import AtSign from "lucide-react-native/icons/at-sign";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Trash from "lucide-react-native/icons/trash";
import { useForm } from "react-hook-form";
import { refusalCodeOf } from "../../data/failure";
import { useFailureText } from "../../i18n/failureText";
import { useTexts } from "../../i18n/wording";
import { Avatar } from "../../ui/Avatar";
import { IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { FormText } from "../../ui/formFields";
import { FormSheet, useField } from "../../ui/FormSheet";
import { Column, Row } from "../../ui/layout";
import { photoTexts } from "../../ui/photoTexts";
import { Pill } from "../../ui/Pill";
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
  const failureText = useFailureText();
  const form = useForm({ resolver: zodResolver(profileDetails), defaultValues: profile });
  const { control } = form;
  const avatar = useField(control, "avatarId");
  const region = useField(control, "region");
  const update = useUpdateProfile();

  return (
    <FormSheet
      title={t("editProfile")}
      form={form}
      onSave={(details) => update.mutateAsync(details)}
    >
      <AvatarField profile={{ ...profile, avatarId: avatar.value }} onChange={avatar.onChange} />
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
          <RegionPicker {...region} noneLabel={t("noRegion")} />
        </Card>
        <Text variant="caption">{t("regionHint")}</Text>
      </Column>
    </FormSheet>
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
