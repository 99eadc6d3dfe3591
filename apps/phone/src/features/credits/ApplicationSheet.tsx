import { zodResolver } from "@hookform/resolvers/zod";
import { partnerApplication } from "@stomp/contract/credits/endpoints";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useApi } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { useDiscardGuard } from "../../ui/feedback";
import { FormText } from "../../ui/formFields";
import { Screen } from "../../ui/Screen";
import { partnerTexts } from "./partnerTexts";
import { useRefreshCredits } from "./useRefreshCredits";

export function ApplicationSheet() {
  const t = useTexts(partnerTexts);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(partnerApplication),
    defaultValues: { name: "", pitch: "" },
  });
  const apply = useMutation(
    useApi().credits.applyAsPartner.mutationOptions({
      onSuccess: useDiscardGuard(formState.isDirty),
      onSettled: useRefreshCredits(),
    }),
  );
  return (
    <Screen
      title={t("application")}
      footer={
        <Button
          label={t("send")}
          isBusy={apply.isPending}
          onPress={handleSubmit((values) => apply.mutate(values))}
        />
      }
    >
      <FormText control={control} name="name" label={t("name")} autoCapitalize="words" />
      <FormText control={control} name="pitch" label={t("pitch")} hint={t("pitchHint")} multiline />
    </Screen>
  );
}
