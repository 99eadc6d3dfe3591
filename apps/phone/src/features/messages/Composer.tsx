import { MAX_MESSAGE_LENGTH, messageText, type Chat } from "@stomp/contract/messages/schemas";
import { useMutation } from "@tanstack/react-query";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useState } from "react";
import { useSession } from "../../data/hooks";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { IconButton } from "../../ui/Button";
import { useDiscardGuard } from "../../ui/feedback";
import { Column, Row } from "../../ui/layout";
import { Input } from "../../ui/TextField";
import { messageTexts } from "./texts";
import { queueMessage } from "./unsentMessages";

export function Composer({ chat }: { chat: Chat }) {
  const label = useTexts(messageTexts)("write");
  const common = useTexts(commonTexts);
  const session = useSession();
  const [typed, setTyped] = useState("");
  const hasText = messageText.safeParse(typed).success;
  useDiscardGuard(hasText);
  const queueing = useMutation({
    mutationFn: (text: string) => queueMessage(session, chat, text),
    onError: (_, text) => setTyped((later) => text + later),
  });

  function send(): void {
    queueing.mutate(messageText.parse(typed));
    setTyped("");
  }

  return (
    <Row gap={8} align="flex-end">
      <Column fills>
        <Input
          multiline
          label={label}
          placeholder={label}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_MESSAGE_LENGTH}
          style={{ minHeight: 48, maxHeight: 144 }}
        />
      </Column>
      <IconButton
        icon={SendHorizontal}
        label={common("send")}
        variant="primary"
        isDisabled={!hasText}
        onPress={send}
      />
    </Row>
  );
}
