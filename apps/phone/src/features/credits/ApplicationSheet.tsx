import { zodResolver } from "@hookform/resolvers/zod";
import { partnerApplication } from "@stomp/contract/credits/endpoints";
import { useForm } from "react-hook-form";
import { useSession } from "../../data/hooks";
import { useRefresh } from "../../data/useRefresh";
import { useTexts } from "../../i18n/wording";
import { FormText } from "../../ui/formFields";
import { FormSheet } from "../../ui/FormSheet";
import { partnerTexts } from "./partnerTexts";

export function ApplicationSheet() {
  const t = useTexts(partnerTexts);
  const { api } = useSession();
  const refresh = useRefresh("credits");
  const form = useForm({
    resolver: zodResolver(partnerApplication),
    defaultValues: { name: "", pitch: "" },
  });
  return (
    <FormSheet
      title={t("application")}
      overline={t("program")}
      saveLabel={t("send")}
      form={form}
      onSave={(values) => api.credits.applyAsPartner(values).finally(refresh)}
    >
      <FormText control={form.control} name="name" label={t("name")} autoCapitalize="words" />
      <FormText
        control={form.control}
        name="pitch"
        label={t("pitch")}
        hint={t("pitchHint")}
        multiline
      />
    </FormSheet>
  );
}
