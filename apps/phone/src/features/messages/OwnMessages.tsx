import type { Message } from "@stomp/contract/messages/schemas";
import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useApi, useIsOnline } from "../../data/hooks";
import { useRefresh } from "../../data/useRefresh";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { MenuSheet } from "../social/Menu";
import { Bubble } from "./Bubble";
import { messageTexts } from "./texts";
import type { UnsentMessage } from "./unsentMessages";

export function OwnMessage({ message: { id, text, sentAtMs } }: { message: Message }) {
  const t = useTexts(messageTexts);
  const format = useFormat();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const removal = useMutation(
    useApi().messages.remove.mutationOptions({ onSuccess: useRefresh("messages") }),
  );
  return (
    <>
      <Bubble
        look="own"
        text={text}
        note={format.time(sentAtMs)}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t("options")}
          items={[
            {
              title: t("deleteForAll"),
              icon: Trash,
              isDestructive: true,
              onPress: () => removal.mutate({ id }),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

/** It leads to the outbox, where a refused message has its reason and can be retried or discarded. */
export function UnsentBubble({ message: { text, refusal } }: { message: UnsentMessage }) {
  const t = useTexts(messageTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const waitingNote = useIsOnline() ? t("sending") : common("queued");
  return (
    <Bubble
      look={refusal === null ? "own" : "refused"}
      text={text}
      note={refusal === null ? waitingNote : common("refused")}
      onPress={() => navigation.navigate("Unsent")}
    />
  );
}
