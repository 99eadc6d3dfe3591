import { zodResolver } from "@hookform/resolvers/zod";
import { invitation } from "@stomp/contract/professionals/endpoints";
import AtSign from "lucide-react-native/icons/at-sign";
import { useForm } from "react-hook-form";
import { commonTexts } from "../../../i18n/commonTexts";
import { useTexts } from "../../../i18n/wording";
import { FormText } from "../../../ui/formFields";
import { FormSheet } from "../../../ui/FormSheet";
import { useToast } from "../../../ui/Toast";
import { useSend } from "../hooks";
import { clientsTexts } from "../texts/clients";

export function InviteSheet() {
  const t = useTexts(clientsTexts);
  const send = useSend();
  const toast = useToast();
  const form = useForm({ resolver: zodResolver(invitation), defaultValues: { handle: "" } });

  async function invite(values: { handle: string }): Promise<void> {
    await send((api) => api.pro.invite(values));
    toast(t("invited"));
  }

  return (
    <FormSheet
      title={t("invite")}
      saveLabel={useTexts(commonTexts)("send")}
      form={form}
      onSave={invite}
    >
      <FormText
        control={form.control}
        name="handle"
        label={t("handle")}
        hint={t("handleHint")}
        icon={AtSign}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </FormSheet>
  );
}
