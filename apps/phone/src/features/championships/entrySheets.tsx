import { zodResolver } from "@hookform/resolvers/zod";
import { statement } from "@stomp/contract/championships/reviews";
import { prizeClaim, result } from "@stomp/contract/championships/schemas";
import { useForm } from "react-hook-form";
import { useApi, useSession } from "../../data/hooks";
import { uploadPhotos } from "../../data/photos";
import { useRefresh } from "../../data/useRefresh";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Banner } from "../../ui/Banner";
import { FormSheet, useField } from "../../ui/FormSheet";
import { PhotoField } from "../../ui/PhotoField";
import { Text } from "../../ui/Text";
import { StatementSheet } from "../reviews/StatementSheet";
import { reviewTexts } from "../reviews/texts";
import { entryTexts } from "./entryTexts";
import { Headline } from "./Headline";
import { useChampionship } from "./useChampionship";

export function SubmitResultSheet({ route }: ScreenProps<"SubmitResult">) {
  const { id } = route.params;
  const t = useTexts(entryTexts);
  const session = useSession();
  const refresh = useRefresh("championships");
  const championship = useChampionship(id).data;
  const form = useForm({
    resolver: zodResolver(result),
    defaultValues: { photoId: championship?.entry?.submissions[0]?.photoId ?? null },
  });
  const photo = useField(form.control, "photoId");

  async function submit({ photoId }: { photoId: string | null }): Promise<void> {
    if (photoId) await uploadPhotos(session, [photoId]);
    await session.api.championships.submit({ id, photoId });
    await refresh();
  }

  return (
    <FormSheet
      overline={championship?.name}
      title={t("yourResult")}
      saveLabel={t("submit")}
      form={form}
      onSave={submit}
    >
      {championship && <Headline championship={championship} />}
      <PhotoField label={t("proofPhoto")} {...photo} />
      {championship?.needsPhoto && !photo.value && (
        <Banner tone="warning" title={t("photoNeeded")} body={t("photoNeededBody")} />
      )}
      <Text variant="caption">{t("submitNote")}</Text>
    </FormSheet>
  );
}

export function AppealEntrySheet({ route }: ScreenProps<"AppealEntry">) {
  const t = useTexts(reviewTexts);
  const { appeal } = useApi().championships;
  return (
    <StatementSheet
      title={t("appeal")}
      label={t("plea")}
      hint={t("appealHint")}
      schema={statement}
      onSend={(text) => appeal.call({ ...route.params, text })}
    />
  );
}

export function ClaimPrizeSheet({ route }: ScreenProps<"ClaimPrize">) {
  const t = useTexts(entryTexts);
  const { claimPrize } = useApi().championships;
  return (
    <StatementSheet
      title={t("claim")}
      label={t("claimLabel")}
      hint={t("claimHint")}
      schema={prizeClaim}
      onSend={(text) => claimPrize.call({ ...route.params, text })}
    />
  );
}
