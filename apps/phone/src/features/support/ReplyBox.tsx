import { MAX_MESSAGE_LENGTH, type NewMessage } from "@stomp/contract/support/schemas";
import { useTexts } from "../../i18n/wording";
import { SendBox } from "../../ui/SendBox";
import { supportTexts } from "./texts";
import { useRefreshTickets } from "./useRefreshTickets";

type ReplyBoxProps = { ticketId: string; send(message: NewMessage): Promise<unknown> };

export function ReplyBox({ ticketId, send }: ReplyBoxProps) {
  const t = useTexts(supportTexts);
  const refreshTickets = useRefreshTickets();
  return (
    <SendBox
      label={t("reply")}
      maxLength={MAX_MESSAGE_LENGTH}
      send={({ id, text }) => send({ id: ticketId, messageId: id, text }).then(refreshTickets)}
    />
  );
}
