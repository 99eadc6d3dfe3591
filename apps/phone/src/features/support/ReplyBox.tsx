import { MAX_MESSAGE_LENGTH, messageDraft, type NewMessage } from "@stomp/contract/support/schemas";
import { useMutation } from "@tanstack/react-query";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useState } from "react";
import { useDevice } from "../../device/context";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { IconButton } from "../../ui/Button";
import { useDiscardGuard } from "../../ui/feedback";
import { Column, Row } from "../../ui/layout";
import { Input } from "../../ui/TextField";
import { supportTexts } from "./texts";
import { useRefreshTickets } from "./useRefreshTickets";

type ReplyBoxProps = { ticketId: string; send(message: NewMessage): Promise<unknown> };

export function ReplyBox({ ticketId, send }: ReplyBoxProps) {
  const t = useTexts(supportTexts);
  const common = useTexts(commonTexts);
  const device = useDevice();
  const refreshTickets = useRefreshTickets();
  // Each wording has its own id: a retry adds nothing, and an edited text is not taken for one.
  const draftOf = (text: string) => ({ id: ticketId, messageId: device.newId(), text });
  const [draft, setDraft] = useState(() => draftOf(""));
  const hasText = messageDraft.safeParse(draft).success;
  useDiscardGuard(hasText);
  const sending = useMutation({
    mutationFn: (message: NewMessage) => send(message),
    onSuccess(_, sent) {
      setDraft((latest) => (latest === sent ? draftOf("") : latest));
      return refreshTickets();
    },
  });

  return (
    <Row gap={8} align="flex-end">
      <Column fills>
        <Input
          label={t("reply")}
          placeholder={t("reply")}
          style={{ minHeight: 48, maxHeight: 144 }}
          value={draft.text}
          onChangeText={(text) => setDraft(draftOf(text))}
          maxLength={MAX_MESSAGE_LENGTH}
          multiline
        />
      </Column>
      <IconButton
        variant="primary"
        icon={SendHorizontal}
        label={common("send")}
        isDisabled={sending.isPending || !hasText}
        onPress={() => sending.mutate(draft)}
      />
    </Row>
  );
}
