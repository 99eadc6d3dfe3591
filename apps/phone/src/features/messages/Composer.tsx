import { MAX_MESSAGE_LENGTH, messageText, type Chat } from "@stomp/contract/messages/schemas";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useSession } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { SendField } from "../../ui/SendBox";
import { messageTexts } from "./texts";
import { queueMessage } from "./unsentMessages";

/** It empties at once, since the outbox keeps what is sent. */
export function Composer({ chat }: { chat: Chat }) {
  const t = useTexts(messageTexts);
  const session = useSession();
  const [typed, setTyped] = useState("");
  const queueing = useMutation({
    mutationFn: (text: string) => queueMessage(session, chat, text),
    onError: (_, text) => setTyped((later) => text + later),
  });

  function send(): void {
    queueing.mutate(messageText.parse(typed));
    setTyped("");
  }

  return (
    <SendField
      label={t("write")}
      maxLength={MAX_MESSAGE_LENGTH}
      value={typed}
      onChangeText={setTyped}
      canSend={messageText.safeParse(typed).success}
      onSend={send}
    />
  );
}
