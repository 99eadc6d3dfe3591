import { zodResolver } from "@hookform/resolvers/zod";
import { messageDraft } from "@stomp/contract/support/schemas";
import { useMutation } from "@tanstack/react-query";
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
import { SwitchRow } from "../../ui/ListRow";
import { PhotoField } from "../../ui/PhotoField";
import { Screen } from "../../ui/Screen";
import { useToast } from "../../ui/Toast";
import { useLogs } from "./appLog";
import { LogsRow } from "./LogsRow";
import { supportTexts } from "./texts";
import { useRefreshTickets } from "./useRefreshTickets";

export function NewTicketSheet({ route }: ScreenProps<"NewTicket">) {
  const { kind } = route.params;
  const t = useTexts(supportTexts);
  const common = useTexts(commonTexts);
  const session = useSession();
  const toast = useToast();
  const refreshTickets = useRefreshTickets();
  const logs = useLogs();
  const [id] = useState(() => session.device.newId());
  const [photoId, setPhotoId] = useState<string | null>(null);
  const [attachesLogs, setAttachesLogs] = useState(false);
  const form = useForm({ resolver: zodResolver(messageDraft), defaultValues: { text: "" } });
  const leave = useDiscardGuard(form.formState.isDirty || photoId !== null);

  const send = useMutation({
    async mutationFn(text: string) {
      await uploadPhotos(session, [photoId]);
      await session.api.support.create({
        id,
        kind,
        text,
        photoId,
        logs: attachesLogs ? logs : null,
      });
    },
    onSuccess() {
      void refreshTickets();
      leave();
      toast(t("sent"));
    },
  });
  const submit = form.handleSubmit(({ text }) => send.mutate(text));

  return (
    <Screen
      title={t(kind)}
      footer={<Button label={common("send")} isBusy={send.isPending} onPress={submit} />}
    >
      <FormText
        control={form.control}
        name="text"
        label={t(`${kind}Field`)}
        placeholder={t(`${kind}Hint`)}
        multiline
      />
      <PhotoField
        label={t("screenshot")}
        value={photoId}
        onChange={setPhotoId}
        sources={["library"]}
      />
      <Card isFlush>
        <SwitchRow
          title={t("attachLogs")}
          detail={t("attachLogsDetail")}
          isOn={attachesLogs}
          onChange={setAttachesLogs}
        />
        {attachesLogs && <LogsRow logs={logs} />}
      </Card>
    </Screen>
  );
}
